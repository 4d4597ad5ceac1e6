import { isManualPerson, type DisplayNameError } from '@/domain/manualPerson';
import { MAX_DISPLAY_NAME_LENGTH, type Person } from '@/domain/person';
import { countCodePoints } from '@/domain/text';
import type { DirectionTotals } from '@/domain/totals';
import type { Formatters } from '@/shared/i18n/formatters';
import { i18n } from '@/shared/i18n/i18n';

const MAX_SHORT_NAME_LENGTH = 20;

export function hasLongName(person: Person): boolean {
  return countCodePoints(person.displayName) > MAX_SHORT_NAME_LENGTH;
}

/** Leads with the amounts, or with the item count when no money is outstanding. */
export function formatDirectionTotals(
  { amounts, nonMoneyItemCount: count }: DirectionTotals,
  { formatAmount }: Formatters,
): { values: string[]; caption: string } {
  if (amounts.length === 0) {
    return {
      values: [
        count === 0 ? i18n.t('people.detail.nothing') : i18n.t('common.itemCount', { count }),
      ],
      caption: i18n.t('people.detail.outstanding'),
    };
  }
  return {
    values: amounts.map(({ amountMinor, currency }) => formatAmount(amountMinor, currency)),
    caption: i18n.t('people.detail.additionalItemCount', { count }),
  };
}

export function formatPersonSource(person: Person): string {
  return i18n.t(isManualPerson(person) ? 'people.source.manual' : 'people.source.contact');
}

export function formatNameError(error: DisplayNameError): string {
  return i18n.t(`people.nameError.${error}`, { maxLength: MAX_DISPLAY_NAME_LENGTH });
}
