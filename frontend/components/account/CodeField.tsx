import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, TextInput, View } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { MAX_COMPACT_FONT_SCALE } from '../../theme/typography';
import { CODE_LENGTH } from '../../utils/account/signInCode';
import { Field } from '../ui/Field';
import { Text } from '../ui/Text';

/** The hidden text is tiny, so that a tap anywhere puts the caret after it. */
const INPUT_STYLE = { fontSize: 1, textAlign: 'left', outlineWidth: 0, outlineStyle: 'solid' } as const;

type CodeFieldProps = { code: string; onChangeText: (text: string) => void; error?: string };

/** One box for each digit, over a single input, so that paste and the keyboard's code suggestion work. */
export function CodeField({ code, onChangeText, error }: CodeFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  function getBorderClass(index: number): string {
    if (error) return 'border-danger';
    return isFocused && index === code.length ? 'border-link' : 'border-surface';
  }

  return (
    <Field label={t('account.code')} hint={t('account.codeHint')} error={error}>
      <View>
        <TextInput
          autoFocus
          aria-label={t('account.code')}
          value={code}
          onChangeText={onChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          inputMode="numeric"
          autoComplete={Platform.OS === 'android' ? 'email-otp' : 'one-time-code'}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          // caretHidden would also turn off paste by long press on Android.
          cursorColor={colors.background}
          selectionColor={colors.background}
          style={[StyleSheet.absoluteFill, INPUT_STYLE, { color: colors.background }]}
        />
        <View aria-hidden className="flex-row gap-2" style={{ direction: 'ltr', pointerEvents: 'none' }}>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              className={`min-h-14 flex-1 justify-center rounded-input border bg-surface ${getBorderClass(index)}`}
            >
              <Text variant="figure" weight="semibold" align="center" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
                {code[index]}
              </Text>
            </View>
          ))}
        </View>
      </View>
    </Field>
  );
}
