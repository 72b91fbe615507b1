import { CompareScreen } from './CompareScreen';
import { CourseScreen } from './CourseScreen';
import { ProfessorScreen } from './ProfessorScreen';
import { SavedScreen } from './SavedScreen';
import { UniversityEntriesScreen } from './UniversityEntriesScreen';
import { UniversityScreen } from './UniversityScreen';

export const ratingsRoutes = {
  University: { screen: UniversityScreen, linking: 'universities/:id' },
  UniversityEntries: { screen: UniversityEntriesScreen, linking: 'universities/:id/:type(professor|course)' },
  Professor: { screen: ProfessorScreen, linking: 'professors/:id' },
  Course: { screen: CourseScreen, linking: 'courses/:id' },
  Compare: { screen: CompareScreen, linking: 'compare/:ids' },
  Saved: { screen: SavedScreen, linking: 'saved' },
};
