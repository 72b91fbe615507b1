import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountIntro } from '../../../components/account/AccountIntro';
import { CodeField } from '../../../components/account/CodeField';
import { Button } from '../../../components/ui/Button';
import { Header } from '../../../components/ui/Header';
import { ScrollScreen } from '../../../components/ui/ScrollScreen';
import { Text } from '../../../components/ui/Text';
import { useCountdown } from '../../../hooks/account/useCountdown';
import { useSendCode, useVerifyCode } from '../../../hooks/account/useSignIn';
import { getErrorMessage, showError } from '../../../services/api/errors';
import { showToast } from '../../../stores/overlays';
import { MAX_COMPACT_FONT_SCALE } from '../../../theme/typography';
import { CODE_LENGTH, parseCodeInput } from '../../../utils/account/signInCode';

const RESEND_DELAY_MS = 30_000;

export function VerifyCodeScreen({ route }: StaticScreenProps<{ email: string }>): ReactElement {
  const { t } = useTranslation();
  const { email } = route.params;
  const [code, setCode] = useState('');
  const [sentAt, setSentAt] = useState(Date.now);
  const secondsUntilResend = useCountdown(sentAt, RESEND_DELAY_MS);
  const sendCode = useSendCode();
  const verifyCode = useVerifyCode(email);

  function changeCode(text: string): void {
    if (verifyCode.isPending) return;
    const digits = parseCodeInput(text, code);
    setCode(digits);
    if (digits === code) return;
    if (digits.length === CODE_LENGTH) verifyCode.mutate(digits);
    else verifyCode.reset();
  }

  function resendCode(): void {
    sendCode.mutate(email, {
      onSuccess: () => {
        setSentAt(Date.now());
        changeCode('');
        showToast({ message: t('account.resent'), tone: 'success' });
      },
      onError: showError,
    });
  }

  return (
    <ScrollScreen
      header={<Header />}
      footer={
        <Button
          label={t('common.signIn')}
          onPress={() => verifyCode.mutate(code)}
          isLoading={verifyCode.isPending}
          isDisabled={code.length < CODE_LENGTH}
        />
      }
    >
      <AccountIntro icon="mail-open" title={t('account.codeTitle')} subtitle={t('account.codeSubtitle')}>
        <Text variant="label" align="center" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {email}
        </Text>
      </AccountIntro>
      <CodeField
        code={code}
        onChangeText={changeCode}
        error={verifyCode.error ? getErrorMessage(verifyCode.error) : undefined}
      />
      <Button
        variant="link"
        label={secondsUntilResend > 0 ? t('account.resendIn', { seconds: secondsUntilResend }) : t('account.resend')}
        onPress={resendCode}
        isDisabled={secondsUntilResend > 0}
        isLoading={sendCode.isPending}
      />
    </ScrollScreen>
  );
}
