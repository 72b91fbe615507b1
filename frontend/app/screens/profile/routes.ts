import { formOptions } from '../../navigation/options';
import { ContactScreen } from './ContactScreen';
import { DataCreditsScreen } from './DataCreditsScreen';
import { DeleteDataScreen } from './DeleteDataScreen';
import { EditProfileScreen } from './EditProfileScreen';
import { PrivacyScreen } from './PrivacyScreen';
import { TermsScreen } from './TermsScreen';

export const profileRoutes = {
  EditProfile: { screen: EditProfileScreen, options: formOptions, linking: 'profile/edit' },
  DeleteData: { screen: DeleteDataScreen, options: formOptions, linking: 'profile/delete' },
  Terms: { screen: TermsScreen, linking: 'terms' },
  Privacy: { screen: PrivacyScreen, linking: 'privacy' },
  Contact: { screen: ContactScreen, linking: 'contact' },
  DataCredits: { screen: DataCreditsScreen, linking: 'credits' },
};
