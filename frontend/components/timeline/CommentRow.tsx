import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAge } from '../../hooks/timeline/useAge';
import type { Schemas } from '../../services/api/types';
import { showCommentMenu } from '../../services/timeline/menus';
import { Avatar } from '../ui/Avatar';
import { IconButton } from '../ui/IconButton';
import { StatusLabel } from '../ui/StatusLabel';
import { Text } from '../ui/Text';

export const CommentRow = memo(function CommentRow({ comment }: { comment: Schemas['Comment'] }): ReactElement {
  const { t } = useTranslation();
  const age = useAge(comment.createdAt);
  return (
    <View className="flex-row items-start gap-2.5 pb-2.5">
      <Avatar name={comment.authorName} size={36} />
      <View className="flex-1 gap-0.5 rounded-[20px] bg-surface px-3.5 pb-3">
        <View className="-mb-2 -me-2.5 flex-row items-center gap-2">
          <View className="flex-1 flex-row flex-wrap gap-x-2 py-2">
            <Text variant="caption" weight="semibold" className="shrink">
              {comment.authorName}
            </Text>
            <Text variant="caption" tone="muted">
              {age}
            </Text>
          </View>
          <IconButton
            icon="ellipsis-horizontal"
            variant="plain"
            tone="muted"
            label={t('timeline.commentOptions', { name: comment.authorName })}
            onPress={() => showCommentMenu(comment)}
          />
        </View>
        <Text selectable align="content">
          {comment.text}
        </Text>
        {comment.status === 'hidden' && (
          <StatusLabel icon="eye-off-outline" label={t('timeline.hiddenPost')} tone="warning" />
        )}
      </View>
    </View>
  );
});
