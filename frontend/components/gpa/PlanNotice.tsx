import type { ReactElement } from 'react';
import { useGpa } from '../../hooks/gpa/useGpa';
import type { FigureFields } from '../../hooks/gpa/formSchemas';
import { planTarget } from '../../utils/gpa/planTarget';
import { Notice } from '../ui/Notice';
import { describePlan } from './labels';

const STATUS_ICONS = {
  secured: { icon: 'checkmark-circle', tone: 'success' },
  reachable: { icon: 'flag', tone: 'success' },
  unreachable: { icon: 'alert-circle', tone: 'warning' },
} as const;

/** Says what the coming credits must average to reach `target`. */
export function PlanNotice({ target }: { target: FigureFields }): ReactElement | null {
  const { record, summary } = useGpa();
  if (summary.cumulative.unknownReason) return null;
  const plan = planTarget(summary.cumulative.grades, target, record.scale);
  return <Notice {...STATUS_ICONS[plan.status]} message={describePlan(plan, target)} />;
}
