import { useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { getDevice } from '../../services/device';
import { useTheme } from '../../theme/ThemeProvider';
import { getFontFamily, MAX_FONT_SCALE } from '../../theme/typography';
import { isRtlText } from '../../utils/direction';
import { hasArabic } from '../../utils/text';

export type InputProps = Omit<TextInputProps, 'className'> & {
  ref?: Ref<TextInput>;
  leading?: ReactNode;
  trailing?: ReactNode;
  isInvalid?: boolean;
  /** Classes of the filled box around the text. */
  boxClassName?: string;
};

/** A filled text input with a focus ring. Its text follows the direction of what is typed. */
export function Input({
  leading,
  trailing,
  isInvalid = false,
  boxClassName = 'rounded-input',
  style,
  onFocus,
  onBlur,
  ...props
}: InputProps): ReactElement {
  const { colors, isDark, isRtl } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const isInSheet = useBottomSheetInternal(true) !== null;
  const NativeInput = isInSheet ? getDevice().SheetTextInput : TextInput;
  const text = props.value ?? '';
  const isRtlContent = /\p{L}/u.test(text) ? isRtlText(text) : isRtl;
  const focusClass = isFocused ? 'border-link' : 'border-surface';

  return (
    <View
      className={`flex-row items-center gap-2 border bg-surface px-4 ${isInvalid ? 'border-danger' : focusClass} ${boxClassName}`}
    >
      {leading}
      <NativeInput
        placeholderTextColor={colors.muted}
        selectionColor={colors.link}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        {...props}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          {
            flex: 1,
            minWidth: 0,
            minHeight: 46,
            paddingVertical: 11,
            paddingHorizontal: 0,
            outlineWidth: 0,
            outlineStyle: 'solid',
            fontSize: 15,
            color: colors.foreground,
            fontFamily: getFontFamily('regular', isRtl || hasArabic(text)),
            // Unlike Text, a TextInput takes physical sides.
            textAlign: isRtlContent ? 'right' : 'left',
            textAlignVertical: props.multiline ? 'top' : 'center',
          },
          style,
        ]}
      />
      {trailing}
    </View>
  );
}
