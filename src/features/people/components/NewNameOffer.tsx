import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { capitalizeName, parseDisplayName } from '@/domain/manualPerson';

import { formatNameError } from '../model/personText';

import { ListMessage } from './ListMessage';

interface NewNameOfferProps {
  query: string;
  onAccept: (displayName: string) => void;
}

/** Fills an empty picker, and offers an unmatched `query` as the name of a new person. */
export function NewNameOffer({ query, onAccept }: NewNameOfferProps): ReactNode {
  const { t } = useTranslation();
  const result = parseDisplayName(capitalizeName(query));

  if (!result.isValid) {
    const message =
      result.error === 'empty' ? t('personPicker.empty') : formatNameError(result.error);
    return <ListMessage message={message} />;
  }
  return (
    <ListMessage
      message={t('personPicker.noMatch')}
      action={{
        label: t('personPicker.addName', { name: result.displayName }),
        icon: 'add-outline',
        onPress: () => onAccept(result.displayName),
      }}
    />
  );
}
