import { z } from 'zod';
import { i18n } from '../../locales/i18n';
import { createTextSchema } from '../../locales/validation';
import { limits } from '../../services/api/limits.gen';
import { postTypeValues } from '../../services/api/schema.gen';
import type { Schemas } from '../../services/api/types';
import { parseLink } from '../../utils/timeline/link';

export type PostFormValues = {
  type: Schemas['PostType'];
  text: string;
  link: string;
  imageUrls: string[];
  pollOptions: { text: string }[];
  pollDurationHours: number;
};

export const postLimits = limits.PostRequest;

export const emptyPostForm: PostFormValues = {
  type: 'update',
  text: '',
  link: '',
  imageUrls: [],
  pollOptions: [{ text: '' }, { text: '' }],
  pollDurationHours: 24,
};

const optionTextSchema = createTextSchema({ maxLength: postLimits.pollOptions.items.maxLength });

/** Returns the error of each option by index. Empty rows are ignored once enough others are filled. */
function listOptionErrors(texts: string[]): (string | undefined)[] {
  const hasEnoughOptions = texts.filter(Boolean).length >= postLimits.pollOptions.minItems;
  const foldedTexts = texts.map((text) => text.toLowerCase());
  return foldedTexts.map((foldedText, index) => {
    if (!foldedText) {
      return hasEnoughOptions || texts.indexOf('') < index ? undefined : i18n.t('timeline.composer.tooFewOptions');
    }
    if (foldedTexts.indexOf(foldedText) < index) return i18n.t('timeline.errors.duplicate_poll_option');
    return optionTextSchema.safeParse(texts[index]).error?.issues[0]?.message;
  });
}

function buildRequest({ pollOptions, pollDurationHours, link, ...fields }: PostFormValues): Schemas['PostRequest'] {
  const request = { ...fields, link: parseLink(link) };
  if (fields.type !== 'poll') return request;
  return { ...request, pollDurationHours, pollOptions: pollOptions.map(({ text }) => text).filter(Boolean) };
}

export const postFormSchema: z.ZodType<Schemas['PostRequest'], PostFormValues> = z
  .object({
    type: z.enum(postTypeValues),
    text: createTextSchema(postLimits.text),
    link: createTextSchema(postLimits.link).refine((link) => link === '' || parseLink(link) !== undefined, {
      error: () => i18n.t('timeline.errors.invalid_link'),
    }),
    imageUrls: z.array(z.string()),
    pollOptions: z.array(z.object({ text: z.string().trim() })),
    pollDurationHours: z.number(),
  })
  .superRefine(({ type, pollOptions }, context) => {
    if (type !== 'poll') return;
    listOptionErrors(pollOptions.map(({ text }) => text)).forEach((message, index) => {
      if (message) context.addIssue({ code: 'custom', message, path: ['pollOptions', index, 'text'] });
    });
  })
  .transform(buildRequest);
