import { CATEGORIES_BY_KEYWORD, type SuggestedCategory } from './categoryKeywords';
import { MAX_TITLE_LENGTH, type Item } from './item';
import { foldText } from './text';

/** Maps each folded title to the newest item that has it. */
export type TitleIndex = ReadonlyMap<string, TitleEntry>;

interface TitleEntry {
  category: SuggestedCategory;
  createdAt: string;
}

export function buildTitleIndex(items: Item[]): TitleIndex {
  const titleIndex = new Map<string, TitleEntry>();
  for (const { title, category, createdAt } of items) {
    const foldedTitle = foldText(title);
    if (category !== 'money' && createdAt > (titleIndex.get(foldedTitle)?.createdAt ?? '')) {
      titleIndex.set(foldedTitle, { category, createdAt });
    }
  }
  return titleIndex;
}

/** For each phrase of `title`, an earlier item takes precedence over the keyword table. */
export function suggestCategory(title: string, titleIndex: TitleIndex): SuggestedCategory | null {
  for (const phrase of listPhrases(foldText(title)).flatMap(listSingularForms)) {
    const category = titleIndex.get(phrase)?.category ?? CATEGORIES_BY_KEYWORD.get(phrase);
    if (category !== undefined) {
      return category;
    }
  }
  return null;
}

/**
 * Returns the whole title, then its word pairs and words from last to first, because the last noun
 * of a compound names the thing: a "car charger" is a charger.
 */
function listPhrases(foldedTitle: string): string[] {
  const words = foldedTitle.split(/[^\p{L}\p{N}]+/u, MAX_TITLE_LENGTH);
  const phrases = words.flatMap((word, index) => [
    word,
    words.slice(Math.max(0, index - 1), index + 1).join(' '),
  ]);
  return [foldedTitle, ...phrases.reverse()];
}

function listSingularForms(phrase: string): string[] {
  return [
    phrase,
    phrase.replace(/s$/, ''),
    phrase.replace(/(ch|sh|s|x)es$/, '$1'),
    phrase.replace(/ies$/, 'y'),
  ];
}
