import type { ComponentProps, ReactElement } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { TextField } from '../ui/TextField';

type MaskedFieldProps<Values extends FieldValues, Output> = ComponentProps<typeof TextField> & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  applyMask: (text: string) => string;
};

/** A form field that passes each edit through an input mask. */
export function MaskedField<Values extends FieldValues, Output>({
  control,
  name,
  applyMask,
  ...props
}: MaskedFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={(text) => onChange(applyMask(text))}
      onBlur={onBlur}
      error={fieldState.error?.message}
      autoCorrect={false}
      {...props}
    />
  );
}
