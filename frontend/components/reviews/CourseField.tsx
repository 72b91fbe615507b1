import { type ReactElement, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ReviewValues } from '../../hooks/reviews/useReviewForm';
import type { Schemas } from '../../services/api/types';
import { openSuggestEntry } from '../../services/catalog/suggest';
import { formatEntryName } from '../../services/ratings/labels';
import { joinDetails } from '../../utils/text';
import { EntryPickerSheet } from '../ratings/EntryPickerSheet';
import { Field } from '../ui/Field';
import { Icon } from '../ui/Icon';
import { SettingsRow } from '../ui/SettingsRow';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

type CourseFieldProps = { control: Control<ReviewValues>; professor: Schemas['Professor'] };

/** Picks the course that the student took with the professor, or suggests a missing one. */
export function CourseField({ control, professor }: CourseFieldProps): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'course' });
  const [isPicking, setIsPicking] = useState(false);
  const label = t('reviews.form.course');

  function chooseCourse({ id, code = '' }: { id: string; code?: string }): void {
    setIsPicking(false);
    field.onChange({ id, code });
  }

  function suggestCourse(name: string): void {
    setIsPicking(false);
    openSuggestEntry({ type: 'course', name, university: professor.university, onChosen: chooseCourse });
  }

  return (
    <Field label={label} error={fieldState.error?.message} className="flex-1">
      <Touchable
        aria-label={joinDetails(label, field.value?.code)}
        onPress={() => setIsPicking(true)}
        className={`min-h-12 flex-row items-center gap-2 rounded-input border bg-surface px-3.5 ${fieldState.error ? 'border-danger' : 'border-surface'}`}
      >
        <Text tone={field.value ? 'foreground' : 'muted'} numberOfLines={1} className="flex-1">
          {field.value?.code ?? t('common.choose')}
        </Text>
        <Icon name="chevron-down" size={16} tone="muted" />
      </Touchable>
      {isPicking && (
        <EntryPickerSheet
          title={t('reviews.form.chooseCourse')}
          type="course"
          universityId={professor.universityId}
          suggestions={professor.courses}
          renderChoice={(course) => (
            <SettingsRow
              label={formatEntryName(course)}
              trailing={course.id === field.value?.id && <Icon name="checkmark" tone="link" />}
              onPress={() => chooseCourse(course)}
            />
          )}
          onAdd={suggestCourse}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Field>
  );
}
