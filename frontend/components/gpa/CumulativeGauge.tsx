import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Gpa } from '../../hooks/gpa/useGpa';
import { formatGpa } from '../../utils/gpa/formatGpa';
import { getMaxPoints } from '../../utils/gpa/scales';
import { Gauge } from '../ui/Gauge';

export function CumulativeGauge({ record, summary }: Gpa): ReactElement {
  const { t } = useTranslation();
  const { gpa } = summary.cumulative;
  return (
    <Gauge value={gpa} max={getMaxPoints(record.scale)} valueText={formatGpa(gpa)} caption={t('gpa.cumulative')} />
  );
}
