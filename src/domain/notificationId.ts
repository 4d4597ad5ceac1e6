/** The id is deterministic, so scheduling the same reminder twice overwrites the first entry. */
export function createNotificationId(itemId: string, fireAt: Date): string {
  return `${itemId}@${fireAt.getTime()}`;
}
