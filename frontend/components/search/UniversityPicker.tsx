import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getLocalizedName } from '../../locales/format';
import { PickerField } from '../ui/PickerField';
import { type ChosenUniversity, UniversitySheet } from './UniversitySheet';

type UniversityPickerProps = {
  label: string;
  value: ChosenUniversity | null;
  onChange: (university: ChosenUniversity) => void;
  error?: string;
  /** False hides "Can't find it?". */
  canSuggest?: boolean;
};

/** A form field that opens a search over the universities. */
export function UniversityPicker({ label, value, onChange, error, canSuggest }: UniversityPickerProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        label={label}
        icon="school-outline"
        value={value ? getLocalizedName(value) : undefined}
        placeholder={t('search.picker.title')}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <UniversitySheet
          selectedId={value?.id}
          canSuggest={canSuggest}
          onChoose={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
