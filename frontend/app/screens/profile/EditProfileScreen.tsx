import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProfileFields } from '../../../components/account/ProfileFields';
import { Avatar } from '../../../components/ui/Avatar';
import { Button } from '../../../components/ui/Button';
import { Header } from '../../../components/ui/Header';
import { Notice } from '../../../components/ui/Notice';
import { ScrollScreen } from '../../../components/ui/ScrollScreen';
import { Text } from '../../../components/ui/Text';
import { useIsReadOnly } from '../../../hooks/account/useIsReadOnly';
import { useProfileForm } from '../../../hooks/account/useProfileForm';
import { useUser } from '../../../stores/session';

export function EditProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const isReadOnly = useIsReadOnly();
  const { form, submit } = useProfileForm(navigation.goBack);
  const displayName = useWatch({ control: form.control, name: 'displayName' });
  return (
    <ScrollScreen
      header={<Header isForm title={t('profile.edit')} />}
      footer={
        <Button
          label={t('common.save')}
          onPress={submit}
          isLoading={form.formState.isSubmitting}
          isDisabled={isReadOnly}
        />
      }
    >
      <View className="items-center gap-2 py-2">
        <Avatar name={displayName} size={88} />
        <Text variant="caption" tone="muted" align="center">
          {user?.email}
        </Text>
      </View>
      <ProfileFields control={form.control} onSubmit={submit} />
      <Notice icon="shield-checkmark" tone="success" message={t('profile.verifiedHint')} />
    </ScrollScreen>
  );
}
