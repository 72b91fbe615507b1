import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { pickFill } from '../../theme/colors';
import { useTheme } from '../../theme/ThemeProvider';
import { isRtlText } from '../../utils/direction';
import { Text } from '../ui/Text';

const SIZES = {
  thumbnail: { coverClass: 'h-14 w-10', spineClass: 'w-1', faceClass: 'gap-1 px-1.5 py-2.5', radius: 8 },
  tile: { coverClass: 'aspect-[3/4] h-[76%]', spineClass: 'w-1.5', faceClass: 'px-1.5 py-2.5', radius: 12 },
  hero: { coverClass: 'aspect-[3/4] h-[80%]', spineClass: 'w-2.5', faceClass: 'justify-between p-3', radius: 16 },
};

const SPINE_RADIUS = 3;
/** The mean advance of a bold letter in a wide word, as a fraction of the font size. */
const LETTER_WIDTH = 0.82;
/** The range of word lengths that the title's font size adapts to, so that a long word does not break. */
const FITTED_WORD_LENGTHS = { min: 8, max: 15 };

function CoverTitle({ title }: { title: string }): ReactElement {
  const [width, setWidth] = useState(0);
  const longestWordLength = Math.max(FITTED_WORD_LENGTHS.min, ...title.split(/\s+/).map((word) => word.length));
  const fontSize = width / (Math.min(longestWordLength, FITTED_WORD_LENGTHS.max) * LETTER_WIDTH);
  return (
    <View onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      {width > 0 && (
        <Text
          weight="bold"
          tone="onFill"
          align="content"
          numberOfLines={5}
          allowFontScaling={false}
          style={{ fontSize, lineHeight: fontSize * 1.45 }}
        >
          {title}
        </Text>
      )}
    </View>
  );
}

type BookCoverProps = { title: string; author?: string | null; size: keyof typeof SIZES };

/** The drawn cover of a book that has no photo. Its title decides its color and the side of its spine. */
export function BookCover({ title, author, size }: BookCoverProps): ReactElement {
  const { coverClass, spineClass, faceClass, radius } = SIZES[size];
  const isSpineAtStart = isRtlText(title) === useTheme().isRtl;
  const [startRadius, endRadius] = isSpineAtStart ? [SPINE_RADIUS, radius] : [radius, SPINE_RADIUS];
  return (
    <View
      aria-hidden
      className={`overflow-hidden ${coverClass}`}
      style={{
        flexDirection: isSpineAtStart ? 'row' : 'row-reverse',
        backgroundColor: pickFill(title),
        borderStartStartRadius: startRadius,
        borderEndStartRadius: startRadius,
        borderStartEndRadius: endRadius,
        borderEndEndRadius: endRadius,
      }}
    >
      <View className={`bg-black/20 ${spineClass}`} />
      <View className={`flex-1 ${faceClass}`}>
        {size === 'thumbnail' ? (
          <>
            <View className="h-[3px] rounded-full bg-black/30" />
            <View className="h-[3px] w-3/5 rounded-full bg-black/30" />
          </>
        ) : (
          <CoverTitle title={title} />
        )}
        {author ? (
          <Text variant="small" tone="onFill" align="content" numberOfLines={2} allowFontScaling={false}>
            {author}
          </Text>
        ) : null}
      </View>
    </View>
  );
}
