import { z } from 'zod';
import { countCharacters } from '../utils/text';
import { i18n } from './i18n';

type LengthLimits = { minLength?: number; maxLength: number };

/** Returns a zod schema for trimmed text within limits that come from the API contract. */
export function createTextSchema({ minLength = 0, maxLength }: LengthLimits): z.ZodString {
  return z
    .string()
    .trim()
    .refine((text) => countCharacters(text) >= minLength, {
      error: () =>
        minLength > 1
          ? i18n.t('common.validation.tooShort', { count: minLength })
          : i18n.t('common.validation.required'),
    })
    .refine((text) => countCharacters(text) <= maxLength, {
      error: () => i18n.t('common.validation.tooLong', { count: maxLength }),
    });
}
