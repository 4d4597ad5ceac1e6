import { useCallback, useEffect, useMemo, useState } from 'react';

import type { Contact } from '@/domain/contact';
import type { ContactSource, DeviceContact } from '@/services/contactSource';
import { useServices } from '@/services/useServices';
import { useFormatters } from '@/store/hooks';
import { createTaskQueue } from '@/store/taskQueue';

import { buildContacts } from '../model/buildContacts';

export type ContactsStatus = 'loading' | 'granted' | 'limited' | 'denied' | 'failed';

interface ReadOptions {
  canPrompt: boolean;
}

interface ReadResult {
  status: ContactsStatus;
  deviceContacts: DeviceContact[];
}

interface ContactsState {
  status: ContactsStatus;
  contacts: Contact[];
  reloadContacts: () => void;
}

/**
 * Requests permission on first use and reads the address book. It reads again on each return to
 * the foreground, because the permission and the contacts can change in other apps.
 */
export function useContacts(): ContactsState {
  const { appLifecycle, contactSource } = useServices();
  const { compareNames } = useFormatters();
  const [result, setResult] = useState<ReadResult>({ status: 'loading', deviceContacts: [] });
  // Closing the permission prompt is itself a return to the foreground, so reads would overlap.
  const [readQueue] = useState(createTaskQueue);

  const loadContacts = useCallback(
    (options: ReadOptions) => {
      void readQueue.enqueueTask(async () => setResult(await readContacts(contactSource, options)));
    },
    [contactSource, readQueue],
  );
  const reloadContacts = useCallback(() => loadContacts({ canPrompt: false }), [loadContacts]);

  useEffect(() => {
    loadContacts({ canPrompt: true });
    return appLifecycle.onForeground(reloadContacts);
  }, [appLifecycle, loadContacts, reloadContacts]);

  const contacts = useMemo(
    () => buildContacts(result.deviceContacts, compareNames),
    [compareNames, result.deviceContacts],
  );
  return { status: result.status, contacts, reloadContacts };
}

async function readContacts(
  source: ContactSource,
  { canPrompt }: ReadOptions,
): Promise<ReadResult> {
  try {
    let permissionStatus = await source.getPermissionStatus();
    if (permissionStatus === 'undetermined' && canPrompt) {
      permissionStatus = await source.requestPermission();
    }
    if (permissionStatus === 'granted' || permissionStatus === 'limited') {
      return { status: permissionStatus, deviceContacts: await source.listContacts() };
    }
    return { status: 'denied', deviceContacts: [] };
  } catch {
    return { status: 'failed', deviceContacts: [] };
  }
}
