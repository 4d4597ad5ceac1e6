import { useFormik } from 'formik';
import { useCallback, useEffect, useEffectEvent } from 'react';
import { shallowEqual, useStore } from 'react-redux';

import { rebaseDraft, type DraftContext, type ItemDraft } from '@/domain/itemDraft';
import { useServices } from '@/services/useServices';
import { useAsyncAction } from '@/shared/ui/useAsyncAction';
import { useAppSelector, useFormatters } from '@/store/hooks';
import type { RootState } from '@/store/storeTypes';

import {
  getErrorMessages,
  INCOMPLETE_INPUT_ERRORS,
  type ErrorMessages,
} from '../model/draftErrorMessages';
import {
  selectDraftContext,
  selectInitialDraft,
  type ItemFormParams,
} from '../model/draftSelectors';

import { useSaveOrDiscard } from './useSaveOrDiscard';

/** Has a stable identity, so that typing does not render the memoized fields. */
export type UpdateDraft = (getNextDraft: (draft: ItemDraft) => ItemDraft) => void;

export interface ItemForm {
  draft: ItemDraft;
  context: DraftContext;
  errors: ErrorMessages;
  submitCount: number;
  updateDraft: UpdateDraft;
  submitForm: () => void;
}

export function useItemForm(params: ItemFormParams): ItemForm {
  const store = useStore<RootState>();
  const { clock } = useServices();
  const formatters = useFormatters();
  const runAction = useAsyncAction();
  const storeContext = useAppSelector(
    (state) => selectDraftContext(state, params.itemId),
    shallowEqual,
  );

  const formik = useFormik<ItemDraft>({
    initialValues: selectInitialDraft(store.getState(), params),
    validate: (draft) => getErrorMessages(draft, getContext(), formatters),
    // Formik validates asynchronously, one render late, so the shown errors are derived below.
    validateOnChange: false,
    onSubmit: (draft): Promise<void> => saveAndClose(draft),
  });
  const { values, initialValues, submitCount, dirty, setValues } = formik;
  const saveAndClose = useSaveOrDiscard(params, dirty);
  const updateDraft = useCallback<UpdateDraft>(
    (getNextDraft) => void setValues(getNextDraft),
    [setValues],
  );

  // A notification can open Item detail above the form, where the item can be changed.
  const applyStoredChanges = useEffectEvent(() => {
    const storedDraft = selectInitialDraft(store.getState(), params);
    if (!shallowEqual(storedDraft, initialValues)) {
      formik.resetForm({ values: storedDraft, submitCount });
      updateDraft(() => rebaseDraft(values, initialValues, storedDraft));
    }
  });

  useEffect(() => {
    if (storeContext.storedItem !== undefined) {
      applyStoredChanges();
    }
  }, [storeContext.storedItem]);

  function getContext(): DraftContext {
    return { ...storeContext, now: clock.getNow() };
  }

  const context = getContext();
  const hiddenErrors = submitCount === 0 ? INCOMPLETE_INPUT_ERRORS : [];
  return {
    draft: values,
    context,
    errors: getErrorMessages(values, context, formatters, hiddenErrors),
    submitCount,
    updateDraft,
    submitForm: () => runAction(formik.submitForm),
  };
}
