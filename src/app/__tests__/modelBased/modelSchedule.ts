import { getFollowUpTime, ITEM_QUANTITY, toDay, type Model, type ModelItem } from './model';

export interface ModelEntry {
  itemId: string;
  time: number;
  body: string;
}

interface Reminder {
  item: ModelItem;
  dueDay: number;
  time: number;
}

/** Returns what the scheduler must hold for `model`, given what it held before the last step. */
export function computeExpectedEntries(model: Model, previousEntries: ModelEntry[]): ModelEntry[] {
  const entries = listRemindersByPriority(model)
    .slice(0, 50)
    .map((reminder) => ({
      itemId: reminder.item.id,
      time: reminder.time,
      body: formatBody(reminder),
    }));
  if (model.permission === 'granted') {
    return entries;
  }
  // Without permission, an entry can be cancelled but neither added nor changed.
  return previousEntries.filter(({ itemId, time }) =>
    entries.some((entry) => entry.itemId === itemId && entry.time === time),
  );
}

function listRemindersByPriority(model: Model): Reminder[] {
  const dueDateReminders: Reminder[] = [];
  const followUps: Reminder[] = [];
  for (const item of Object.values(model.records.items)) {
    const { dueDay, reminderTime, isReturned } = item;
    if (isReturned || dueDay === null || reminderTime === null) {
      continue;
    }
    if (reminderTime > model.now) {
      dueDateReminders.push({ item, dueDay, time: reminderTime });
    }
    if (model.records.hasFollowUps) {
      followUps.push(...listFollowUpTimes(model, dueDay).map((time) => ({ item, dueDay, time })));
    }
  }
  return [...dueDateReminders.sort(compareReminders), ...followUps.sort(compareReminders)];
}

function listFollowUpTimes({ records, now }: Model, dueDay: number): number[] {
  const times: number[] = [];
  for (let day = dueDay + 1; times.length < 4; day += 7) {
    const time = getFollowUpTime(records, day);
    if (time > now) {
      times.push(time);
    }
  }
  return times;
}

/** Orders by time, and simultaneous reminders as Home orders their items. */
function compareReminders(first: Reminder, second: Reminder): number {
  return (
    first.time - second.time ||
    first.dueDay - second.dueDay ||
    second.item.creationTime - first.item.creationTime ||
    (first.item.id < second.item.id ? -1 : 1)
  );
}

function formatBody({ item, dueDay, time }: Reminder): string {
  const { personId, direction, partiallyReturnedCount } = item;
  const remainder = `(${ITEM_QUANTITY - partiallyReturnedCount} of ${ITEM_QUANTITY})`;
  const title = partiallyReturnedCount === 0 ? item.title : `${item.title} ${remainder}`;
  const dayCount = dueDay - toDay(time);
  const relativeDay = formatRelativeDay(dayCount);
  if (direction === 'lent') {
    return `${title} ${dayCount < 0 ? 'was' : 'is'} due back from ${personId} ${relativeDay}.`;
  }
  return `Return ${title} to ${personId}${dayCount < 0 ? '. It was due' : ''} ${relativeDay}.`;
}

function formatRelativeDay(dayCount: number): string {
  if (dayCount < -1) return `${-dayCount} days ago`;
  if (dayCount === -1) return 'yesterday';
  if (dayCount === 0) return 'today';
  return dayCount === 1 ? 'in 1 day' : `in ${dayCount} days`;
}
