import type { TargetPlan } from '../../utils/gpa/planTarget';
import { formatGpa } from '../../utils/gpa/formatGpa';
import { getMaxPoints, isLetterGrade } from '../../utils/gpa/scales';
import type { GpaCourse, GpaFigure, GpaGrade, GpaScale, GpaTerm } from '../../utils/gpa/types';
import { i18n } from '../../locales/i18n';

// A translation key cannot contain a point.
const SCALE_KEYS = {
  '4.0': 'letter4',
  '5.0': 'letter5',
  saudi_5: 'saudi5',
  saudi_4: 'saudi4',
  qatar_uae_4: 'qatarUae4',
} as const;

export function getScaleLabel(scale: GpaScale): string {
  return i18n.t(`gpa.scales.${SCALE_KEYS[scale]}`);
}

/** "4.0" or "5.0". */
export function formatScaleMaximum(scale: GpaScale): string {
  return getMaxPoints(scale).toFixed(1);
}

export function getGradeLabel(grade: GpaGrade): string {
  return isLetterGrade(grade) ? grade : i18n.t(`gpa.marks.${grade}`);
}

/** A course without a name is numbered within its term. */
export function getCourseLabel(course: GpaCourse, term: GpaTerm): string {
  return course.name || i18n.t('gpa.course.unnamed', { number: term.courses.indexOf(course) + 1 });
}

export function formatCredits(count: number): string {
  return i18n.t('gpa.creditCount', { count });
}

export function describePlan(plan: TargetPlan, target: Pick<GpaFigure, 'gpa' | 'credits'>): string {
  const values = { target: formatGpa(target.gpa), credits: String(target.credits) };
  switch (plan.status) {
    case 'secured':
      return i18n.t('gpa.plan.secured', values);
    case 'reachable':
      return i18n.t('gpa.plan.reachable', { ...values, average: formatGpa(plan.requiredAverage) });
    case 'unreachable':
      return i18n.t('gpa.plan.unreachable', { ...values, best: formatGpa(plan.bestGpa) });
  }
}
