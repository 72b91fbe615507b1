import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSequence, withTiming } from 'react-native-reanimated';
import { formatCount } from '../../locales/format';
import type { Schemas } from '../../services/api/types';
import { sharePost } from '../../services/timeline/menus';
import { timing } from '../../theme/motion';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const ACTION_CLASS = 'min-h-11 min-w-11 flex-row items-center gap-1.5 px-2.5';
const HEART_PEAK = { scale: 1.35, timing: { duration: 100 } };

type PostActionsProps = { post: Schemas['Post']; onToggleLike: () => void; onOpenComments: () => void };

export function PostActions({ post, onToggleLike, onOpenComments }: PostActionsProps): ReactElement {
  const { t } = useTranslation();
  const heartScale = useSharedValue(1);
  const heartStyle = useAnimatedStyle(() => ({ transform: [{ scale: heartScale.get() }] }), [heartScale]);

  function handleLikePress(): void {
    if (!post.isLiked) {
      heartScale.set(withSequence(withTiming(HEART_PEAK.scale, HEART_PEAK.timing), withTiming(1, timing)));
    }
    onToggleLike();
  }

  return (
    <View className="-mx-2.5 -mb-2.5 -mt-1.5 flex-row items-center">
      <Touchable
        role="checkbox"
        aria-checked={post.isLiked}
        aria-label={t('timeline.likeLabel', { total: post.likeCount })}
        onPress={handleLikePress}
        className={ACTION_CLASS}
      >
        <Animated.View style={heartStyle}>
          <Icon name={post.isLiked ? 'heart' : 'heart-outline'} size={22} tone={post.isLiked ? 'danger' : 'muted'} />
        </Animated.View>
        <ActionCount count={post.likeCount} />
      </Touchable>
      <Touchable
        aria-label={t('timeline.commentsLabel', { total: post.commentCount })}
        onPress={() => onOpenComments()}
        className={ACTION_CLASS}
      >
        <Icon name="chatbubble-outline" tone="muted" />
        <ActionCount count={post.commentCount} />
      </Touchable>
      <View className="flex-1" />
      <IconButton
        icon="share-outline"
        variant="plain"
        tone="muted"
        label={t('common.share')}
        onPress={() => sharePost(post)}
      />
    </View>
  );
}

function ActionCount({ count }: { count: number }): ReactElement {
  return (
    <Text variant="caption" tone="muted" className="min-w-4">
      {count > 0 ? formatCount(count) : ''}
    </Text>
  );
}
