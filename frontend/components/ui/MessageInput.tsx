import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { formatCount } from '../../locales/format';
import { MAX_COMPACT_FONT_SCALE, MAX_FONT_SCALE, textVariants } from '../../theme/typography';
import { countCharacters } from '../../utils/text';
import { Field } from './Field';
import { IconButton } from './IconButton';
import { Input } from './Input';

type MessageInputProps = {
  value: string;
  onChangeText: (text: string) => void;
  onSend: () => void;
  placeholder: string;
  characterLimit: number;
  isDisabled?: boolean;
  isSending?: boolean;
};

const COUNTER_THRESHOLD = 0.8;
const MAX_HEIGHT = 132;
const VERTICAL_PADDING = 23;

/** The growing input and send button of a conversation. */
export function MessageInput({
  value,
  onChangeText,
  onSend,
  placeholder,
  characterLimit,
  isDisabled = false,
  isSending = false,
}: MessageInputProps): ReactElement {
  const { t } = useTranslation();
  const [contentHeight, setContentHeight] = useState(0);
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const oneLineHeight = textVariants.body.lineHeight * fontScale + VERTICAL_PADDING;
  const characterCount = countCharacters(value);
  const isTooLong = characterCount > characterLimit;
  const isNearLimit = characterCount > characterLimit * COUNTER_THRESHOLD;
  return (
    <Field
      error={isTooLong ? t('common.validation.tooLong', { count: characterLimit }) : undefined}
      counter={isNearLimit ? `${formatCount(characterCount)} / ${formatCount(characterLimit)}` : undefined}
    >
      <View className="flex-row items-end gap-2.5">
        <Input
          multiline
          aria-label={placeholder}
          placeholder={placeholder}
          value={value}
          onChangeText={onChangeText}
          onContentSizeChange={({ nativeEvent }) => setContentHeight(nativeEvent.contentSize.height)}
          // The placeholder has one line.
          maxFontSizeMultiplier={value ? MAX_FONT_SCALE : MAX_COMPACT_FONT_SCALE}
          editable={!isDisabled}
          isInvalid={isTooLong}
          boxClassName="flex-1 rounded-3xl"
          style={
            value
              ? { maxHeight: MAX_HEIGHT, minHeight: Math.min(Math.max(contentHeight, oneLineHeight), MAX_HEIGHT) }
              : { height: oneLineHeight }
          }
        />
        <View className="pb-0.5">
          <IconButton
            icon="arrow-up"
            label={t('common.send')}
            variant="accent"
            isDisabled={isDisabled || isSending || isTooLong || characterCount === 0}
            onPress={onSend}
          />
        </View>
      </View>
    </Field>
  );
}
