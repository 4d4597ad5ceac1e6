import { z } from 'zod';

import { currencyCodeSchema, MAX_ITEM_COUNT } from '@/domain/item';

const countSchema = z.coerce.number<number>().int().min(0).max(MAX_ITEM_COUNT);
const answerSchema = z.enum(['granted', 'denied']).default('granted');

function isLanguageTag(text: string): boolean {
  try {
    return Intl.getCanonicalLocales(text).length > 0;
  } catch {
    return false;
  }
}

const previewParametersSchema = z.object({
  data: z
    .union([z.enum(['sample', 'extreme', 'empty']), countSchema], {
      error: `Expected "sample", "extreme", "empty" or an item count up to ${MAX_ITEM_COUNT}`,
    })
    .optional(),
  seed: z.coerce.number<number>().int().default(1),
  /** The time at which the clock starts. It then runs on, across reloads too. */
  now: z.iso.datetime({ local: true, offset: true }).optional(),
  /** Applies when `data` is an item count. */
  peopleCount: countSchema.min(1).optional(),
  contactCount: countSchema.optional(),
  /** The system text size, where 2 is 200%. */
  fontScale: z.coerce.number<number>().positive().default(1),
  locale: z.string().refine(isLanguageTag, 'Expected a BCP 47 tag such as de-DE').default('en-US'),
  currency: z.string().toUpperCase().pipe(currencyCodeSchema).default('USD'),
  contacts: z.enum(['granted', 'denied', 'limited']).default('granted'),
  notifications: answerSchema,
  camera: answerSchema,
  photos: answerSchema,
});

export type PreviewParameters = z.output<typeof previewParametersSchema>;
export type PreviewParametersInput = z.input<typeof previewParametersSchema>;

export function parsePreviewParameters(queryString: string): PreviewParameters {
  const values = Object.fromEntries(new URLSearchParams(queryString));
  const result = previewParametersSchema.safeParse(values);
  if (!result.success) {
    throw new Error(`Invalid query string "${queryString}"\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}
