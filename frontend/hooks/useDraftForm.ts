import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useEffect, useRef, useState } from 'react';
import { type DefaultValues, type FieldValues, useForm, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { showError } from '../services/api/errors';
import { getDraft, removeDraft, saveDraft } from '../stores/drafts';
import { getAccountId } from '../stores/session';

type DraftFormOptions<Values extends FieldValues, Output> = {
  /** Names the draft within the account, such as `review:<targetId>`. */
  draftName: string;
  schema: z.ZodType<Output, Values>;
  defaultValues: Values;
  /** When it resolves, the draft is removed. When it rejects, the draft stays and the error is shown. */
  onSubmit: (values: Output, idempotencyKey: string) => Promise<unknown>;
  /** Replaces the default error toast. */
  onError?: (error: unknown) => void;
};

export type DraftForm<Values extends FieldValues, Output> = {
  form: UseFormReturn<Values, unknown, Output>;
  submit: () => Promise<void>;
  /** Empties the form and removes its draft. */
  discardDraft: () => void;
};

/** A validated form that cannot submit twice, and whose values survive a failure, a 401 and a restart. */
export function useDraftForm<Values extends FieldValues, Output>({
  draftName,
  schema,
  defaultValues,
  onSubmit,
  onError = showError,
}: DraftFormOptions<Values, Output>): DraftForm<Values, Output> {
  // Fixed at mount, so that text typed around a 401 stays with its author.
  const [accountId] = useState(getAccountId);
  const isSubmitting = useRef(false);
  const form = useForm<Values, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues: { ...defaultValues, ...getDraft<Values>(accountId, draftName)?.values } as DefaultValues<Values>,
  });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values, name }) => {
          // A reset has no field name, and leaves no draft.
          if (name) void saveDraft(accountId, draftName, { values, idempotencyKey: randomUUID() });
        },
      }),
    [form, accountId, draftName],
  );

  async function sendValues(output: Output): Promise<void> {
    const draft = getDraft<Values>(accountId, draftName) ?? { values: form.getValues(), idempotencyKey: randomUUID() };
    await saveDraft(accountId, draftName, draft);
    await onSubmit(output, draft.idempotencyKey);
    await removeDraft(accountId, draftName);
  }

  async function submit(): Promise<void> {
    if (isSubmitting.current) return;
    isSubmitting.current = true;
    await form.handleSubmit((output) => sendValues(output).catch(onError))();
    isSubmitting.current = false;
  }

  function discardDraft(): void {
    form.reset(defaultValues);
    void removeDraft(accountId, draftName);
  }

  return { form, submit, discardDraft };
}
