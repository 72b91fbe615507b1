import { Children, type ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import type { ColorToken } from '../../theme/colors';
import { useTheme } from '../../theme/ThemeProvider';
import {
  type FontWeight,
  getFontFamily,
  getTextAlign,
  MAX_FONT_SCALE,
  type TextVariant,
  textVariants,
} from '../../theme/typography';
import { addDirectionMarks, isRtlLabel, isRtlText } from '../../utils/direction';
import { hasArabic } from '../../utils/text';

export type TextProps = NativeTextProps & {
  variant?: TextVariant;
  tone?: ColorToken;
  weight?: FontWeight;
  /** `content` is for what a user wrote: it reads and aligns in its own direction, whatever the app's language. */
  align?: 'start' | 'center' | 'end' | 'content';
};

export function Text({
  variant = 'body',
  tone = 'foreground',
  weight,
  align = 'start',
  style,
  children,
  ...props
}: TextProps): ReactElement {
  const { colors, isRtl } = useTheme();
  const { weight: defaultWeight, ...size } = textVariants[variant];
  const content = Children.toArray(children)
    .filter((child) => typeof child === 'string')
    .join('');
  const isRtlContent = align === 'content' ? isRtlText(content) : isRtlLabel(content, isRtl);
  const isRightAligned = { start: isRtl, end: !isRtl, content: isRtlContent };

  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[
        {
          ...size,
          color: colors[tone],
          fontFamily: getFontFamily(weight ?? defaultWeight, isRtl || hasArabic(content)),
          textAlign: align === 'center' ? 'center' : getTextAlign(isRightAligned[align]),
          writingDirection: isRtlContent ? 'rtl' : 'ltr',
        },
        style,
      ]}
    >
      {typeof children === 'string' ? addDirectionMarks(children, isRtlContent) : children}
    </NativeText>
  );
}
