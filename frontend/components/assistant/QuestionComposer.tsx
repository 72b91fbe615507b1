import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsReadOnly } from '../../hooks/account/useIsReadOnly';
import { useQuota } from '../../hooks/assistant/queries';
import type { QuestionForm } from '../../hooks/assistant/useQuestionForm';
import { getErrorMessage, hasErrorCode } from '../../services/api/errors';
import { limits } from '../../services/api/limits.gen';
import { useIsOffline } from '../../stores/network';
import { MAX_COMPACT_FONT_SCALE } from '../../theme/typography';
import { Button } from '../ui/Button';
import { MessageInput } from '../ui/MessageInput';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';

function ComposerNotice({ form }: { form: QuestionForm }): ReactElement | null {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const hasNoQuestionsLeft = useQuota().data?.remainingCount === 0;
  const isRefusedAtLimit: boolean = hasErrorCode(form.error, 'daily_limit');
  if (isOffline) return <Notice icon="cloud-offline" tone="warning" message={t('assistant.offline')} />;
  if (form.error && !isRefusedAtLimit) {
    return (
      <Notice icon="alert-circle" tone="danger" message={getErrorMessage(form.error)}>
        <Button variant="link" label={t('common.retry')} onPress={form.submit} />
      </Notice>
    );
  }
  return isRefusedAtLimit || hasNoQuestionsLeft ? (
    <Notice icon="moon" tone="warning" message={t('assistant.errors.daily_limit')} />
  ) : null;
}

export function QuestionComposer({
  form,
  hasDisclaimer,
}: {
  form: QuestionForm;
  hasDisclaimer: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const isReadOnly = useIsReadOnly();
  const isWaiting = form.pendingQuestion !== undefined;
  return (
    <View className="gap-2">
      <ComposerNotice form={form} />
      <MessageInput
        value={isWaiting ? '' : form.text}
        onChangeText={form.setText}
        onSend={form.submit}
        placeholder={t('assistant.placeholder')}
        characterLimit={limits.AssistantQuestion.text.maxLength}
        isDisabled={isReadOnly || isWaiting}
      />
      {hasDisclaimer && (
        <Text
          variant="small"
          tone="muted"
          align="center"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          className="-mb-1"
        >
          {t('assistant.disclaimer')}
        </Text>
      )}
    </View>
  );
}
