import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getLocalizedName } from '../../locales/format';
import type { Schemas } from '../../services/api/types';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { UploadImage } from '../uploads/UploadImage';

const EXCERPT_LINE_COUNT = 2;

type ContentQuoteProps = {
  targetType: Schemas['ModerationTargetType'];
  content: Schemas['ContentPreview'];
  isExcerpt?: boolean;
};

function Thumbnails({ urls }: { urls: string[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="flex-row flex-wrap gap-2 py-1">
      {urls.map((url, index) => (
        <Touchable
          key={url}
          aria-label={t('uploads.photoOf', { position: index + 1, total: urls.length })}
          onPress={() => navigation.navigate('ImageViewer', { urls, initialIndex: index })}
          className="h-16 w-16 overflow-hidden rounded-input bg-outline"
        >
          <UploadImage url={url} isThumbnail style={{ flex: 1 }} />
        </Touchable>
      ))}
    </View>
  );
}

/** Quotes a reported item in full, or as an excerpt. A user's profile has nothing to quote. */
export function ContentQuote({ targetType, content, isExcerpt = false }: ContentQuoteProps): ReactElement | null {
  const { t } = useTranslation();
  const title = getLocalizedName({ name: content.title, nameAr: content.titleAr });
  if (!title && !content.text) return null;

  return (
    <View className="gap-1.5 rounded-button bg-surface px-4 py-3">
      {targetType === 'review' && (
        <Text variant="caption" tone="muted">
          {t('moderation.queue.about', { name: title })}
        </Text>
      )}
      {targetType === 'listing' && (
        <Text variant="label" align="content">
          {title}
        </Text>
      )}
      {content.text ? (
        <Text align="content" numberOfLines={isExcerpt ? EXCERPT_LINE_COUNT : undefined}>
          {content.text}
        </Text>
      ) : null}
      {!isExcerpt &&
        content.details.map((detail, index) => (
          <Text key={index} variant="caption" tone="muted" align="content">
            {detail}
          </Text>
        ))}
      {!isExcerpt && content.imageUrls.length > 0 && <Thumbnails urls={content.imageUrls} />}
    </View>
  );
}
