import type { PermissionStatus } from './permissionStatus';

/** `limited` is the iOS state in which the user shares only some contacts, possibly none. */
export type ContactPermissionStatus = PermissionStatus | 'limited';

/** An address book entry as the system reports it. Each text field can be null or blank. */
export interface DeviceContact {
  id: string;
  fullName: string | null;
  company: string | null;
  phoneNumber: string | null;
}

export interface ContactSource {
  getPermissionStatus(): Promise<ContactPermissionStatus>;
  requestPermission(): Promise<ContactPermissionStatus>;
  /** The order is unspecified. Rejects without permission. */
  listContacts(): Promise<DeviceContact[]>;
  /** Lets the user share more contacts under `limited` access. */
  presentAccessPicker(): Promise<void>;
}
