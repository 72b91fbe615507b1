import { type ReactElement, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { EntryValues } from '../../hooks/catalog/entrySchema';
import { getCityName } from '../../locales/cities';
import { getCountryName } from '../../locales/countries';
import { useUser } from '../../stores/session';
import { joinDetails } from '../../utils/text';
import { PickerField } from '../ui/PickerField';
import { CitySheet } from './CitySheet';
import { UniversityMap } from './UniversityMap';

/** The city lookup, with a map of the chosen city. */
export function CityField({ control }: { control: Control<EntryValues> }): ReactElement {
  const { t } = useTranslation();
  const user = useUser();
  const [isOpen, setIsOpen] = useState(false);
  const {
    field: { value: city, onChange },
    fieldState,
  } = useController({ control, name: 'city' });
  return (
    <>
      <PickerField
        label={t('catalog.city.label')}
        icon="location-outline"
        value={city ? joinDetails(getCityName(city.name), getCountryName(city.countryCode)) : undefined}
        placeholder={t('catalog.city.choose')}
        error={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
      />
      {city && city.lat !== null && city.lng !== null && (
        <UniversityMap lat={city.lat} lng={city.lng} label={getCityName(city.name)} />
      )}
      {isOpen && (
        <CitySheet
          homeCountryCode={city?.countryCode ?? user?.university?.countryCode}
          onChoose={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
