import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ReviewValues } from '../../hooks/reviews/useReviewForm';
import { limits } from '../../services/api/limits.gen';
import { reviewTagValues } from '../../services/api/schema.gen';
import type { Schemas } from '../../services/api/types';
import { formatTerm } from '../../services/ratings/labels';
import { showToast } from '../../stores/overlays';
import { GRADES } from '../../utils/reviews/scores';
import { listRecentTerms } from '../../utils/reviews/terms';
import { Chip } from '../ui/Chip';
import { Field } from '../ui/Field';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Select } from '../ui/Select';
import { Text } from '../ui/Text';

type FieldProps = { control: Control<ReviewValues> };

const TAG_LIMIT = limits.ReviewCreation.tags.maxItems;
const NO_GRADE = 'none';

export function TermField({ control }: FieldProps): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'term' });
  // An old review can name a term that is no longer offered.
  const terms = new Set([...listRecentTerms(new Date()), ...(field.value ? [field.value] : [])]);
  return (
    <Select
      label={t('reviews.form.term')}
      options={[...terms].map((value) => ({ value, label: formatTerm(value) }))}
      value={field.value ?? undefined}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}

export function TakeAgainField({ control }: FieldProps): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'wouldTakeAgain' });
  const label = t('reviews.form.takeAgain');
  const options = [
    { value: true, label: t('common.yes') },
    { value: false, label: t('common.no') },
  ];
  return (
    <Field error={fieldState.error?.message}>
      <View className="flex-row items-center gap-3">
        <Text variant="label" className="flex-1">
          {label}
        </Text>
        <View className="w-36">
          <SegmentedControl label={label} options={options} value={field.value} onChange={field.onChange} />
        </View>
      </View>
    </Field>
  );
}

export function TagsField({ control }: FieldProps): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'tags' });

  function toggleTag(tag: Schemas['ReviewTag']): void {
    if (field.value.includes(tag)) field.onChange(field.value.filter((other) => other !== tag));
    else if (field.value.length < TAG_LIMIT) field.onChange([...field.value, tag]);
    else showToast({ message: t('reviews.form.tagLimit', { limit: TAG_LIMIT }), tone: 'info' });
  }

  return (
    <Field label={t('reviews.form.tags', { limit: TAG_LIMIT })}>
      <View className="flex-row flex-wrap gap-x-2">
        {reviewTagValues.map((tag) => (
          <Chip
            key={tag}
            label={t(`reviews.tags.${tag}`)}
            isSelected={field.value.includes(tag)}
            onPress={() => toggleTag(tag)}
          />
        ))}
      </View>
    </Field>
  );
}

export function GradeField({ control }: FieldProps): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'grade' });
  return (
    <Select
      label={t('common.optionalLabel', { label: t('reviews.form.grade') })}
      hint={t('reviews.form.gradeHint')}
      options={[
        { value: NO_GRADE, label: t('reviews.form.noGrade') },
        ...GRADES.map((value) => ({ value, label: value })),
      ]}
      value={field.value ?? NO_GRADE}
      onChange={(grade) => field.onChange(grade === NO_GRADE ? null : grade)}
    />
  );
}
