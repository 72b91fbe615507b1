import { useMutation } from '@tanstack/react-query';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { createTextSchema } from '../../locales/validation';
import { refreshProfile } from '../../services/account/profile';
import { api } from '../../services/api/client';
import { hasErrorCode } from '../../services/api/errors';
import { limits } from '../../services/api/limits.gen';
import { queryClient } from '../../services/queryClient';
import { getAccountId } from '../../stores/session';
import { useDraftForm } from '../useDraftForm';
import { cacheExchange, QUOTA_KEY, type Turn } from './queries';

/** Longer than the server's 30 s deadline for the model. */
const QUESTION_TIMEOUT_MS = 45_000;

const questionSchema = z.object({ text: createTextSchema(limits.AssistantQuestion.text) });

export type QuestionForm = {
  text: string;
  setText: (text: string) => void;
  submit: () => Promise<void>;
  /** The question that is waiting for its reply. */
  pendingQuestion: Turn | undefined;
  error: Error | null;
};

/** Sends a question. Its ID is the idempotency key, until a refetch brings the stored turn. */
async function askQuestion(question: Turn): Promise<void> {
  const accountId = getAccountId();
  const reply = await api.post('/assistant', {
    body: { text: question.text },
    idempotencyKey: question.id,
    timeoutMs: QUESTION_TIMEOUT_MS,
  });
  // A reply that arrives after sign-out must not enter the next account's cache.
  if (getAccountId() === accountId) await cacheExchange(question, reply);
}

/** The question being written. It stays in the form, and in a draft, until it has a reply. */
export function useQuestionForm(): QuestionForm {
  const asking = useMutation({
    mutationFn: askQuestion,
    // Consent was withdrawn on another device; the refreshed user brings the consent screen back.
    onError: (error) => (hasErrorCode(error, 'consent_required') ? refreshProfile().catch(() => undefined) : undefined),
    onSettled: () => void queryClient.invalidateQueries({ queryKey: QUOTA_KEY }),
    meta: { showsOwnError: true },
  });
  const { form, submit } = useDraftForm({
    draftName: 'assistant-question',
    schema: questionSchema,
    defaultValues: { text: '' },
    onSubmit: async ({ text }, idempotencyKey): Promise<void> => {
      await asking.mutateAsync({ id: idempotencyKey, role: 'user', text, createdAt: new Date().toISOString() });
      form.reset({ text: '' });
    },
    // The screen shows the mutation's error above the input.
    onError: () => undefined,
  });
  const text = useWatch({ control: form.control, name: 'text' });

  function setText(newText: string): void {
    if (asking.isError) asking.reset();
    form.setValue('text', newText);
  }

  return {
    text,
    setText,
    submit,
    pendingQuestion: asking.isPending ? asking.variables : undefined,
    error: asking.error,
  };
}
