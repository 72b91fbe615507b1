import { TermsScreen } from './TermsScreen';
import { PrivacyScreen } from './PrivacyScreen';

export const profileRoutes = {
  Terms: { screen: TermsScreen, linking: 'terms' },
  Privacy: { screen: PrivacyScreen, linking: 'privacy' },
};
