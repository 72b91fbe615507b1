import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChatsButton } from '../../../components/chat/ChatsButton';
import { NO_FILTERS } from '../../../components/market/FilterSheet';
import { ListingGrid } from '../../../components/market/ListingGrid';
import { countFilters, MarketSearchBar } from '../../../components/market/MarketSearchBar';
import { EmptyState } from '../../../components/ui/EmptyState';
import { FloatingButton } from '../../../components/ui/FloatingButton';
import { TabHeader } from '../../../components/ui/Header';
import { Screen } from '../../../components/ui/Screen';
import { useDefaultCurrency } from '../../../hooks/market/useCurrencies';
import { useListings } from '../../../hooks/market/useListings';
import { useSellAction } from '../../../hooks/market/useSellAction';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { getLocalizedName } from '../../../locales/format';
import { useUser } from '../../../stores/session';

export function MarketScreen(): ReactElement {
  const { t } = useTranslation();
  const sellAction = useSellAction();
  const [text, setText] = useState('');
  const [chosenFilters, setFilters] = useState(NO_FILTERS);
  const ownUniversity = useUser()?.university;
  // The university that a guest chose stops being a filter at sign-in.
  const filters = ownUniversity ? { ...chosenFilters, university: null } : chosenFilters;
  const university = ownUniversity ?? filters.university;
  const search = {
    universityId: university?.id,
    q: useDebouncedValue(text.trim()) || undefined,
    condition: filters.conditions.length > 0 ? filters.conditions : undefined,
    ...filters.priceRange,
  };
  const listings = useListings(search);
  const defaultCurrency = useDefaultCurrency(listings.data?.[0]?.currency);

  function clearSearch(): void {
    setText('');
    setFilters(NO_FILTERS);
  }

  const isFiltered = search.q !== undefined || countFilters(filters) > 0;
  const isMarketEmpty = !isFiltered && listings.data?.length === 0;
  const empty = isFiltered ? (
    <EmptyState
      icon="search"
      title={t('market.noMatches')}
      message={t('market.noMatchesHint')}
      action={{ label: t('market.clearSearch'), onPress: clearSearch }}
    />
  ) : (
    <EmptyState
      icon="book"
      title={t('market.empty')}
      message={t('market.emptyHint')}
      action={{ label: t('market.sellBook'), ...sellAction }}
    />
  );
  const overline = university ? getLocalizedName(university) : t('market.allCampuses');

  return (
    <Screen
      isWide
      header={<TabHeader title={t('market.title')} overline={overline} actions={<ChatsButton />} />}
      savedAt={listings.dataUpdatedAt}
    >
      <MarketSearchBar
        text={text}
        onChangeText={setText}
        filters={filters}
        defaultCurrency={defaultCurrency}
        onChangeFilters={setFilters}
      />
      <ListingGrid searchKey={JSON.stringify(search)} query={listings} empty={empty} />
      {!isMarketEmpty && <FloatingButton label={t('market.sell')} {...sellAction} />}
    </Screen>
  );
}
