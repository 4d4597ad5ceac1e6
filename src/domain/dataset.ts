import type { Item } from './item';
import type { Person } from './person';
import type { Settings } from './settings';

/** The version of the record shapes, written to storage and to backups. */
export const FORMAT_VERSION = 1;

/** Every record that the app persists. */
export interface Dataset {
  items: Item[];
  people: Person[];
  settings: Settings;
}
