import { calculateGpa, calculateRequiredAverage, type WeightedGrade } from './calculateGpa';
import { getMaxPoints, getMinPoints } from './scales';
import type { GpaFigure, GpaScale } from './types';

export type TargetPlan =
  { status: 'secured' } | { status: 'reachable'; requiredAverage: number } | { status: 'unreachable'; bestGpa: number };

/** Reachability is judged on the rounded GPA, which is the one that a transcript shows. */
export function planTarget(
  grades: WeightedGrade[],
  target: Pick<GpaFigure, 'gpa' | 'credits'>,
  scale: GpaScale,
): TargetPlan {
  const { gpa, credits } = target;
  const projectGpa = (points: number): number => calculateGpa([...grades, { points, credits }]) ?? 0;

  const bestGpa = projectGpa(getMaxPoints(scale));
  if (bestGpa < gpa) return { status: 'unreachable', bestGpa };
  if (projectGpa(getMinPoints(scale)) >= gpa) return { status: 'secured' };
  const requiredAverage = calculateRequiredAverage(grades, { points: gpa, credits });
  return { status: 'reachable', requiredAverage: Math.min(requiredAverage, getMaxPoints(scale)) };
}
