import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CourseBooks } from '../../../components/market/CourseBooks';
import { CourseProfessors } from '../../../components/ratings/CourseProfessors';
import { EntryLayout } from '../../../components/ratings/EntryLayout';
import { EntryTitle } from '../../../components/ratings/EntryTitle';
import { RatingCard } from '../../../components/ratings/RatingCard';
import { Button } from '../../../components/ui/Button';
import { useListings } from '../../../hooks/market/useListings';
import { formatCount } from '../../../locales/format';
import type { Schemas } from '../../../services/api/types';
import { openComparison } from '../../../services/ratings/navigation';
import { MAX_COMPARED_COUNT } from '../../../utils/ratings/compare';
import { formatScore } from '../../../utils/ratings/figures';

type CourseProps = { course: Schemas['Course'] };

export function CourseScreen({ route: { params } }: StaticScreenProps<{ id: string }>): ReactElement {
  // CourseBooks reads this query, but mounts only after the course has loaded.
  const books = useListings({ courseId: params.id });
  return (
    <EntryLayout
      key={params.id}
      type="course"
      id={params.id}
      onRefresh={books.refetch}
      renderSummary={(course) => <CourseSummary course={course} />}
      renderSecondaryAction={(course) => course.professors.length > 1 && <CompareButton course={course} />}
    />
  );
}

function CompareButton({ course }: CourseProps): ReactElement {
  const { t } = useTranslation();
  const topProfessorIds = course.professors.slice(0, MAX_COMPARED_COUNT).map(({ id }) => id);
  return (
    <Button
      variant="secondary"
      label={t('ratings.compare.title')}
      onPress={() => openComparison(topProfessorIds, course.id)}
    />
  );
}

function CourseSummary({ course }: CourseProps): ReactElement {
  const { t } = useTranslation();
  const figures = [
    { value: formatScore(course.avgDifficulty), caption: t('reviews.scores.difficulty') },
    { value: formatScore(course.avgWorkload), caption: t('reviews.scores.workload') },
    { value: formatCount(course.reviewCount), caption: t('ratings.reviewsCaption') },
  ];
  return (
    <>
      <EntryTitle title={course.title} detail={course.code} university={course.university} status={course.status} />
      <RatingCard
        score={course.avgRating}
        caption={t('reviews.scores.rating')}
        universityAverage={course.universityAverage}
        figures={figures}
        starCounts={course.starCounts}
      />
      <CourseProfessors professors={course.professors} />
      <CourseBooks courseId={course.id} />
    </>
  );
}
