import { useNavigation } from '@react-navigation/native';
import { runAsStudent } from '../../services/account/access';
import { useIsReadOnly } from '../account/useIsReadOnly';

/** Returns the props of a button that opens the form for a new listing. */
export function useSellAction(): { onPress: () => void; isDisabled: boolean } {
  const navigation = useNavigation();
  return { onPress: () => runAsStudent(() => navigation.navigate('CreateListing')), isDisabled: useIsReadOnly() };
}
