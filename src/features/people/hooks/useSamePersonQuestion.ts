import { useTranslation } from 'react-i18next';

import type { Person } from '@/domain/person';
import { formatPersonName } from '@/domain/personName';
import { foldText } from '@/domain/text';
import { useDialog } from '@/shared/ui/overlay/useDialog';
import { useOptionSheet } from '@/shared/ui/overlay/useOptionSheet';

import { formatPersonSource } from '../model/personText';

/** A dismissed question is not an answer, so the caller must change nothing. */
type SamePersonAnswer = Person | 'noMatch' | 'dismissed';

type AskSamePerson = (name: string, candidates: Person[]) => Promise<SamePersonAnswer>;

/** Returns a function that asks which of `candidates` is `name`. With none, it does not ask. */
export function useSamePersonQuestion(): AskSamePerson {
  const { t } = useTranslation();
  const { showConfirmation } = useDialog();
  const pickOption = useOptionSheet();

  async function confirmCandidate(name: string, candidate: Person): Promise<SamePersonAnswer> {
    const reason =
      foldText(name) === foldText(candidate.displayName) ? 'sameName' : 'sameContactId';
    const result = await showConfirmation({
      title: t('people.samePerson.title'),
      message: t(`people.samePerson.${reason}`, { name, savedName: formatPersonName(candidate) }),
      confirmLabel: t('people.samePerson.confirm'),
      declineLabel: t('people.samePerson.decline'),
    });
    if (result === 'dismissed') {
      return 'dismissed';
    }
    return result === 'confirmed' ? candidate : 'noMatch';
  }

  async function pickCandidate(name: string, candidates: Person[]): Promise<SamePersonAnswer> {
    const candidateOptions = candidates.map((candidate) => ({
      value: candidate.id,
      label: formatPersonName(candidate),
      description: formatPersonSource(candidate),
      icon: 'person-outline' as const,
    }));
    const value = await pickOption({
      title: t('people.samePerson.optionsTitle', { name }),
      options: [
        ...candidateOptions,
        {
          value: 'noMatch',
          label: t('people.samePerson.decline'),
          icon: 'person-add-outline',
          color: 'accent',
        },
      ],
    });
    if (value === null) {
      return 'dismissed';
    }
    return candidates.find((candidate) => candidate.id === value) ?? 'noMatch';
  }

  return async (name, candidates) => {
    const [firstCandidate] = candidates;
    if (firstCandidate === undefined) {
      return 'noMatch';
    }
    return candidates.length === 1
      ? confirmCandidate(name, firstCandidate)
      : pickCandidate(name, candidates);
  };
}
