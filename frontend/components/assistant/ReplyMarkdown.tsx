import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import { useMarkdown } from 'react-native-marked';
import { useTheme } from '../../theme/ThemeProvider';
import { isRtlText } from '../../utils/direction';
import { hasArabic } from '../../utils/text';
import { ReplyRenderer } from './ReplyRenderer';
import { createReplyStyles } from './replyStyles';

export function ReplyMarkdown({ text }: { text: string }): ReactElement {
  const { colors, isRtl } = useTheme();
  const options = useMemo(() => {
    const isRtlReply = isRtlText(text);
    const styles = createReplyStyles({ colors, isRtlReply, hasArabicFont: isRtl || hasArabic(text) });
    return { styles, renderer: new ReplyRenderer({ isRtlReply, isRtlLayout: isRtl, textStyle: styles.text }) };
  }, [text, colors, isRtl]);
  return <View className="gap-3">{useMarkdown(text, options)}</View>;
}
