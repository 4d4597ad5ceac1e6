import { useDeferredValue, useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { RootScreenProps } from '@/shared/navigation/routes';
import { defineStyles, useStyles } from '@/shared/theme/useStyles';
import { Banner } from '@/shared/ui/Banner';
import { Button } from '@/shared/ui/Button';
import { Footer } from '@/shared/ui/Footer';
import { Header } from '@/shared/ui/Header';
import { Screen } from '@/shared/ui/Screen';
import { ScreenScrollView } from '@/shared/ui/ScreenScrollView';
import { useSnackbarController } from '@/shared/ui/snackbar/snackbarContext';
import { useAppSelector } from '@/store/hooks';

import { AmountField } from '../components/form/AmountField';
import { CategoryGrid } from '../components/form/CategoryGrid';
import { DetailRows } from '../components/form/DetailRows';
import { DirectionField } from '../components/form/DirectionField';
import { DueDateField } from '../components/form/DueDateField';
import { NoteField } from '../components/form/NoteField';
import { PersonField } from '../components/form/PersonField';
import { ReminderSummary } from '../components/form/ReminderSummary';
import { TitleField } from '../components/form/TitleField';
import { useDraftPhoto } from '../hooks/useDraftPhoto';
import { useFirstErrorScroll } from '../hooks/useFirstErrorScroll';
import { useItemForm } from '../hooks/useItemForm';
import { selectIsItemLimitReached } from '../model/draftSelectors';

export function ItemFormScreen({
  navigation,
  route: { params },
}: RootScreenProps<'ItemForm'>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const form = useItemForm(params);
  const photo = useDraftPhoto(form, params.capturedPhotoUri);
  const { scrollViewRef, recordLayout } = useFirstErrorScroll(form);
  const isItemLimitReached = useAppSelector(selectIsItemLimitReached);
  const [footerHeight, setFooterHeight] = useState(0);
  const { hideSnackbar } = useSnackbarController();
  // The fields below the keyboard render after the first frame, while the screen slides in.
  const isFullyRendered = useDeferredValue(true, false);
  const { draft, errors, updateDraft } = form;

  // With the keyboard open, the previous screen's snackbar would cover the due date chips.
  useEffect(() => {
    hideSnackbar();
  }, [hideSnackbar]);

  return (
    <Screen>
      <Header onClose={() => navigation.goBack()}>
        <DirectionField selectedDirection={draft.direction} updateDraft={updateDraft} />
      </Header>
      <ScreenScrollView
        ref={scrollViewRef}
        bottomOffset={footerHeight}
        keyboardDismissMode="interactive"
        contentContainerStyle={styles.content}
      >
        {isItemLimitReached && params.itemId === undefined && (
          <Banner message={t('itemForm.saveFailure.itemLimitReached.message')} />
        )}
        {draft.category === 'money' ? (
          <AmountField form={form} />
        ) : (
          <TitleField form={form} photo={photo} />
        )}
        <CategoryGrid
          selectedCategory={draft.category}
          error={errors.category}
          updateDraft={updateDraft}
        />
        <View onLayout={(event) => recordLayout('person', event)}>
          <PersonField
            direction={draft.direction}
            personId={draft.personId}
            pickedPerson={draft.pickedPerson}
            error={errors.personId}
            updateDraft={updateDraft}
          />
        </View>
        <View onLayout={(event) => recordLayout('dueDate', event)}>
          <DueDateField
            dueOn={draft.dueOn}
            isReminderChosen={draft.isReminderChosen}
            error={errors.dueOn}
            updateDraft={updateDraft}
          />
        </View>
        <View onLayout={(event) => recordLayout('details', event)} style={styles.details}>
          {isFullyRendered && <DetailRows form={form} photo={photo} />}
        </View>
        <View onLayout={(event) => recordLayout('note', event)}>
          {isFullyRendered && (
            <NoteField
              value={draft.note}
              isMoney={draft.category === 'money'}
              error={errors.note}
              updateDraft={updateDraft}
            />
          )}
        </View>
      </ScreenScrollView>
      <Footer onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
        <ReminderSummary form={form} />
        <Button
          label={t('common.save')}
          isDisabled={photo.isImporting}
          onPress={form.submitForm}
          style={styles.saveButton}
        />
      </Footer>
    </Screen>
  );
}

const createStyles = defineStyles(({ borderWidths, spacing }) => ({
  // The padding keeps the first field's focus outline inside the scroll view.
  content: { gap: spacing.sm, paddingTop: borderWidths.thin },
  details: { marginVertical: spacing.xs },
  saveButton: { flexGrow: 1, minWidth: '34%' },
}));
