import type { ReactElement } from 'react';
import { type Control, useFormState } from 'react-hook-form';
import { useIsReadOnly } from '../../hooks/account/useIsReadOnly';
import type { EntryValues } from '../../hooks/catalog/entrySchema';
import { runSignedIn } from '../../services/account/access';
import { Button } from '../ui/Button';

type SubmitButtonProps = { label: string; control: Control<EntryValues>; onSubmit: () => void };

/** Asks a guest, who can arrive by a link, to sign in first. */
export function SubmitButton({ label, control, onSubmit }: SubmitButtonProps): ReactElement {
  const { isSubmitting } = useFormState({ control });
  const isReadOnly = useIsReadOnly();
  return (
    <Button label={label} onPress={() => runSignedIn(onSubmit)} isLoading={isSubmitting} isDisabled={isReadOnly} />
  );
}
