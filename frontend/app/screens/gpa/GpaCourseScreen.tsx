import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CourseEditor } from '../../../components/gpa/CourseEditor';
import { GpaSkeleton } from '../../../components/gpa/GpaSkeleton';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Header } from '../../../components/ui/Header';
import { ScrollScreen } from '../../../components/ui/ScrollScreen';
import { useGpa, useIsGpaLoading } from '../../../hooks/gpa/useGpa';

/** Edits the course `courseId`, or adds courses to the term. */
export function GpaCourseScreen({ route }: StaticScreenProps<{ termId: string; courseId?: string }>): ReactElement {
  const { termId, courseId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { record, summary } = useGpa();
  const isLoading = useIsGpaLoading();
  const termSummary = summary.terms.find(({ term }) => term.id === termId);
  const course = termSummary?.term.courses.find(({ id }) => id === courseId);

  if (termSummary && (course || !courseId)) {
    return <CourseEditor key={courseId ?? termId} {...termSummary} course={course} scale={record.scale} />;
  }
  const action = { label: t('common.goBack'), onPress: navigation.goBack };
  return (
    <ScrollScreen header={<Header isForm />}>
      {isLoading ? (
        <GpaSkeleton />
      ) : (
        <EmptyState icon="trash" title={t('common.removedTitle')} message={t('gpa.course.removed')} action={action} />
      )}
    </ScrollScreen>
  );
}
