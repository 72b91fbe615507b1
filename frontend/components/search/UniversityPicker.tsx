import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getLocalizedName } from '../../locales/format';
import { Field } from '../ui/Field';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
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
  const valueText = value ? getLocalizedName(value) : t('search.picker.title');
  return (
    <>
      <Field label={label} error={error}>
        <Touchable
          aria-label={`${label}, ${valueText}`}
          onPress={() => setIsOpen(true)}
          className={`min-h-12 flex-row items-center gap-2.5 rounded-input border bg-surface px-4 py-2 ${error ? 'border-danger' : 'border-surface'}`}
        >
          <Icon name="school-outline" tone={value ? 'link' : 'muted'} />
          <Text tone={value ? 'foreground' : 'muted'} numberOfLines={2} className="flex-1">
            {valueText}
          </Text>
          <Icon name="chevron-down" size={16} tone="muted" />
        </Touchable>
      </Field>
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
