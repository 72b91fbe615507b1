import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useIsReadOnly } from '../../hooks/account/useIsReadOnly';
import { useDraftForm } from '../../hooks/useDraftForm';
import { createTextSchema } from '../../locales/validation';
import { isOnboarded, runAsStudent } from '../../services/account/access';
import { limits } from '../../services/api/limits.gen';
import { sendComment } from '../../services/timeline/comments';
import { useUser } from '../../stores/session';
import { Button } from '../ui/Button';
import { MessageInput } from '../ui/MessageInput';

const commentSchema = z.object({ text: createTextSchema(limits.CommentRequest.text) });

type CommentFormProps = { postId: string; onSent: () => void };

/** The comment input, or the step that the user must take first. */
export function CommentForm(props: CommentFormProps): ReactElement {
  const { t } = useTranslation();
  const user = useUser();
  if (user && isOnboarded(user)) return <CommentInput key={user.id} {...props} />;
  const label = t(user ? 'timeline.comments.finishProfile' : 'timeline.comments.signIn');
  return <Button variant="secondary" label={label} onPress={() => runAsStudent(() => undefined)} />;
}

function CommentInput({ postId, onSent }: CommentFormProps): ReactElement {
  const { t } = useTranslation();
  const isReadOnly = useIsReadOnly();
  const { form, submit } = useDraftForm({
    draftName: `comment:${postId}`,
    schema: commentSchema,
    defaultValues: { text: '' },
    onSubmit: async ({ text }, idempotencyKey): Promise<void> => {
      await sendComment(postId, text, idempotencyKey);
      // Whatever was typed during the request stays in the input.
      form.reset({ text: form.getValues('text').replace(text, '').trimStart() });
      onSent();
    },
  });
  const { field, formState } = useController({ control: form.control, name: 'text' });
  return (
    <MessageInput
      value={field.value}
      onChangeText={field.onChange}
      onSend={submit}
      placeholder={t('timeline.comments.placeholder')}
      characterLimit={limits.CommentRequest.text.maxLength}
      isDisabled={isReadOnly}
      isSending={formState.isSubmitting}
    />
  );
}
