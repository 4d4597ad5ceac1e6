import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { capitalizeName } from '@/domain/manualPerson';
import type { RootScreenProps } from '@/shared/navigation/routes';
import { defineStyles, useStyles } from '@/shared/theme/useStyles';
import { CardCell } from '@/shared/ui/CardCell';
import { Header } from '@/shared/ui/Header';
import { Screen } from '@/shared/ui/Screen';
import { useAsyncAction } from '@/shared/ui/useAsyncAction';

import { ContactsBanner } from '../components/ContactsBanner';
import { ListMessage } from '../components/ListMessage';
import { ManualNameField } from '../components/ManualNameField';
import { NameSearchField } from '../components/NameSearchField';
import { NewNameOffer } from '../components/NewNameOffer';
import { PickerRow } from '../components/PickerRow';
import { SavedPersonRow } from '../components/SavedPersonRow';
import { SectionedList } from '../components/SectionedList';
import { useContacts } from '../hooks/useContacts';
import { usePersonChoice } from '../hooks/usePersonChoice';
import { usePickerSections, type PickerEntry } from '../hooks/usePickerSections';

/** Both fields share one text: either filters the list, and a search carries over as the name. */
interface PickerInput {
  field: 'search' | 'name';
  text: string;
}

export function PersonPickerScreen({
  navigation,
  route,
}: RootScreenProps<'PersonPicker'>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const runAction = useAsyncAction();
  const [input, setInput] = useState<PickerInput>({ field: 'search', text: '' });
  const { status, contacts, reloadContacts } = useContacts();
  const sections = usePickerSections(contacts, input.text);
  const { choosePerson, chooseContact, chooseName } = usePersonChoice(contacts);
  const isLoading = status === 'loading';

  function moveSearchToName(): void {
    if (input.field === 'search') {
      setInput({ field: 'name', text: capitalizeName(input.text) });
    }
  }

  function submitName(displayName: string): void {
    runAction(() => chooseName(displayName));
  }

  function renderEntry(entry: PickerEntry): ReactNode {
    if ('person' in entry) {
      return <SavedPersonRow person={entry.person} onPress={() => choosePerson(entry.person)} />;
    }
    return (
      <PickerRow
        displayName={entry.displayName}
        detail={entry.phoneNumber}
        onPress={() => runAction(() => chooseContact(entry))}
      />
    );
  }

  return (
    <Screen>
      <Header
        title={t(`personPicker.title.${route.params.direction}`)}
        onBack={() => navigation.goBack()}
      />
      <NameSearchField
        label={t('personPicker.search')}
        value={input.field === 'search' ? input.text : ''}
        onChangeText={(text) => setInput({ field: 'search', text })}
      />
      <SectionedList
        sections={sections}
        renderEntry={(entry, position) => <CardCell {...position}>{renderEntry(entry)}</CardCell>}
        query={input.text}
        ListHeaderComponent={
          <>
            <ManualNameField
              value={input.field === 'name' ? input.text : ''}
              onChangeText={(text) => setInput({ field: 'name', text })}
              onFocus={moveSearchToName}
              onSubmit={submitName}
            />
            <ContactsBanner
              status={status}
              deniedMessage={t('personPicker.denied')}
              onReload={reloadContacts}
              style={styles.banner}
            />
          </>
        }
        ListEmptyComponent={
          input.field === 'search' && !isLoading ? (
            <NewNameOffer query={input.text} onAccept={submitName} />
          ) : null
        }
        ListFooterComponent={
          isLoading ? <ListMessage message={t('personPicker.loading')} isBusy /> : null
        }
      />
    </Screen>
  );
}

const createStyles = defineStyles(({ spacing }) => ({
  banner: { marginTop: spacing.md },
}));
