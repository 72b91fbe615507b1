import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getLocalizedName } from '../../locales/format';
import { useUser } from '../../stores/session';
import { Avatar } from '../ui/Avatar';
import { StatusLabel } from '../ui/StatusLabel';
import { Text } from '../ui/Text';

/** Says under which name, and to whom, the post will appear. */
export function ComposerAuthor(): ReactElement | null {
  const { t } = useTranslation();
  const user = useUser();
  if (!user?.university) return null;
  const audience = t('timeline.composer.audience', { university: getLocalizedName(user.university) });
  return (
    <View className="flex-row items-center gap-3">
      <Avatar name={user.displayName} />
      <View className="flex-1">
        <Text variant="label">{user.displayName}</Text>
        <StatusLabel icon="earth-outline" label={audience} />
      </View>
    </View>
  );
}
