import { z } from 'zod';

export const MAX_DISPLAY_NAME_LENGTH = 60;

export const personSchema = z.object({
  id: z.string(),
  displayName: z.string(),
  /** Null for a manual person. */
  contactId: z.string().nullable(),
  /** The last four digits of the phone number, kept only for contacts with identical names. */
  phoneSuffix: z.string().nullable(),
  createdAt: z.iso.datetime(),
});

export type Person = z.infer<typeof personSchema>;
