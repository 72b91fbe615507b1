import type { ReactElement } from 'react';
import { useController, useFieldArray, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { type PostFormValues, postLimits } from '../../hooks/timeline/postFormSchema';
import type { Schemas } from '../../services/api/types';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { Field } from '../ui/Field';
import { IconButton } from '../ui/IconButton';
import { FormTextField } from '../ui/TextField';

const HOURS_PER_DAY = 24;
const DURATIONS_IN_HOURS = [1, 6, ...[1, 3, 7, 14].map((days) => days * HOURS_PER_DAY)];

type PollFieldsProps = { form: UseFormReturn<PostFormValues, unknown, Schemas['PostRequest']> };

export function PollFields({ form: { control, setFocus } }: PollFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control, name: 'pollOptions' });
  const { field: duration } = useController({ control, name: 'pollDurationHours' });
  const { minItems, maxItems } = postLimits.pollOptions;

  function formatDuration(hours: number): string {
    if (hours < HOURS_PER_DAY) return t('timeline.composer.hours', { count: hours });
    return t('timeline.composer.days', { count: hours / HOURS_PER_DAY });
  }

  return (
    <View className="gap-3">
      {fields.map((option, index) => (
        <FormTextField
          key={option.id}
          control={control}
          name={`pollOptions.${index}.text`}
          label={t('timeline.composer.option', { position: index + 1 })}
          returnKeyType={index + 1 < fields.length ? 'next' : 'done'}
          submitBehavior={index + 1 < fields.length ? 'submit' : 'blurAndSubmit'}
          onSubmitEditing={() => setFocus(`pollOptions.${index + 1}.text`)}
          trailing={
            fields.length > minItems && (
              <View className="-me-3">
                <IconButton
                  icon="close"
                  variant="plain"
                  tone="muted"
                  label={t('timeline.composer.removeOption', { position: index + 1 })}
                  onPress={() => remove(index)}
                />
              </View>
            )
          }
        />
      ))}
      {fields.length < maxItems && (
        <Button
          variant="link"
          icon="add"
          label={t('timeline.composer.addOption')}
          onPress={() => append({ text: '' })}
          className="self-start"
        />
      )}
      <Field label={t('timeline.composer.closesAfter')}>
        <View className="flex-row flex-wrap gap-x-2">
          {DURATIONS_IN_HOURS.map((hours) => (
            <Chip
              key={hours}
              label={formatDuration(hours)}
              isSelected={hours === duration.value}
              onPress={() => duration.onChange(hours)}
            />
          ))}
        </View>
      </Field>
    </View>
  );
}
