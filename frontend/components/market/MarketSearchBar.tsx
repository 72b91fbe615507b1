import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { limits } from '../../services/api/limits.gen';
import { Icon } from '../ui/Icon';
import { SearchField } from '../ui/SearchField';
import { Touchable } from '../ui/Touchable';
import { FilterSheet, type MarketFilters } from './FilterSheet';
import { ScanButton } from './ScanButton';

type MarketSearchBarProps = {
  text: string;
  onChangeText: (text: string) => void;
  filters: MarketFilters;
  defaultCurrency: string;
  onChangeFilters: (filters: MarketFilters) => void;
};

export function countFilters({ conditions, priceRange, university }: MarketFilters): number {
  return [conditions.length, priceRange.currency, university].filter(Boolean).length;
}

export function MarketSearchBar({
  text,
  onChangeText,
  filters,
  defaultCurrency,
  onChangeFilters,
}: MarketSearchBarProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const filterCount = countFilters(filters);

  function applyFilters(nextFilters: MarketFilters): void {
    setIsSheetOpen(false);
    onChangeFilters(nextFilters);
  }

  return (
    <View className="flex-row gap-2 px-5 pb-3.5">
      <View className="flex-1">
        <SearchField
          value={text}
          onChangeText={onChangeText}
          placeholder={t('market.searchPlaceholder')}
          maxLength={limits.SearchText.maxLength}
          trailing={<ScanButton onScan={onChangeText} />}
        />
      </View>
      <Touchable
        aria-label={filterCount > 0 ? t('market.filters.activeLabel', { filterCount }) : t('market.filters.title')}
        onPress={() => setIsSheetOpen(true)}
        className={`w-12 items-center justify-center rounded-input ${filterCount > 0 ? 'bg-accent' : 'bg-surface'}`}
      >
        <Icon
          name={filterCount > 0 ? 'options' : 'options-outline'}
          size={22}
          tone={filterCount > 0 ? 'onAccent' : 'foreground'}
        />
      </Touchable>
      {isSheetOpen && (
        <FilterSheet
          filters={filters}
          defaultCurrency={defaultCurrency}
          onApply={applyFilters}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}
