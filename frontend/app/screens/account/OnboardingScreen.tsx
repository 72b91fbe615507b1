import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AccountIntro } from '../../../components/account/AccountIntro';
import { ProfileFields } from '../../../components/account/ProfileFields';
import { Button } from '../../../components/ui/Button';
import { Header } from '../../../components/ui/Header';
import { ScrollScreen } from '../../../components/ui/ScrollScreen';
import { Text } from '../../../components/ui/Text';
import { useIsReadOnly } from '../../../hooks/account/useIsReadOnly';
import { useProfileForm } from '../../../hooks/account/useProfileForm';
import { leaveAccountScreens } from '../../../services/account/access';

export function OnboardingScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isReadOnly = useIsReadOnly();
  const { form, submit } = useProfileForm(leaveAccountScreens);
  return (
    <ScrollScreen
      header={<Header isForm />}
      footer={
        <Button
          label={t('account.finish')}
          onPress={submit}
          isLoading={form.formState.isSubmitting}
          isDisabled={isReadOnly}
        />
      }
    >
      <AccountIntro icon="person" title={t('account.onboardingTitle')} subtitle={t('account.onboardingSubtitle')} />
      <ProfileFields control={form.control} onSubmit={submit} />
      <View className="pt-2">
        <Text variant="caption" tone="muted" align="center">
          {t('account.agreement')}
        </Text>
        <View className="flex-row flex-wrap justify-center gap-x-6">
          <Button variant="link" label={t('account.terms')} onPress={() => navigation.navigate('Terms')} />
          <Button variant="link" label={t('account.privacy')} onPress={() => navigation.navigate('Privacy')} />
        </View>
      </View>
    </ScrollScreen>
  );
}
