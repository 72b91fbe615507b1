import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useDataExport } from '../../hooks/profile/useAccountData';
import { requestSignOut } from '../../services/account/requestSignOut';
import { useTheme } from '../../theme/ThemeProvider';
import { SettingsRow } from '../ui/SettingsRow';
import { SettingsSection } from './SettingsSection';

export function AccountSection({ isDeletionRequested }: { isDeletionRequested: boolean }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const dataExport = useDataExport();
  return (
    <SettingsSection title={t('profile.sections.account')}>
      <SettingsRow
        icon="download"
        label={t('profile.export')}
        onPress={dataExport.isPending ? undefined : dataExport.mutate}
        trailing={
          dataExport.isPending ? <ActivityIndicator color={colors.link} aria-label={t('common.loading')} /> : undefined
        }
      />
      <SettingsRow icon="log-out" label={t('profile.signOut')} onPress={requestSignOut} />
      {!isDeletionRequested && (
        <SettingsRow
          icon="trash"
          tone="danger"
          label={t('profile.deletion.title')}
          onPress={() => navigation.navigate('DeleteData')}
        />
      )}
    </SettingsSection>
  );
}
