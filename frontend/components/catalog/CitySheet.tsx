import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useCitySearch } from '../../hooks/catalog/useCitySearch';
import { getCountryName } from '../../locales/countries';
import { getLocalizedName } from '../../locales/format';
import type { Schemas } from '../../services/api/types';
import { joinDetails } from '../../utils/text';
import { SearchSheet } from '../search/SearchSheet';
import { UpdatingIndicator } from '../search/UpdatingIndicator';
import { EmptyState } from '../ui/EmptyState';
import { QueryFallback } from '../ui/QueryFallback';
import { SettingsRow } from '../ui/SettingsRow';
import { RowsSkeleton } from '../ui/Skeleton';

type ChoiceProps = { homeCountryCode?: string; onChoose: (city: Schemas['City']) => void };
type CitySheetProps = ChoiceProps & { onClose: () => void };

export function CitySheet({ homeCountryCode, onChoose, onClose }: CitySheetProps): ReactElement {
  const { t } = useTranslation();

  function chooseCity(city: Schemas['City']): void {
    Keyboard.dismiss();
    onClose();
    onChoose(city);
  }

  return (
    <SearchSheet
      title={t('catalog.city.choose')}
      placeholder={t('catalog.city.placeholder')}
      renderResults={(text) => <CityResults text={text} homeCountryCode={homeCountryCode} onChoose={chooseCity} />}
      onClose={onClose}
    />
  );
}

function CityResults({ text, homeCountryCode, onChoose }: ChoiceProps & { text: string }): ReactElement {
  const { t } = useTranslation();
  const query = useCitySearch(text, homeCountryCode);
  return (
    <>
      {!query.isEnabled && <EmptyState icon="location" title={t('catalog.city.prompt')} />}
      {query.isEnabled && !query.data && <QueryFallback query={query} skeleton={<RowsSkeleton />} />}
      {query.data?.items.length === 0 && (
        <EmptyState icon="search" title={t('catalog.city.noMatchesTitle')} message={t('catalog.city.noMatches')} />
      )}
      {query.data?.items.map((city) => (
        <SettingsRow
          key={city.id}
          icon="location-outline"
          label={getLocalizedName(city)}
          value={joinDetails(city.region, getCountryName(city.countryCode))}
          trailing={null}
          onPress={() => onChoose(city)}
        />
      ))}
      <UpdatingIndicator query={query} />
    </>
  );
}
