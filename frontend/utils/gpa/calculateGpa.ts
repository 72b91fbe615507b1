/** Grade points (at most 3 decimals) earned over a number of credits (at most 2 decimals). */
export type WeightedGrade = { points: number; credits: number };

/** Credits in hundredths, and the sum of those times points in thousandths. Both are exact integers. */
type ScaledTotals = { credits: number; qualityPoints: number };

const CREDIT_UNIT = 100;
const POINT_UNIT = 1000;
const RESULT_UNIT = 100;
const POINTS_PER_RESULT_UNIT = POINT_UNIT / RESULT_UNIT;

function sumGrades(grades: WeightedGrade[]): ScaledTotals {
  const totals = { credits: 0, qualityPoints: 0 };
  for (const grade of grades) {
    const credits = Math.round(grade.credits * CREDIT_UNIT);
    totals.credits += credits;
    totals.qualityPoints += credits * Math.round(grade.points * POINT_UNIT);
  }
  return totals;
}

/** Integer division of a non-negative dividend. */
function divideRoundingDown(dividend: number, divisor: number): number {
  return (dividend - (dividend % divisor)) / divisor;
}

export function sumCredits(grades: WeightedGrade[]): number {
  return sumGrades(grades).credits / CREDIT_UNIT;
}

/** Returns Σ(points × credits) / Σ credits, rounded half up to 2 decimals, or null without credits. */
export function calculateGpa(grades: WeightedGrade[]): number | null {
  const { credits, qualityPoints } = sumGrades(grades);
  if (credits === 0) return null;
  const divisor = credits * POINTS_PER_RESULT_UNIT;
  return divideRoundingDown(2 * qualityPoints + divisor, 2 * divisor) / RESULT_UNIT;
}

/** Returns the average over `target.credits` more credits that brings `grades` to `target.points`, rounded up. */
export function calculateRequiredAverage(grades: WeightedGrade[], target: WeightedGrade): number {
  const final = sumGrades([{ points: target.points, credits: sumCredits([...grades, target]) }]);
  const missingPoints = Math.max(0, final.qualityPoints - sumGrades(grades).qualityPoints);
  const divisor = sumGrades([target]).credits * POINTS_PER_RESULT_UNIT;
  return divideRoundingDown(missingPoints + divisor - 1, divisor) / RESULT_UNIT;
}
