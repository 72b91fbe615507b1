import { useSelector } from '@legendapp/state/react';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AccountIntro } from '../../../components/account/AccountIntro';
import { Button } from '../../../components/ui/Button';
import { Header } from '../../../components/ui/Header';
import { Notice } from '../../../components/ui/Notice';
import { ScrollScreen } from '../../../components/ui/ScrollScreen';
import { Text } from '../../../components/ui/Text';
import { TextField } from '../../../components/ui/TextField';
import { useGoogleSignIn, useSendCode } from '../../../hooks/account/useSignIn';
import { useServerConfig } from '../../../hooks/useServerConfig';
import { getErrorMessage, hasErrorCode } from '../../../services/api/errors';
import { getDevice } from '../../../services/device';
import { useIsOffline } from '../../../stores/network';
import { showToast } from '../../../stores/overlays';
import { session$ } from '../../../stores/session';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const hasExpired = useSelector(session$.expiredAccountId) !== null;
  const hasGoogle = useServerConfig().data?.hasGoogleSignIn && getDevice().requestGoogleIdToken !== undefined;
  const [email, setEmail] = useState('');
  const [error, setError] = useState<string>();
  const sendCode = useSendCode();
  const googleSignIn = useGoogleSignIn();

  function submitEmail(): void {
    if (sendCode.isPending) return;
    if (!email.includes('@')) return setError(t('account.errors.invalid_email'));
    const openCodeScreen = (): void => navigation.navigate('VerifyCode', { email: email.trim() });
    sendCode.mutate(email, {
      onSuccess: openCodeScreen,
      onError: (sendError) => {
        if (!hasErrorCode(sendError, 'code_throttled')) return setError(getErrorMessage(sendError));
        // The code that was sent moments ago still works.
        showToast({ message: getErrorMessage(sendError) });
        openCodeScreen();
      },
    });
  }

  return (
    <ScrollScreen header={<Header isForm />}>
      <AccountIntro icon="school" title={t('account.title')} subtitle={t('account.subtitle')} />
      {hasExpired && <Notice icon="time-outline" message={t('account.sessionExpired')} />}
      <TextField
        label={t('account.email')}
        placeholder={t('account.emailPlaceholder')}
        hint={t('account.emailHint')}
        error={error}
        value={email}
        onChangeText={(text) => {
          setEmail(text);
          setError(undefined);
        }}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={submitEmail}
      />
      <Button
        label={t('account.sendCode')}
        onPress={submitEmail}
        isLoading={sendCode.isPending}
        isDisabled={isOffline}
      />
      {hasGoogle && (
        <>
          <View className="flex-row items-center gap-3">
            <View className="h-px flex-1 bg-outline" />
            <Text variant="caption" tone="muted">
              {t('account.or')}
            </Text>
            <View className="h-px flex-1 bg-outline" />
          </View>
          <Button
            variant="secondary"
            icon="logo-google"
            label={t('account.google')}
            onPress={() => googleSignIn.mutate()}
            isLoading={googleSignIn.isPending}
            isDisabled={isOffline}
          />
        </>
      )}
    </ScrollScreen>
  );
}
