import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';
import { Text, type TextStyle, View, type ViewStyle } from 'react-native';
import { Renderer } from 'react-native-marked';
import { showError } from '../../services/api/errors';
import { addDirectionMarks } from '../../utils/direction';
import { ReplyTable } from './ReplyTable';

const WEB_URL = /^https?:\/\//i;
const LEFT_TO_RIGHT_ISOLATE = '\u2066';
const POP_ISOLATE = '\u2069';
const RIGHT_TO_LEFT_MARK = '\u200F';
const LEFT_TO_RIGHT_MARK = '\u200E';

type ReplyLayout = { isRtlReply: boolean; isRtlLayout: boolean; textStyle: TextStyle };

/** Renders a reply in its own direction. It loads no image, and links only to the web. */
export class ReplyRenderer extends Renderer {
  private readonly isMirrored: boolean;

  constructor(private readonly layout: ReplyLayout) {
    super();
    this.isMirrored = layout.isRtlReply !== layout.isRtlLayout;
  }

  /** The parser passes a string for a run of text, and an array for a whole paragraph. */
  override text(content: string | ReactNode[], style?: TextStyle): ReactNode {
    const { isRtlReply, textStyle } = this.layout;
    const marked =
      typeof content === 'string'
        ? addDirectionMarks(content, isRtlReply)
        : [isRtlReply ? RIGHT_TO_LEFT_MARK : LEFT_TO_RIGHT_MARK, ...content];
    return super.text(marked, { ...textStyle, ...style });
  }

  override heading(content: string | ReactNode[], style?: TextStyle): ReactNode {
    return this.text(content, style);
  }

  /** Long lines wrap, because a horizontal scroll view would start at their end in a right-to-left layout. */
  override code(code: string, _language?: string, boxStyle?: ViewStyle, style?: TextStyle): ReactNode {
    return super.paragraph([super.text(code, style)], boxStyle);
  }

  override codespan(code: string, style?: TextStyle): ReactNode {
    return super.codespan(LEFT_TO_RIGHT_ISOLATE + code + POP_ISOLATE, style);
  }

  override image(_uri: string, description = ''): ReactNode {
    return this.text(description);
  }

  override linkImage(_href: string, _imageUrl: string, description = ''): ReactNode {
    return this.text(description);
  }

  override link(content: string | ReactNode[], href: string, style?: TextStyle): ReactNode {
    if (!WEB_URL.test(href)) return this.text(content);
    return (
      <Text key={this.getKey()} role="link" style={style} onPress={() => void openURL(href).catch(showError)}>
        {content}
      </Text>
    );
  }

  override list(
    isOrdered: boolean,
    items: ReactNode[],
    _boxStyle?: ViewStyle,
    _style?: TextStyle,
    startIndex = 1,
  ): ReactNode {
    return (
      <View key={this.getKey()} className="gap-1.5">
        {items.map((item, index) => (
          <View key={index} className={`gap-2 ${this.isMirrored ? 'flex-row-reverse' : 'flex-row'}`}>
            <View className="min-w-4">{this.text([isOrdered ? `${startIndex + index}.` : '•'])}</View>
            <View className="flex-1">{item}</View>
          </View>
        ))}
      </View>
    );
  }

  /** The library sizes its columns from the window, which is wider than a reply on a large screen. */
  override table(header: ReactNode[][], rows: ReactNode[][][]): ReactNode {
    const renderCells = (cells: ReactNode[][]): ReactNode[] =>
      (this.isMirrored ? [...cells].reverse() : cells).map((cell) => this.text(cell));
    return <ReplyTable key={this.getKey()} header={renderCells(header)} rows={rows.map(renderCells)} />;
  }
}
