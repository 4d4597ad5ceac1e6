import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';

import { suggestCategory } from '@/domain/categorySuggestion';
import { defineStyles, useStyles } from '@/shared/theme/useStyles';
import { TextField } from '@/shared/ui/TextField';
import { Touchable } from '@/shared/ui/Touchable';
import type { RootState } from '@/store/storeTypes';

import type { DraftPhoto } from '../../hooks/useDraftPhoto';
import type { ItemForm } from '../../hooks/useItemForm';
import { selectTitleIndex } from '../../model/draftSelectors';

import { DraftPhotoThumbnail } from './DraftPhotoThumbnail';

interface TitleFieldProps {
  form: ItemForm;
  photo: DraftPhoto;
}

export function TitleField({ form, photo }: TitleFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  // The title index is read on a keystroke, so that building it does not delay opening the form.
  const store = useStore<RootState>();

  function changeTitle(title: string): void {
    form.updateDraft((draft) => ({
      ...draft,
      title,
      category: draft.isCategoryChosen
        ? draft.category
        : suggestCategory(title, selectTitleIndex(store.getState())),
    }));
  }

  return (
    <TextField
      label={t('itemForm.title')}
      isLabelHidden
      placeholder={t(`itemForm.titlePlaceholder.${form.draft.direction}`)}
      variant="input"
      value={form.draft.title}
      error={form.errors.title}
      onChangeText={changeTitle}
      autoFocus={form.draft.title === ''}
      enterKeyHint="done"
      trailing={
        <Touchable
          aria-label={t(photo.imageUri === null ? 'photo.add' : 'photo.change')}
          disabled={photo.isImporting}
          onPress={photo.openMenu}
          style={styles.photoButton}
        >
          <DraftPhotoThumbnail photo={photo} />
        </Touchable>
      }
    />
  );
}

const createStyles = defineStyles(({ sizes }) => ({
  photoButton: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.thumbnail,
    height: sizes.touchTarget,
  },
}));
