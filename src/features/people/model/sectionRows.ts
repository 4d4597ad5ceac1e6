export interface Section<Entry> {
  /** Unique in a list. Rows are recycled only within their section. */
  key: string;
  title?: string;
  entries: Entry[];
}

export interface CellPosition {
  isFirst: boolean;
  isLast: boolean;
}

export type SectionRow<Entry> =
  | { kind: 'header'; sectionKey: string; title: string }
  | ({ kind: 'entry'; sectionKey: string; entry: Entry } & CellPosition);

/** Flattens `sections` for a virtualised list. A section without entries has no header. */
export function buildSectionRows<Entry>(sections: Section<Entry>[]): SectionRow<Entry>[] {
  const rows: SectionRow<Entry>[] = [];
  for (const { key: sectionKey, title, entries } of sections) {
    if (title !== undefined && entries.length > 0) {
      rows.push({ kind: 'header', sectionKey, title });
    }
    const lastIndex = entries.length - 1;
    entries.forEach((entry, index) => {
      rows.push({
        kind: 'entry',
        sectionKey,
        entry,
        isFirst: index === 0,
        isLast: index === lastIndex,
      });
    });
  }
  return rows;
}
