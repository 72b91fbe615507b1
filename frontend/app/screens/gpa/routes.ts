import { GpaScreen } from './GpaScreen';

export const gpaRoutes = {
  Gpa: { screen: GpaScreen, linking: 'gpa' },
};
