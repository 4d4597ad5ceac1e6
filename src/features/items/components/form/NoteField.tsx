import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_NOTE_LENGTH } from '@/domain/item';
import { TextField } from '@/shared/ui/TextField';

import type { UpdateDraft } from '../../hooks/useItemForm';

interface NoteFieldProps {
  value: string;
  isMoney: boolean;
  error: string | undefined;
  updateDraft: UpdateDraft;
}

export const NoteField = memo(function NoteField({
  value,
  isMoney,
  error,
  updateDraft,
}: NoteFieldProps): ReactNode {
  const { t } = useTranslation();

  return (
    <TextField
      label={t('itemForm.note')}
      placeholder={t(isMoney ? 'itemForm.moneyNotePlaceholder' : 'itemForm.notePlaceholder')}
      value={value}
      error={error}
      characterLimit={MAX_NOTE_LENGTH}
      onChangeText={(note) => updateDraft((draft) => ({ ...draft, note }))}
      multiline
    />
  );
});
