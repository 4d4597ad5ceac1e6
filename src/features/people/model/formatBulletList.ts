import type { Item } from '@/domain/item';
import { i18n } from '@/shared/i18n/i18n';

/** Lists the first `maxItemCount` items, and counts the rest on a last line. */
export function formatBulletList(
  items: Item[],
  maxItemCount: number,
  formatItem: (item: Item) => string,
): string {
  const lines = items.slice(0, maxItemCount).map((item) => `• ${formatItem(item)}`);
  if (items.length > maxItemCount) {
    lines.push(i18n.t('people.moreCount', { count: items.length - maxItemCount }));
  }
  return lines.join('\n');
}
