import type { ReactElement } from 'react';
import { View } from 'react-native';
import { pickFill } from '../../theme/colors';
import { Text } from '../ui/Text';

const SIZES = {
  thumbnail: { coverClass: 'h-14 w-10 rounded-e-lg', spineClass: 'w-1', variant: undefined },
  tile: { coverClass: 'aspect-[3/4] h-[76%] rounded-e-xl', spineClass: 'w-1.5', variant: 'small' },
  hero: { coverClass: 'aspect-[3/4] h-[80%] rounded-e-2xl', spineClass: 'w-2.5', variant: 'label' },
} as const;

type BookCoverProps = { title: string; author?: string | null; size: keyof typeof SIZES };

/** The drawn cover of a book that has no photo. The same title always has the same color. */
export function BookCover({ title, author, size }: BookCoverProps): ReactElement {
  const { coverClass, spineClass, variant } = SIZES[size];
  return (
    <View
      aria-hidden
      className={`flex-row overflow-hidden rounded-s ${coverClass}`}
      style={{ backgroundColor: pickFill(title) }}
    >
      <View className={`bg-black/20 ${spineClass}`} />
      {variant ? (
        <View className={`flex-1 justify-between ${size === 'hero' ? 'p-3.5' : 'px-1.5 py-2.5'}`}>
          <Text
            variant={variant}
            weight="bold"
            tone="onFill"
            align="content"
            numberOfLines={4}
            allowFontScaling={false}
          >
            {title}
          </Text>
          {size === 'hero' && author ? (
            <Text variant="small" tone="onFill" align="content" numberOfLines={2} allowFontScaling={false}>
              {author}
            </Text>
          ) : null}
        </View>
      ) : (
        <View className="flex-1 gap-1 px-1.5 py-2.5">
          <View className="h-[3px] rounded-full bg-black/30" />
          <View className="h-[3px] w-3/5 rounded-full bg-black/30" />
        </View>
      )}
    </View>
  );
}
