import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatCount } from '../../locales/format';
import type { Schemas } from '../../services/api/types';
import { formatEntryName } from '../../services/ratings/labels';
import { findLeadingValue, getTopGradePercent } from '../../utils/ratings/compare';
import { formatPercent, formatScore, MAX_SCORE } from '../../utils/ratings/figures';
import { joinDetails } from '../../utils/text';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';
import { COLUMN_FONT_SCALE } from './ComparisonHeader';

type Professor = Schemas['Professor'];
type Value = number | null | undefined;

type Metric = {
  title: string;
  getValue: (professor: Professor) => Value;
  format: (value: Value) => string;
  /** The value of a full bar. Without it there is no bar. */
  max?: number;
  marksLeader?: boolean;
};

const SHOWN_TAG_COUNT = 3;

/** The professors' figures side by side, over all their reviews or within one course. */
export function ComparisonTable({
  professors,
  courseId,
}: {
  professors: Professor[];
  courseId?: string;
}): ReactElement {
  const { t } = useTranslation();
  const getFigures = (professor: Professor): Professor | Schemas['ProfessorCourse'] | undefined =>
    courseId ? professor.courses.find(({ id }) => id === courseId) : professor;

  const metrics: Metric[] = [
    {
      title: t('reviews.scores.quality'),
      getValue: (professor) => getFigures(professor)?.avgQuality,
      format: formatScore,
      max: MAX_SCORE,
      marksLeader: true,
    },
    {
      title: t('ratings.takeAgain'),
      getValue: (professor) => getFigures(professor)?.takeAgainPct,
      format: formatPercent,
      max: 100,
      marksLeader: true,
    },
    {
      title: t('reviews.scores.difficulty'),
      getValue: (professor) => getFigures(professor)?.avgDifficulty,
      format: formatScore,
      max: MAX_SCORE,
    },
    {
      title: t('ratings.reviewsCaption'),
      getValue: (professor) => getFigures(professor)?.reviewCount,
      format: (count) => formatCount(count ?? 0),
    },
  ];
  const gradeMetric: Metric = {
    title: t('ratings.compare.topGrades'),
    getValue: ({ grades }) => getTopGradePercent(grades),
    format: formatPercent,
    max: 100,
  };

  return (
    <>
      <Card isAccent className="!px-2">
        {metrics.map((metric) => (
          <MetricRow key={metric.title} metric={metric} professors={professors} />
        ))}
      </Card>
      {/* Grades and tags are counted over all courses only. */}
      {!courseId && (
        <Card className="!px-2">
          <MetricRow metric={gradeMetric} professors={professors} />
          <Row title={t('ratings.compare.tags')}>
            {professors.map(({ id, tags }) => (
              <View key={id} className="flex-1 items-center gap-1.5 pt-1">
                {tags.length === 0 && <Text variant="figure">{formatScore(null)}</Text>}
                {tags.slice(0, SHOWN_TAG_COUNT).map(({ tag }) => (
                  <View key={tag} className="max-w-full rounded-input bg-surface px-2 py-1">
                    <Text variant="small" align="center" maxFontSizeMultiplier={COLUMN_FONT_SCALE}>
                      {t(`reviews.tags.${tag}`)}
                    </Text>
                  </View>
                ))}
              </View>
            ))}
          </Row>
        </Card>
      )}
    </>
  );
}

function Row({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <View className="pb-1">
      <Text variant="caption" tone="muted" align="center">
        {title}
      </Text>
      <View className="flex-row gap-2">{children}</View>
    </View>
  );
}

function MetricRow({ metric, professors }: { metric: Metric; professors: Professor[] }): ReactElement {
  const { t } = useTranslation();
  const leadingValue = metric.marksLeader ? findLeadingValue(professors.map(metric.getValue)) : undefined;
  return (
    <Row title={metric.title}>
      {professors.map((professor) => {
        const value = metric.getValue(professor);
        const isLeader = leadingValue !== undefined && value === leadingValue;
        const label = joinDetails(
          formatEntryName(professor),
          `${metric.title} ${metric.format(value)}`,
          isLeader && t('ratings.compare.best'),
        );
        return (
          <View key={professor.id} accessible role="group" aria-label={label} className="flex-1 items-center gap-1">
            <View className="flex-row items-center gap-1">
              {isLeader && <Icon name="trophy" size={15} tone="success" />}
              <Text variant="figure" tone={isLeader ? 'success' : 'foreground'} maxFontSizeMultiplier={1.2}>
                {metric.format(value)}
              </Text>
            </View>
            {metric.max ? (
              <ProgressBar
                fraction={(value ?? 0) / metric.max}
                tone={isLeader ? 'success' : 'accent'}
                className="h-1.5 w-4/5 max-w-32 rounded-full"
              />
            ) : null}
          </View>
        );
      })}
    </Row>
  );
}
