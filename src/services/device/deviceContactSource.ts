import {
  Contact,
  ContactField,
  getPermissionsAsync,
  requestPermissionsAsync,
  type ContactsPermissionResponse,
  type PartialContactDetails,
} from 'expo-contacts';

import type {
  ContactPermissionStatus,
  ContactSource,
  DeviceContact,
} from '@/services/contactSource';

const CONTACT_FIELDS = [ContactField.FULL_NAME, ContactField.COMPANY, ContactField.PHONES] as const;

/** The native modules can omit an empty field, although the library's type requires it. */
type NativeContact = { id: string } & Partial<PartialContactDetails<typeof CONTACT_FIELDS>>;

export const deviceContactSource: ContactSource = {
  getPermissionStatus: async () => toPermissionStatus(await getPermissionsAsync()),
  requestPermission: async () => toPermissionStatus(await requestPermissionsAsync()),
  listContacts: async () => (await Contact.getAllDetails(CONTACT_FIELDS)).map(toDeviceContact),
  async presentAccessPicker() {
    await Contact.presentAccessPicker();
  },
};

function toPermissionStatus(response: ContactsPermissionResponse): ContactPermissionStatus {
  return response.accessPrivileges === 'limited' ? 'limited' : response.status;
}

function toDeviceContact({ id, fullName, company, phones }: NativeContact): DeviceContact {
  return {
    id,
    fullName: fullName ?? null,
    company: company ?? null,
    phoneNumber: phones?.find((phone) => phone.number?.trim())?.number ?? null,
  };
}
