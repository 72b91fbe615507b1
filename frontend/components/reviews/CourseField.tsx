import { type ReactElement, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { ReviewValues } from '../../hooks/reviews/useReviewForm';
import type { Schemas } from '../../services/api/types';
import { openSuggestEntry } from '../../services/catalog/suggest';
import { formatEntryName, type NamedEntry } from '../../services/ratings/labels';
import { EntryPickerSheet } from '../ratings/EntryPickerSheet';
import { Icon } from '../ui/Icon';
import { PickerField } from '../ui/PickerField';
import { SettingsRow } from '../ui/SettingsRow';

type CourseFieldProps = { control: Control<ReviewValues>; professor: Schemas['Professor'] };

/** Picks the course that the student took with the professor, or suggests a missing one. */
export function CourseField({ control, professor }: CourseFieldProps): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'course' });
  const [isPicking, setIsPicking] = useState(false);

  function chooseCourse(course: { id: string } & NamedEntry): void {
    Keyboard.dismiss();
    setIsPicking(false);
    field.onChange({ id: course.id, label: formatEntryName(course) });
  }

  function suggestCourse(name: string): void {
    setIsPicking(false);
    openSuggestEntry({ type: 'course', name, university: professor.university, onChosen: chooseCourse });
  }

  return (
    <>
      <PickerField
        label={t('reviews.form.course')}
        icon="book-outline"
        value={field.value?.label}
        placeholder={t('common.choose')}
        error={fieldState.error?.message}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <EntryPickerSheet
          title={t('reviews.form.chooseCourse')}
          type="course"
          universityId={professor.universityId}
          likelyChoices={professor.courses}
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
    </>
  );
}
