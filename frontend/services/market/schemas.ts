import { z } from 'zod';
import { formatCount } from '../../locales/format';
import { i18n } from '../../locales/i18n';
import { createTextSchema } from '../../locales/validation';
import { parseIsbn } from '../../utils/market/isbn';
import { parseDecimal } from '../../utils/parseDecimal';
import { limits } from '../api/limits.gen';
import { listingConditionValues } from '../api/schema.gen';
import type { Schemas } from '../api/types';

type Condition = Schemas['ListingCondition'];

export type ListingValues = {
  title: string;
  author: string;
  isbn: string;
  courseCode: string;
  condition: Condition;
  price: string;
  currency: string;
  photoUrls: string[];
  description: string;
};

export type PriceRangeValues = { minPrice: string; maxPrice: string; currency: string };
export type PriceRange = { minPrice?: number; maxPrice?: number; currency?: string };

const MAX_DECIMALS = 3;

function getPriceError(text: string, decimalCount: number): string | undefined {
  const parsed = parseDecimal(text, decimalCount);
  if (parsed.error) return i18n.t(`common.validation.${parsed.error}`);
  const { maximum } = limits.Price;
  return parsed.value > maximum ? i18n.t('market.form.priceTooHigh', { maximum: formatCount(maximum) }) : undefined;
}

/** Returns undefined for text that is empty or invalid. */
function readPrice(text: string): number | undefined {
  const parsed = parseDecimal(text, MAX_DECIMALS);
  return parsed.error ? undefined : parsed.value;
}

const isbnSchema = z.string().superRefine((text, context) => {
  const error = text === '' ? undefined : parseIsbn(text).error;
  if (error) context.addIssue({ code: 'custom', message: i18n.t(`market.form.isbnErrors.${error}`) });
});

export function createListingSchema(
  currencies: Schemas['Currency'][],
): z.ZodType<Schemas['ListingInput'], ListingValues> {
  const { title, author, courseCode, description } = limits.ListingInput;
  return z
    .object({
      title: createTextSchema(title),
      author: createTextSchema(author),
      isbn: isbnSchema,
      courseCode: createTextSchema(courseCode),
      condition: z.enum(listingConditionValues),
      price: z.string(),
      currency: z.string(),
      photoUrls: z.array(z.string()),
      description: createTextSchema(description),
    })
    .superRefine(({ price, currency }, context) => {
      const decimalCount = currencies.find(({ code }) => code === currency)?.decimalCount ?? MAX_DECIMALS;
      const message = getPriceError(price, decimalCount);
      if (message) context.addIssue({ code: 'custom', path: ['price'], message });
    })
    .transform((values) => ({ ...values, price: readPrice(values.price) ?? z.NEVER }));
}

const boundSchema = z
  .string()
  .trim()
  .superRefine((text, context) => {
    const message = text === '' ? undefined : getPriceError(text, MAX_DECIMALS);
    if (message) context.addIssue(message);
  })
  .transform(readPrice);

/** The currency filters only together with a bound. */
export const priceRangeSchema: z.ZodType<PriceRange, PriceRangeValues> = z
  .object({ minPrice: boundSchema, maxPrice: boundSchema, currency: z.string() })
  .refine(({ minPrice = 0, maxPrice = Infinity }) => minPrice <= maxPrice, {
    path: ['maxPrice'],
    error: () => i18n.t('market.filters.invertedRange'),
  })
  .transform((range) => (range.minPrice === undefined && range.maxPrice === undefined ? {} : range));
