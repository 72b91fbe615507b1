import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { type CourseForm, useCourseForm } from '../../hooks/gpa/useCourseForm';
import { deleteWithUndo } from '../../services/gpa/edits';
import { MAX_COMPACT_FONT_SCALE } from '../../theme/typography';
import { formatGpa } from '../../utils/gpa/formatGpa';
import type { TermSummary } from '../../utils/gpa/summarizeRecord';
import type { GpaCourse, GpaScale } from '../../utils/gpa/types';
import { joinDetails } from '../../utils/text';
import { Button } from '../ui/Button';
import { Header } from '../ui/Header';
import { IconButton } from '../ui/IconButton';
import { ScrollScreen } from '../ui/ScrollScreen';
import { Text } from '../ui/Text';
import { FormTextField } from '../ui/TextField';
import { CreditsField } from './CreditsField';
import { GradePicker } from './GradePicker';
import { getCourseLabel } from './labels';
import { RetakeField } from './RetakeField';

function NewCourseButtons({
  form,
  saveAndClose,
  saveAndContinue,
  hasCourses,
}: CourseForm & { hasCourses: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [name, grade] = useWatch({ control: form.control, name: ['name', 'grade'] });
  const isFinished = hasCourses && name.trim() === '' && grade === '';
  return (
    <View className="flex-row gap-3">
      <Button
        variant="secondary"
        label={t('gpa.course.addAnother')}
        onPress={saveAndContinue}
        className="shrink grow"
      />
      <Button
        label={t(isFinished ? 'common.done' : 'common.save')}
        onPress={isFinished ? navigation.goBack : saveAndClose}
        className="min-w-[40%] grow"
      />
    </View>
  );
}

type CourseEditorProps = Pick<TermSummary, 'term' | 'result'> & { course?: GpaCourse; scale: GpaScale };

export function CourseEditor({ term, result, course, scale }: CourseEditorProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const courseForm = useCourseForm(term, course);
  const { control } = courseForm.form;
  const courseCount = term.courses.length;

  function deleteCourse(deleted: GpaCourse): void {
    const reference = { termId: term.id, courseId: deleted.id };
    navigation.goBack();
    deleteWithUndo(
      { type: 'delete_course', ...reference },
      { type: 'restore_course', ...reference },
      getCourseLabel(deleted, term),
    );
  }

  const deleteButton = course && (
    <IconButton
      icon="trash-outline"
      tone="danger"
      label={t('gpa.course.delete')}
      onPress={() => deleteCourse(course)}
    />
  );
  const header = (
    <Header isForm actions={deleteButton}>
      <Text variant="heading" role="heading" align="center" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {t(course ? 'gpa.course.edit' : 'gpa.course.add')}
      </Text>
      <Text
        variant="caption"
        tone="muted"
        align="center"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        aria-live="polite"
      >
        {joinDetails(
          term.name,
          courseCount > 0 && t('gpa.courseCount', { count: courseCount }),
          result.gpa !== null && formatGpa(result.gpa),
        )}
      </Text>
    </Header>
  );
  const footer = course ? (
    <Button label={t('common.save')} onPress={courseForm.saveAndClose} />
  ) : (
    <NewCourseButtons {...courseForm} hasCourses={courseCount > 0} />
  );

  return (
    <ScrollScreen header={header} footer={footer}>
      <FormTextField
        control={control}
        name="name"
        label={t('common.optionalLabel', { label: t('gpa.course.name') })}
        placeholder={t('gpa.course.namePlaceholder')}
        autoFocus={!course}
        autoCapitalize="words"
        returnKeyType="done"
      />
      <Controller
        control={control}
        name="credits"
        render={({ field, fieldState }) => (
          <CreditsField value={field.value} onChange={field.onChange} error={fieldState.error?.message} />
        )}
      />
      <Controller
        control={control}
        name="grade"
        render={({ field, fieldState }) => (
          <GradePicker scale={scale} value={field.value} onChange={field.onChange} error={fieldState.error?.message} />
        )}
      />
      <Controller
        control={control}
        name="replacesId"
        render={({ field }) => <RetakeField termId={term.id} value={field.value} onChange={field.onChange} />}
      />
    </ScrollScreen>
  );
}
