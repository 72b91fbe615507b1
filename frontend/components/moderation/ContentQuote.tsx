import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getLocalizedName } from '../../locales/format';
import type { Schemas } from '../../services/api/types';
import { getDevice } from '../../services/device';
import { Text } from '../ui/Text';

const EXCERPT_LINE_COUNT = 2;
const IMAGE_STYLE = { width: '100%', aspectRatio: 4 / 3, borderRadius: 12 } as const;

/** Quotes a reported item in full, or as an excerpt. A user's profile has nothing to quote. */
export function ContentQuote({
  content,
  isExcerpt = false,
}: {
  content: Schemas['ContentPreview'];
  isExcerpt?: boolean;
}): ReactElement | null {
  const { t } = useTranslation();
  const title = getLocalizedName({ name: content.title, nameAr: content.titleAr });
  if (!title && !content.text) return null;
  const [details, imageUrls] = isExcerpt ? [[], []] : [content.details, content.imageUrls];

  return (
    <View className="gap-1.5 rounded-button bg-surface px-4 py-3">
      {title ? (
        <Text variant="label" align="content">
          {title}
        </Text>
      ) : null}
      {content.text ? (
        <Text align="content" numberOfLines={isExcerpt ? EXCERPT_LINE_COUNT : undefined}>
          {content.text}
        </Text>
      ) : null}
      {details.map((detail, index) => (
        <Text key={index} variant="caption" tone="muted" align="content">
          {detail}
        </Text>
      ))}
      {imageUrls.map((url, index) => (
        <Image
          key={url}
          source={`${getDevice().apiUrl}${url}/thumbnail`}
          contentFit="contain"
          accessibilityLabel={t('moderation.queue.photo', { number: index + 1 })}
          style={IMAGE_STYLE}
        />
      ))}
    </View>
  );
}
