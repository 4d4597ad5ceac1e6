import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { RootScreenProps } from '@/shared/navigation/routes';
import { defineStyles, useStyles } from '@/shared/theme/useStyles';
import { Header } from '@/shared/ui/Header';
import { Screen } from '@/shared/ui/Screen';
import { ScreenScrollView } from '@/shared/ui/ScreenScrollView';
import { useAsyncAction } from '@/shared/ui/useAsyncAction';

import { ContactsBanner } from '../components/ContactsBanner';
import { ListMessage } from '../components/ListMessage';
import { PickerRow } from '../components/PickerRow';
import { SearchableList } from '../components/SearchableList';
import { useContactLink } from '../hooks/useContactLink';
import { useContacts } from '../hooks/useContacts';
import { useRoutePerson } from '../hooks/useRoutePerson';

export function LinkContactScreen({
  navigation,
  route,
}: RootScreenProps<'LinkContact'>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const runAction = useAsyncAction();
  const person = useRoutePerson(route.params.personId);
  const { status, contacts, reloadContacts } = useContacts();
  const linkContact = useContactLink(person, contacts);

  const banner = (
    <ContactsBanner
      status={status}
      deniedMessage={t('people.link.denied')}
      onReload={reloadContacts}
      style={styles.banner}
    />
  );

  return (
    <Screen>
      <Header title={t('people.link.action')} onBack={() => navigation.goBack()} />
      {contacts.length > 0 ? (
        <SearchableList
          searchLabel={t('people.link.search')}
          entries={contacts}
          renderEntry={(contact) => (
            <PickerRow
              displayName={contact.displayName}
              detail={contact.phoneNumber}
              onPress={() => runAction(() => linkContact(contact))}
            />
          )}
          header={banner}
        />
      ) : (
        <ScreenScrollView>
          {banner}
          {status === 'loading' && <ListMessage message={t('personPicker.loading')} isBusy />}
          {status === 'granted' && <ListMessage message={t('people.link.empty')} />}
        </ScreenScrollView>
      )}
    </Screen>
  );
}

const createStyles = defineStyles(({ spacing }) => ({
  banner: { marginBottom: spacing.md },
}));
