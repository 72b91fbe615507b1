import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { useCitySearch } from '../../hooks/catalog/useCitySearch';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { getCountryName } from '../../locales/countries';
import { getLocalizedName } from '../../locales/format';
import { limits } from '../../services/api/limits.gen';
import type { Schemas } from '../../services/api/types';
import { joinDetails } from '../../utils/text';
import { EmptyState } from '../ui/EmptyState';
import { QueryFallback } from '../ui/QueryFallback';
import { SearchField } from '../ui/SearchField';
import { SettingsRow } from '../ui/SettingsRow';
import { Sheet } from '../ui/Sheet';
import { RowsSkeleton } from '../ui/Skeleton';

type CitySheetProps = { homeCountryCode?: string; onChoose: (city: Schemas['City']) => void; onClose: () => void };

export function CitySheet(props: CitySheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t('catalog.city.choose')} onClose={props.onClose}>
      <CitySearch {...props} />
    </Sheet>
  );
}

function CitySearch({ homeCountryCode, onChoose, onClose }: CitySheetProps): ReactElement {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const [text, setText] = useState('');
  const query = useCitySearch(useDebouncedValue(text.trim()), homeCountryCode);

  function chooseCity(city: Schemas['City']): void {
    Keyboard.dismiss();
    onClose();
    onChoose(city);
  }

  return (
    // A full height keeps the sheet still while the number of results changes.
    <View style={{ minHeight: height * 0.85 }}>
      <SearchField
        placeholder={t('catalog.city.placeholder')}
        value={text}
        onChangeText={setText}
        maxLength={limits.SearchText.maxLength}
      />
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
          onPress={() => chooseCity(city)}
        />
      ))}
    </View>
  );
}
