import type { ReactElement } from 'react';
import { Field } from './Field';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type PickerFieldProps = {
  label: string;
  icon?: IconName;
  value: string | undefined;
  placeholder: string;
  error?: string;
  onPress: () => void;
  className?: string;
};

/** A form field that shows a choice and opens a sheet to change it. */
export function PickerField({
  label,
  icon,
  value,
  placeholder,
  error,
  onPress,
  className,
}: PickerFieldProps): ReactElement {
  return (
    <Field label={label} error={error} className={className}>
      <Touchable
        aria-label={`${label}, ${value ?? placeholder}`}
        onPress={() => onPress()}
        className={`min-h-12 flex-row items-center gap-2.5 rounded-input border bg-surface px-3.5 py-2 ${error ? 'border-danger' : 'border-surface'}`}
      >
        {icon && <Icon name={icon} tone={value ? 'link' : 'muted'} />}
        <Text tone={value ? 'foreground' : 'muted'} className="flex-1">
          {value ?? placeholder}
        </Text>
        <Icon name="chevron-down" size={16} tone="muted" />
      </Touchable>
    </Field>
  );
}
