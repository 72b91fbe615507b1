import { z } from 'zod';
import { i18n } from '../../locales/i18n';
import { createTextSchema } from '../../locales/validation';
import { limits } from '../../services/api/limits.gen';
import { entryTypeValues } from '../../services/api/schema.gen';

const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;

const citySchema = z.object({
  /** Empty for a university's current city, which need not be in the city list. */
  id: z.string(),
  name: z.string(),
  countryCode: z.string(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
});

/** The fields of Suggest Entry and Suggest Correction. Each entry type uses some of them. */
export const entrySchema = z
  .object({
    type: z.enum(entryTypeValues),
    university: z.object({ id: z.string(), name: z.string(), nameAr: z.string().optional() }).nullable(),
    name: createTextSchema(limits.Suggestion.name).regex(LETTER_OR_DIGIT, {
      error: () => i18n.t('catalog.validation.name'),
    }),
    nameAr: createTextSchema(limits.Suggestion.nameAr),
    department: createTextSchema(limits.Suggestion.department),
    code: createTextSchema(limits.Suggestion.code),
    city: citySchema.nullable(),
    note: createTextSchema(limits.CorrectionRequest.note),
  })
  .superRefine(({ type, university, code, city }, context) => {
    const isMissing = {
      university: type !== 'university' && !university,
      code: type === 'course' && !LETTER_OR_DIGIT.test(code),
      city: type === 'university' && !city,
    };
    for (const field of ['university', 'code', 'city'] as const) {
      if (isMissing[field])
        context.addIssue({ code: 'custom', path: [field], message: i18n.t(`catalog.validation.${field}`) });
    }
  });

export type EntryValues = z.infer<typeof entrySchema>;

export const EMPTY_ENTRY: Omit<EntryValues, 'type'> = {
  university: null,
  name: '',
  nameAr: '',
  department: '',
  code: '',
  city: null,
  note: '',
};
