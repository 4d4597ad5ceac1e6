import type { ContactSource, DeviceContact } from '@/services/contactSource';

import { createFailureInjector, type FailureControls } from './failureInjector';
import { createFakePermission, type FakePermission, type PermissionAnswer } from './fakePermission';

const CONTACTS_SHARED_PER_PICK = 2;

type Operation = 'listContacts' | 'presentAccessPicker';

export type ContactPermissionAnswer = PermissionAnswer | 'limited';

export type FakeContactSource = ContactSource &
  FakePermission<ContactPermissionAnswer> &
  FailureControls<Operation> & { setContacts(contacts: DeviceContact[]): void };

/** Under `limited` access no contact is shared at first; each access picker shares the next two. */
export function createFakeContactSource(
  initialContacts: DeviceContact[],
  permissionAnswer: ContactPermissionAnswer = 'granted',
): FakeContactSource {
  const permission = createFakePermission(permissionAnswer);
  const failures = createFailureInjector<Operation>();
  let contacts = initialContacts;
  let sharedContactCount = 0;

  return {
    ...permission,
    ...failures.controls,
    async listContacts() {
      failures.throwIfInjected('listContacts');
      const status = permission.peekPermissionStatus();
      if (status === 'granted') return [...contacts];
      if (status === 'limited') return contacts.slice(0, sharedContactCount);
      throw new Error(`listContacts requires permission, but the status is "${status}"`);
    },
    async presentAccessPicker() {
      failures.throwIfInjected('presentAccessPicker');
      sharedContactCount += CONTACTS_SHARED_PER_PICK;
    },
    setContacts(nextContacts) {
      contacts = nextContacts;
    },
  };
}
