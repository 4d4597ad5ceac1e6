import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_NOTE_LENGTH } from '@/domain/item';
import { TextField } from '@/shared/ui/TextField';

import type { ItemForm } from '../../hooks/useItemForm';

export function NoteField({ form }: { form: ItemForm }): ReactNode {
  const { t } = useTranslation();
  const isMoney = form.draft.category === 'money';

  return (
    <TextField
      label={t('itemForm.note')}
      placeholder={t(isMoney ? 'itemForm.moneyNotePlaceholder' : 'itemForm.notePlaceholder')}
      value={form.draft.note}
      error={form.errors.note}
      characterLimit={MAX_NOTE_LENGTH}
      onChangeText={(note) => form.updateDraft((draft) => ({ ...draft, note }))}
      multiline
    />
  );
}
