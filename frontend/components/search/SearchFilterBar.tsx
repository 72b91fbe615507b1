import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getCountryName, listCountryCodes } from '../../locales/countries';
import { useUser } from '../../stores/session';
import { changeFilters, type SearchFilters } from '../../utils/search/filters';
import { ChipRow } from '../ratings/ChipRow';
import { Chip } from '../ui/Chip';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Select } from '../ui/Select';

type SearchFilterBarProps = { filters: SearchFilters; onChange: (filters: SearchFilters) => void };

const TYPES = [undefined, 'professor', 'course', 'university'] as const;
const ALL_COUNTRIES = 'all';

export const SearchFilterBar = memo(function SearchFilterBar({
  filters,
  onChange,
}: SearchFilterBarProps): ReactElement {
  const { t } = useTranslation();
  const university = useUser()?.university;
  const countries = listCountryCodes(university?.countryCode).map((code) => ({
    value: code,
    label: getCountryName(code),
  }));

  function applyChange(change: SearchFilters): void {
    onChange(changeFilters(filters, change));
  }

  return (
    <>
      <SegmentedControl
        label={t('search.typeFilter')}
        options={TYPES.map((type) => ({ value: type, label: t(`search.types.${type ?? 'all'}`) }))}
        value={filters.type}
        onChange={(type) => applyChange({ type })}
      />
      <ChipRow>
        <Select
          isSearchable
          pillIcon="globe-outline"
          label={t('search.countryFilter')}
          options={[{ value: ALL_COUNTRIES, label: t('search.allCountries') }, ...countries]}
          value={filters.country ?? ALL_COUNTRIES}
          onChange={(country) => applyChange({ country: country === ALL_COUNTRIES ? undefined : country })}
        />
        {university && (
          <Chip
            label={t('search.myUniversity')}
            isSelected={filters.universityId !== undefined}
            onPress={() => applyChange({ universityId: filters.universityId ? undefined : university.id })}
          />
        )}
      </ChipRow>
    </>
  );
});
