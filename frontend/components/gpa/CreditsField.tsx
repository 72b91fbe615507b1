import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MAX_COMPACT_FONT_SCALE } from '../../theme/typography';
import { Field } from '../ui/Field';
import { Input } from '../ui/Input';
import { ChoiceTile } from './ChoiceTile';

const COMMON_CREDITS = ['1', '2', '3', '4'];

type CreditsFieldProps = { value: string; onChange: (value: string) => void; error?: string };

/** One tap for the common values, and an input for any other. */
export function CreditsField({ value, onChange, error }: CreditsFieldProps): ReactElement {
  const { t } = useTranslation();
  // A typed "1" stays in the input, because it may become "1.5".
  const [typedText, setTypedText] = useState('');
  return (
    <Field label={t('gpa.credits')} error={error}>
      <View className="flex-row gap-2">
        {COMMON_CREDITS.map((credits) => (
          <View key={credits} className="flex-1">
            <ChoiceTile label={credits} isSelected={credits === value} onPress={() => onChange(credits)} />
          </View>
        ))}
        <View className="w-24">
          <Input
            aria-label={t('gpa.course.otherCreditsLabel')}
            placeholder={t('gpa.course.otherCredits')}
            value={value === typedText || !COMMON_CREDITS.includes(value) ? value : ''}
            onChangeText={(text) => {
              setTypedText(text);
              onChange(text);
            }}
            selectTextOnFocus
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            keyboardType="decimal-pad"
            isInvalid={Boolean(error)}
            style={{ textAlign: 'center' }}
          />
        </View>
      </View>
    </Field>
  );
}
