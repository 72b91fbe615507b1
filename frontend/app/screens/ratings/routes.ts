import { UniversityScreen } from './UniversityScreen';
import { ProfessorScreen } from './ProfessorScreen';
import { CourseScreen } from './CourseScreen';
import { SavedScreen } from './SavedScreen';

export const ratingsRoutes = {
  University: { screen: UniversityScreen, linking: 'universities/:id' },
  Professor: { screen: ProfessorScreen, linking: 'professors/:id' },
  Course: { screen: CourseScreen, linking: 'courses/:id' },
  Saved: { screen: SavedScreen, linking: 'saved' },
};
