import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useContentCounts } from '../../hooks/profile/useContentCounts';
import { formatCount } from '../../locales/format';
import { refreshProfile } from '../../services/account/profile';
import { showError } from '../../services/api/errors';
import type { Schemas } from '../../services/api/types';
import { GpaScaleSettingsRow } from '../gpa/GpaScaleSettingsRow';
import { GpaSettingsRow } from '../gpa/GpaSettingsRow';
import { NotificationsSettingsRow } from '../notifications/NotificationsSettingsRow';
import { ScrollScreen } from '../ui/ScrollScreen';
import { SettingsRow } from '../ui/SettingsRow';
import { useRefreshControl } from '../ui/useRefreshControl';
import { AboutSection } from './AboutSection';
import { AccountSection } from './AccountSection';
import { DeletionNotice } from './DeletionNotice';
import { AppearanceRow, LanguageRow } from './DeviceSettingsRows';
import { ContentCountsCard, ProfileIdentity } from './ProfileSummary';
import { SettingsSection } from './SettingsSection';

export function StudentProfile({ user }: { user: Schemas['User'] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: counts, dataUpdatedAt, refetch } = useContentCounts();
  const refreshControl = useRefreshControl(() => Promise.all([refetch(), refreshProfile().catch(showError)]));
  return (
    // The key returns to the top, where the notice is, after a request made from the last row.
    <ScrollScreen key={user.deletionDueAt} refreshControl={refreshControl} savedAt={dataUpdatedAt}>
      <ProfileIdentity user={user} />
      {user.deletionDueAt && <DeletionNotice dueAt={user.deletionDueAt} />}
      <ContentCountsCard counts={counts} />
      <View className="-mt-2">
        <GpaSettingsRow />
        <SettingsRow
          icon="bookmark"
          label={t('profile.saved')}
          value={counts?.savedCount ? formatCount(counts.savedCount) : undefined}
          onPress={() => navigation.navigate('Saved')}
        />
        {user.role === 'moderator' && user.status === 'active' && (
          <SettingsRow
            icon="shield-half"
            label={t('profile.moderation')}
            onPress={() => navigation.navigate('Moderation')}
          />
        )}
      </View>
      <SettingsSection title={t('profile.sections.settings')}>
        <NotificationsSettingsRow />
        <GpaScaleSettingsRow />
        <LanguageRow />
        <AppearanceRow />
        <SettingsRow icon="ban" label={t('profile.blockedUsers')} onPress={() => navigation.navigate('BlockedUsers')} />
      </SettingsSection>
      <AboutSection />
      <AccountSection isDeletionRequested={user.deletionDueAt !== null} />
    </ScrollScreen>
  );
}
