import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ReviewValues } from '../../hooks/reviews/useReviewForm';
import type { ScoreName } from '../../utils/reviews/scores';
import { Field } from '../ui/Field';
import { StarInput } from '../ui/StarInput';
import { Text } from '../ui/Text';

type Stars = 1 | 2 | 3 | 4 | 5;

export function ScoreField({ control, name }: { control: Control<ReviewValues>; name: ScoreName }): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: `scores.${name}` });
  const label = t(`reviews.scores.${name}`);
  const scale = name === 'difficulty' || name === 'workload' ? name : 'merit';
  const valueText = field.value > 0 ? t(`reviews.scales.${scale}.star${field.value as Stars}`) : undefined;
  return (
    <Field error={fieldState.error?.message}>
      <View className="-mb-1.5 flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="label">{label}</Text>
        <Text variant="caption" weight="semibold" tone="link">
          {valueText}
        </Text>
      </View>
      <View className="-ms-1.5">
        <StarInput label={label} value={field.value} valueText={valueText} onChange={field.onChange} />
      </View>
    </Field>
  );
}
