import { z } from 'zod';
import { i18n } from '../../locales/i18n';
import { createTextSchema } from '../../locales/validation';
import { limits } from '../../services/api/limits.gen';
import { gpaGradeValues } from '../../services/api/schema.gen';
import { getMaxPoints } from '../../utils/gpa/scales';
import type { GpaCourse, GpaFigure, GpaScale } from '../../utils/gpa/types';
import { parseDecimal } from '../../utils/parseDecimal';

const CREDIT_DECIMALS = 2;
const courseLimits = limits.GpaCourseChange;

export type CourseValues = { name: string; credits: string; grade: string; replacesId: string };
export type CourseFields = Pick<GpaCourse, keyof CourseValues>;
export type FigureValues = { gpa: string; credits: string };
export type FigureFields = Pick<GpaFigure, keyof FigureValues>;

function createDecimalSchema(decimals: number, range: { minimum: number; maximum: number }): z.ZodType<number, string> {
  return z.string().transform((input, context) => {
    const parsed = parseDecimal(input, decimals);
    if (!parsed.error && parsed.value >= range.minimum && parsed.value <= range.maximum) return parsed.value;
    const message = parsed.error ? i18n.t(`common.validation.${parsed.error}`) : i18n.t('gpa.outOfRange', range);
    context.issues.push({ code: 'custom', message, input });
    return z.NEVER;
  });
}

export const termSchema = z.object({ termName: createTextSchema(limits.GpaOperation.termName) });

export const courseSchema: z.ZodType<CourseFields, CourseValues> = z.object({
  name: createTextSchema(courseLimits.name),
  credits: createDecimalSchema(CREDIT_DECIMALS, courseLimits.credits),
  grade: z.string().pipe(z.enum(gpaGradeValues, { error: () => i18n.t('gpa.course.gradeRequired') })),
  replacesId: z.string(),
});

export function createFigureSchema(scale: GpaScale, gpaDecimals: number): z.ZodType<FigureFields, FigureValues> {
  return z.object({
    gpa: createDecimalSchema(gpaDecimals, { minimum: 0, maximum: getMaxPoints(scale) }),
    credits: createDecimalSchema(CREDIT_DECIMALS, {
      minimum: courseLimits.credits.minimum,
      maximum: limits.GpaFigure.credits.maximum,
    }),
  });
}
