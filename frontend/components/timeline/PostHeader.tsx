import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useAge } from '../../hooks/timeline/useAge';
import { getLocalizedName } from '../../locales/format';
import type { Schemas } from '../../services/api/types';
import { showPostMenu } from '../../services/timeline/menus';
import { joinDetails } from '../../utils/text';
import { Avatar } from '../ui/Avatar';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

type PostHeaderProps = { post: Schemas['Post']; showsUniversity: boolean; onDeleted?: () => void };

export function PostHeader({ post, showsUniversity, onDeleted }: PostHeaderProps): ReactElement {
  const { t } = useTranslation();
  const age = useAge(post.createdAt);
  // Enlarged text would leave too little of the details on one line.
  const detailLineCount = useWindowDimensions().fontScale > 1 ? undefined : 1;
  const details =
    showsUniversity && post.university
      ? joinDetails(age, getLocalizedName(post.university))
      : joinDetails(t(`timeline.types.${post.type}`), age);
  return (
    <View className="-me-2.5 flex-row items-center gap-3">
      <Avatar name={post.authorName} />
      <View className="flex-1">
        <Text variant="label">{post.authorName}</Text>
        <Text variant="caption" tone="muted" numberOfLines={detailLineCount}>
          {details}
        </Text>
      </View>
      <IconButton
        icon="ellipsis-horizontal"
        variant="plain"
        tone="muted"
        label={t('timeline.postOptions', { name: post.authorName })}
        onPress={() => showPostMenu(post, onDeleted)}
      />
    </View>
  );
}
