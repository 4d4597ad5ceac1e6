import { isManualPerson, type DisplayNameError } from '@/domain/manualPerson';
import { MAX_DISPLAY_NAME_LENGTH, type Person } from '@/domain/person';
import { i18n } from '@/shared/i18n/i18n';

export function formatPersonSource(person: Person): string {
  return i18n.t(isManualPerson(person) ? 'people.source.manual' : 'people.source.contact');
}

export function formatNameError(error: DisplayNameError): string {
  return i18n.t(`people.nameError.${error}`, { maxLength: MAX_DISPLAY_NAME_LENGTH });
}
