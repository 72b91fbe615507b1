import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Gpa } from '../../hooks/gpa/useGpa';
import { formatGpa } from '../../utils/gpa/formatGpa';
import { getMaxPoints } from '../../utils/gpa/scales';
import { abbreviateTermNames } from '../../utils/gpa/termNames';
import { TrendChart } from '../ui/TrendChart';

/** Keeps the dots off the edges, and gives a one-point range half-point ticks. */
const AXIS_PADDING = 0.15;

/** One point for each term that has graded credits. The axis runs from the lowest whole point to the scale's maximum. */
export function CumulativeChart({ record, summary }: Gpa): ReactElement {
  const { t } = useTranslation();
  const labels = abbreviateTermNames(summary.terms.map(({ term }) => term.name));
  const points = summary.terms.flatMap(({ term, result, cumulative }, index) =>
    result.credits > 0 && cumulative.gpa !== null
      ? { name: term.name, label: labels[index] ?? '', value: cumulative.gpa }
      : [],
  );
  const max = getMaxPoints(record.scale);
  const min = Math.floor(Math.min(max - 1, ...points.map(({ value }) => value)));
  const values = points.map(({ name, value }) => `${name} ${formatGpa(value)}`).join(', ');
  return (
    <TrendChart
      points={points}
      domain={[min - AXIS_PADDING, max + AXIS_PADDING]}
      description={t('gpa.chartDescription', { values })}
    />
  );
}
