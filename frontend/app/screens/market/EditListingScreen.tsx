import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListingForm, ListingFormFallback } from '../../../components/market/ListingForm';
import { isRemoved } from '../../../components/ui/QueryFallback';
import { updateListing } from '../../../hooks/market/listingWrites';
import { useCurrencies } from '../../../hooks/market/useCurrencies';
import { useListing } from '../../../hooks/market/useListings';
import type { Schemas } from '../../../services/api/types';
import type { ListingValues } from '../../../services/market/schemas';
import { showToast } from '../../../stores/overlays';
import { useUser } from '../../../stores/session';
import { maskIsbn } from '../../../utils/market/masks';
import { ListingScreen } from './ListingScreen';

function toFormValues(listing: Schemas['Listing']): ListingValues {
  return {
    title: listing.title,
    author: listing.author ?? '',
    isbn: maskIsbn(listing.isbn ?? ''),
    courseCode: listing.courseCode ?? '',
    condition: listing.condition,
    price: String(listing.price),
    currency: listing.currency,
    photoUrls: listing.photoUrls,
    description: listing.description,
  };
}

export function EditListingScreen({ route }: StaticScreenProps<{ id: string }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id } = route.params;
  const userId = useUser()?.id;
  const query = useListing(id);
  // The form needs the currencies too; this requests them beside the listing instead of after it.
  useCurrencies();

  async function saveListing(input: Schemas['ListingInput']): Promise<void> {
    await updateListing(id, input);
    if (navigation.isFocused()) navigation.goBack();
    showToast({ message: t('market.form.saved'), tone: 'success' });
  }

  if (!query.data || isRemoved(query)) return <ListingFormFallback title={t('market.form.editTitle')} query={query} />;
  if (query.data.sellerId !== userId) return <ListingScreen route={route} />;
  return (
    <ListingForm
      title={t('market.form.editTitle')}
      submitLabel={t('common.save')}
      draftName={`listing:${id}`}
      defaultValues={toFormValues(query.data)}
      onSubmit={saveListing}
    />
  );
}
