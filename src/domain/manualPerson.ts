import { MAX_DISPLAY_NAME_LENGTH, type Person } from './person';
import { countCodePoints, normalizeSingleLine } from './text';

export type DisplayNameError = 'empty' | 'tooLong';

type DisplayNameResult =
  { isValid: true; displayName: string } | { isValid: false; error: DisplayNameError };

/** Unlike a contact's name, a typed name over the limit is refused and not truncated. */
export function parseDisplayName(text: string): DisplayNameResult {
  const displayName = normalizeSingleLine(text);
  if (displayName === '') {
    return { isValid: false, error: 'empty' };
  }
  if (countCodePoints(displayName) > MAX_DISPLAY_NAME_LENGTH) {
    return { isValid: false, error: 'tooLong' };
  }
  return { isValid: true, displayName };
}

/** Capitalizes each word of a search, whose keyboard does not. Text with a capital is unchanged. */
export function capitalizeName(text: string): string {
  return text === text.toLowerCase()
    ? text.replace(/(^|\s)\S/gu, (start) => start.toUpperCase())
    : text;
}

export function createManualPerson(id: string, displayName: string, now: Date): Person {
  return { id, displayName, contactId: null, phoneSuffix: null, createdAt: now.toISOString() };
}

export function isManualPerson(person: Person): boolean {
  return person.contactId === null;
}
