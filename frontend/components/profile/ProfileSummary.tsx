import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatCount, getLocalizedName } from '../../locales/format';
import { runAsStudent } from '../../services/account/access';
import type { Schemas } from '../../services/api/types';
import { MAX_COMPACT_FONT_SCALE } from '../../theme/typography';
import { countCharacters } from '../../utils/text';
import { Avatar } from '../ui/Avatar';
import { Card } from '../ui/Card';
import { FigureRow } from '../ui/FigureRow';
import { IconButton } from '../ui/IconButton';
import { StatusLabel } from '../ui/StatusLabel';
import { Text } from '../ui/Text';

const LONG_NAME_LENGTH = 14;

export function ProfileIdentity({ user }: { user: Schemas['User'] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLongName = countCharacters(user.displayName) > LONG_NAME_LENGTH;
  return (
    <View className="flex-row items-center gap-4 pt-3">
      <Avatar name={user.displayName} size={72} />
      <View className="flex-1">
        <Text variant={isLongName ? 'heading' : 'figure'} role="heading" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {user.displayName || t('account.onboardingTitle')}
        </Text>
        <Text variant="caption" tone="muted">
          {user.university ? getLocalizedName(user.university) : user.email}
        </Text>
        {user.isVerified && (
          <StatusLabel
            icon="shield-checkmark"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            tone="success"
            label={t('common.verifiedStudent')}
          />
        )}
        {user.university?.status === 'pending' && (
          <StatusLabel
            icon="time"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            tone="warning"
            label={t('common.pending')}
          />
        )}
      </View>
      <IconButton
        icon="pencil"
        label={t('profile.edit')}
        onPress={() => runAsStudent(() => navigation.navigate('EditProfile'))}
      />
    </View>
  );
}

const COUNT_LINKS = [
  { name: 'reviewCount', route: 'MyReviews' },
  { name: 'listingCount', route: 'MyListings' },
  { name: 'postCount', route: 'MyPosts' },
] as const;

export function ContentCountsCard({ counts }: { counts: Schemas['ContentCounts'] | undefined }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const figures = COUNT_LINKS.map(({ name, route }) => ({
    value: counts ? formatCount(counts[name]) : '—',
    caption: t(`profile.counts.${name}`),
    onPress: () => navigation.navigate(route),
  }));
  return (
    <Card className="py-3.5">
      <FigureRow figures={figures} />
    </Card>
  );
}
