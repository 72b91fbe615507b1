import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListingForm } from '../../../components/market/ListingForm';
import { createListing } from '../../../hooks/market/listingWrites';
import { useDefaultCurrency } from '../../../hooks/market/useCurrencies';
import { useAlertPermissionPrompt } from '../../../hooks/notifications/useAlertPermissionPrompt';
import type { Schemas } from '../../../services/api/types';
import { showToast } from '../../../stores/overlays';

const EMPTY_TEXTS = { title: '', author: '', isbn: '', courseCode: '', price: '', description: '' };

export function CreateListingScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const askForAlertPermission = useAlertPermissionPrompt();
  const currency = useDefaultCurrency();

  async function publishListing(input: Schemas['ListingInput'], idempotencyKey: string): Promise<void> {
    const { id } = await createListing(input, idempotencyKey);
    if (navigation.isFocused()) navigation.dispatch(StackActions.replace('Listing', { id }));
    showToast({ message: t('market.form.published'), tone: 'success' });
    void askForAlertPermission();
  }

  return (
    <ListingForm
      title={t('market.sellBook')}
      submitLabel={t('market.form.publish')}
      draftName="listing:new"
      defaultValues={{ ...EMPTY_TEXTS, condition: 'good', currency, photoUrls: [] }}
      onSubmit={publishListing}
    />
  );
}
