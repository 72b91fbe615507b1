import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGpa } from '../../hooks/gpa/useGpa';
import { formatGpa } from '../../utils/gpa/formatGpa';
import { getCurrentTarget } from '../../utils/gpa/record';
import { Card } from '../ui/Card';
import { FigureRow } from '../ui/FigureRow';
import { Notice } from '../ui/Notice';
import { CumulativeChart } from './CumulativeChart';
import { CumulativeGauge } from './CumulativeGauge';
import { getScaleLabel } from './labels';

export function OverviewCard({ onEditTarget }: { onEditTarget: () => void }): ReactElement {
  const { t } = useTranslation();
  const gpa = useGpa();
  const { cumulative, latestTerm } = gpa.summary;
  const target = getCurrentTarget(gpa.record);
  return (
    <Card isAccent>
      <CumulativeGauge {...gpa} />
      <FigureRow
        figures={[
          { value: formatGpa(latestTerm?.result.gpa ?? null), caption: t('gpa.thisTerm') },
          { value: String(cumulative.credits), caption: t('gpa.credits') },
          {
            value: target ? formatGpa(target.gpa) : '+',
            caption: t('gpa.target.caption'),
            tone: target ? 'success' : 'link',
            onPress: onEditTarget,
          },
        ]}
      />
      {cumulative.unknownReason && (
        <Notice
          icon="alert-circle"
          tone="warning"
          message={t(`gpa.unknown.${cumulative.unknownReason}`, { scale: getScaleLabel(gpa.record.scale) })}
        />
      )}
      <CumulativeChart {...gpa} />
    </Card>
  );
}
