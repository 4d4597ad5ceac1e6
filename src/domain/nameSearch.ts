import { foldText } from './text';

export interface NamedEntry {
  /** The result of `foldText` for the name. Folding on every keystroke would be too slow. */
  nameKey: string;
}

/** Keeps the entries whose name contains every word of `query`, in any order. */
export function filterByName<Entry extends NamedEntry>(entries: Entry[], query: string): Entry[] {
  let matches = entries;
  for (const word of foldText(query).split(' ')) {
    matches = matches.filter((entry) => entry.nameKey.includes(word));
  }
  return matches;
}
