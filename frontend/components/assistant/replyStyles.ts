import { Platform, type TextStyle } from 'react-native';
import type { MarkedStyles } from 'react-native-marked';
import type { Colors } from '../../theme/colors';
import { type FontWeight, getFontFamily, getTextAlign, textVariants } from '../../theme/typography';

const MONOSPACE_FAMILY = Platform.select({ ios: 'Menlo', default: 'monospace' });

type ReplyStyleOptions = { colors: Colors; isRtlReply: boolean; hasArabicFont: boolean };

export function createReplyStyles({
  colors,
  isRtlReply,
  hasArabicFont,
}: ReplyStyleOptions): MarkedStyles & { text: TextStyle } {
  function createTextStyle(weight: FontWeight, variant: 'body' | 'heading' = 'body'): TextStyle {
    const { fontSize, lineHeight } = textVariants[variant];
    // Each weight is its own font family, so the library's bold and italic are turned off.
    const font = {
      fontFamily: getFontFamily(weight, hasArabicFont),
      fontWeight: 'normal',
      fontStyle: 'normal',
    } as const;
    return { ...font, fontSize, lineHeight, color: colors.foreground };
  }
  const body = createTextStyle('regular');
  const headingBox = { marginVertical: 0, paddingBottom: 0, borderBottomWidth: 0 };
  const heading = { ...createTextStyle('semibold', 'heading'), ...headingBox };
  const subheading = { ...createTextStyle('semibold'), ...headingBox };
  const code = { ...body, fontFamily: MONOSPACE_FAMILY, fontSize: textVariants.caption.fontSize };
  const block = { backgroundColor: colors.surface, borderRadius: 14, padding: 14 };
  return {
    text: { ...body, textAlign: getTextAlign(isRtlReply), writingDirection: isRtlReply ? 'rtl' : 'ltr' },
    paragraph: { paddingVertical: 0 },
    strong: createTextStyle('semibold'),
    em: createTextStyle('medium'),
    strikethrough: body,
    link: { ...body, color: colors.link, textDecorationLine: 'underline' },
    li: body,
    h1: heading,
    h2: heading,
    h3: subheading,
    h4: subheading,
    h5: subheading,
    h6: subheading,
    codespan: { ...code, backgroundColor: colors.surface },
    code: block,
    codeText: { ...code, textAlign: getTextAlign(false), writingDirection: 'ltr' },
    blockquote: { ...block, paddingLeft: block.padding, borderLeftWidth: 0, opacity: 1 },
    hr: { borderBottomColor: colors.outline },
  };
}
