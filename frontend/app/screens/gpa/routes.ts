import { formOptions } from '../../navigation/options';
import { GpaCourseScreen } from './GpaCourseScreen';
import { GpaScreen } from './GpaScreen';

export const gpaRoutes = {
  Gpa: { screen: GpaScreen, linking: 'gpa' },
  GpaCourse: { screen: GpaCourseScreen, options: formOptions, linking: 'gpa/terms/:termId/course' },
};
