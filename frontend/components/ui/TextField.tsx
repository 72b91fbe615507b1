import type { ReactElement } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { formatCount } from '../../locales/format';
import { countCharacters } from '../../utils/text';
import { Field, type FieldProps } from './Field';
import { Input, type InputProps } from './Input';

type TextFieldProps = InputProps &
  Omit<FieldProps, 'counter'> & {
    label: string;
    /** Shows a character counter. It does not cut the text, so a long paste is not lost. */
    characterLimit?: number;
  };

const MULTILINE_HEIGHT = 120;

export function TextField({
  label,
  hint,
  error,
  className,
  characterLimit,
  style,
  ...props
}: TextFieldProps): ReactElement {
  const counter = characterLimit
    ? `${formatCount(countCharacters(props.value ?? ''))} / ${formatCount(characterLimit)}`
    : undefined;
  return (
    <Field label={label} hint={hint} error={error} counter={counter} className={className}>
      <Input
        aria-label={label}
        isInvalid={Boolean(error)}
        style={[props.multiline && { minHeight: MULTILINE_HEIGHT }, style]}
        {...props}
      />
    </Field>
  );
}

type FormTextFieldProps<Values extends FieldValues, Output> = TextFieldProps & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** Formats each edit before it enters the form, and turns autocorrection off. */
  applyMask?: (text: string) => string;
};

/** A TextField bound to one field of a react-hook-form form. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  applyMask,
  ...props
}: FormTextFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={(text) => onChange(applyMask ? applyMask(text) : text)}
      autoCorrect={applyMask ? false : undefined}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}
