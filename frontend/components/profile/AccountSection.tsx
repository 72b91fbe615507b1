import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useDataExport } from '../../hooks/profile/useAccountData';
import { i18n } from '../../locales/i18n';
import { signOut } from '../../services/account/profile';
import { hasUnsyncedGpaEdits } from '../../stores/gpa/syncStatus';
import { askConfirmation } from '../../stores/overlays';
import { useTheme } from '../../theme/ThemeProvider';
import { SettingsRow } from '../ui/SettingsRow';
import { SettingsSection } from './SettingsSection';

async function signOutUnlessDeclined(): Promise<void> {
  const canSignOut =
    !hasUnsyncedGpaEdits() ||
    (await askConfirmation({
      title: i18n.t('profile.unsynced.title'),
      message: i18n.t('profile.unsynced.message'),
      confirmLabel: i18n.t('profile.unsynced.confirm'),
      isDestructive: true,
    }));
  if (canSignOut) await signOut();
}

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
      <SettingsRow icon="log-out" label={t('profile.signOut')} onPress={signOutUnlessDeclined} />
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
