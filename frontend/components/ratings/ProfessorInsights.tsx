import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import type { Schemas } from '../../services/api/types';
import { formatEntryName, formatTerm } from '../../services/ratings/labels';
import { openEntry } from '../../services/search/openEntry';
import { showMenu } from '../../stores/overlays';
import { formatPercent, formatScore, MAX_SCORE, sumCounts } from '../../utils/ratings/figures';
import { joinDetails } from '../../utils/text';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ProgressBar } from '../ui/ProgressBar';
import { SectionHeader } from '../ui/SectionHeader';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { TrendChart } from '../ui/TrendChart';
import { ColumnChart } from './ColumnChart';

const SHOWN_COURSE_COUNT = 3;
const SHOWN_TERM_COUNT = 8;
const MAX_SCROLLING_WIDTH = 600;
const CARD_CLASS = 'w-[276px] grow';

/** The cards that break a professor's reviews down by course, grade and term. */
export function ProfessorInsights({ professor }: { professor: Schemas['Professor'] }): ReactElement | null {
  const { t } = useTranslation();
  const { courses, grades, terms } = professor;
  const hasTrend = terms.length > 1;
  if (courses.length === 0 && grades.length === 0 && !hasTrend) return null;

  const gradeColumns = grades.map(({ letter, count }) => {
    const fraction = count / sumCounts(grades);
    return { label: letter, valueText: formatPercent(100 * fraction), fraction };
  });
  const termPoints = terms
    .slice(-SHOWN_TERM_COUNT)
    .map(({ term, avgQuality }) => ({ label: formatTerm(term), value: avgQuality }));
  const trendDescription = termPoints.map(({ label, value }) => `${label}: ${formatScore(value)}`).join(', ');
  return (
    <CardRow>
      {courses.length > 0 && <CoursesCard courses={courses} />}
      {grades.length > 0 && (
        <Card className={CARD_CLASS}>
          <SectionHeader title={t('ratings.grades.title')} subtitle={t('ratings.grades.subtitle')} />
          <ColumnChart columns={gradeColumns} />
        </Card>
      )}
      {hasTrend && (
        <Card className={CARD_CLASS}>
          <SectionHeader title={t('ratings.terms.title')} subtitle={t('ratings.terms.subtitle')} />
          <TrendChart points={termPoints} domain={[1, MAX_SCORE]} description={trendDescription} height={132} />
        </Card>
      )}
    </CardRow>
  );
}

/** The cards scroll sideways on a phone. On a wider screen they wrap, since the column ends before the screen does. */
function CardRow({ children }: PropsWithChildren): ReactElement {
  const { width } = useWindowDimensions();
  if (width > MAX_SCROLLING_WIDTH) return <View className="flex-row flex-wrap gap-3">{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      className="-mx-5"
      contentContainerClassName="grow gap-3 px-5"
    >
      {children}
    </ScrollView>
  );
}

function CoursesCard({ courses }: { courses: Schemas['ProfessorCourse'][] }): ReactElement {
  const { t } = useTranslation();

  function showAllCourses(): void {
    const actions = courses.map((course) => ({
      label: joinDetails(formatEntryName(course), formatScore(course.avgQuality)),
      onPress: () => openEntry({ type: 'course', id: course.id }),
    }));
    showMenu({ title: t('ratings.byCourse.title'), actions });
  }

  return (
    <Card className={CARD_CLASS}>
      <SectionHeader
        title={t('ratings.byCourse.title')}
        subtitle={t('ratings.byCourse.subtitle')}
        action={
          courses.length > SHOWN_COURSE_COUNT && (
            <Button variant="link" label={t('common.seeAll')} onPress={showAllCourses} />
          )
        }
      />
      <View>
        {courses.slice(0, SHOWN_COURSE_COUNT).map(({ id, code, avgQuality, reviewCount }) => (
          <Touchable
            key={id}
            onPress={() => openEntry({ type: 'course', id })}
            className="min-h-11 justify-center gap-1 py-1"
          >
            <View className="flex-row items-center gap-2">
              <View className="flex-1 flex-row flex-wrap gap-x-2">
                <Text variant="caption" weight="semibold" tone="link" className="shrink">
                  {code}
                </Text>
                <Text variant="caption" tone="muted">
                  {t('ratings.reviewCount', { count: reviewCount })}
                </Text>
              </View>
              <Text variant="caption" weight="semibold">
                {formatScore(avgQuality)}
              </Text>
            </View>
            <ProgressBar fraction={avgQuality / MAX_SCORE} />
          </Touchable>
        ))}
      </View>
    </Card>
  );
}
