// The reference model of the app. It imports types only, so it shares no logic with the app. A time
// is a number of wall-clock hours since the start of day 0.
import type { Direction, ReminderKind } from '@/domain/item';

import type { ItemOperation, Operation, SaveOperation, Step } from './operations';

export const ITEM_QUANTITY = 2;

const DAYS_BEFORE = { day0: 0, day1: 1, day3: 3, day7: 7 };

export interface ModelItem {
  id: string;
  title: string;
  personId: string;
  direction: Direction;
  dueDay: number | null;
  reminderKind: ReminderKind;
  reminderTime: number | null;
  partiallyReturnedCount: number;
  isReturned: boolean;
  creationTime: number;
}

export interface ModelRecords {
  items: Record<string, ModelItem>;
  personIds: string[];
  reminderHour: number;
  hasFollowUps: boolean;
  /** The follow-up time of the day on which `reminderHour` last changed. */
  fixedFollowUpTime: number | null;
}

export interface Model {
  now: number;
  permission: 'undetermined' | 'granted' | 'denied';
  records: ModelRecords;
  /** `records` as of the last successful write. */
  storedRecords: ModelRecords;
}

export function createModel(): Model {
  const records = {
    items: {},
    personIds: [],
    reminderHour: 9,
    hasFollowUps: false,
    fixedFollowUpTime: null,
  };
  return { now: 12, permission: 'undetermined', records, storedRecords: structuredClone(records) };
}

export function toDay(time: number): number {
  return Math.floor(time / 24);
}

export function toTime(day: number, hour: number): number {
  return day * 24 + hour;
}

export function getFollowUpTime(
  { fixedFollowUpTime, reminderHour }: ModelRecords,
  day: number,
): number {
  return fixedFollowUpTime !== null && toDay(fixedFollowUpTime) === day
    ? fixedFollowUpTime
    : toTime(day, reminderHour);
}

/** False for an operation that the screens do not offer or that changes nothing. */
export function canApplyOperation({ records, now }: Model, operation: Operation): boolean {
  switch (operation.type) {
    case 'save': {
      const { reminderKind, daysUntilDue, customHour } = operation;
      return (
        reminderKind !== 'custom' || toTime(toDay(now) + (daysUntilDue ?? 0), customHour) > now
      );
    }
    case 'editTitle':
    case 'delete':
      return operation.itemId in records.items;
    case 'return':
    case 'returnOneUnit':
      return records.items[operation.itemId]?.isReturned === false;
    case 'undo':
      return records.items[operation.itemId]?.isReturned === true;
    case 'merge': {
      const { sourceId, targetId } = operation;
      return (
        sourceId !== targetId && [sourceId, targetId].every((id) => records.personIds.includes(id))
      );
    }
    case 'setReminderHour':
      return operation.hour !== records.reminderHour;
    default:
      return true;
  }
}

export function applyStep(model: Model, { operation, isDiskFull }: Step): void {
  switch (operation.type) {
    case 'save':
      operation.itemIds.forEach((itemId) => saveItem(model, itemId, operation));
      break;
    case 'merge':
      mergePerson(model.records, operation.sourceId, operation.targetId);
      break;
    case 'setReminderHour':
      setReminderHour(model, operation.hour);
      break;
    case 'setPermission':
      model.permission = operation.status;
      break;
    case 'advanceTime':
      model.now += operation.hourCount;
      break;
    case 'toggleFollowUps':
      model.records.hasFollowUps = !model.records.hasFollowUps;
      break;
    case 'restart':
      model.records = structuredClone(model.storedRecords);
      break;
    default:
      updateItem(model.records, operation);
  }
  if (!isDiskFull) {
    model.storedRecords = structuredClone(model.records);
  }
}

function saveItem(model: Model, id: string, operation: SaveOperation): void {
  const { records, now } = model;
  const { personId, direction, daysUntilDue, customHour } = operation;
  const dueDay = daysUntilDue === null ? null : toDay(now) + daysUntilDue;
  const reminderKind = dueDay === null ? 'none' : operation.reminderKind;
  const oldItem = records.items[id];

  function getReminderTime(): number | null {
    if (dueDay === null || reminderKind === 'none') return null;
    if (reminderKind === 'custom') return toTime(dueDay, customHour);
    const isUnchanged = oldItem?.dueDay === dueDay && oldItem.reminderKind === reminderKind;
    return isUnchanged
      ? oldItem.reminderTime
      : toTime(dueDay - DAYS_BEFORE[reminderKind], records.reminderHour);
  }

  const newItem = {
    id,
    title: id,
    partiallyReturnedCount: 0,
    isReturned: false,
    creationTime: now,
  };
  const changes = { personId, direction, dueDay, reminderKind, reminderTime: getReminderTime() };
  const item = { ...(oldItem ?? newItem), ...changes };
  records.items[id] = item;
  records.personIds = [...new Set([...records.personIds, personId])];
  if (model.permission === 'undetermined' && item.reminderTime !== null && !item.isReturned) {
    model.permission = 'granted';
  }
}

function updateItem({ items }: ModelRecords, { type, itemId }: ItemOperation): void {
  const item = items[itemId];
  if (item === undefined || type === 'delete') {
    delete items[itemId];
  } else if (type === 'editTitle') {
    item.title += '+';
  } else if (type === 'returnOneUnit' && item.partiallyReturnedCount < ITEM_QUANTITY - 1) {
    item.partiallyReturnedCount += 1;
  } else {
    item.isReturned = type !== 'undo';
  }
}

function mergePerson(records: ModelRecords, sourceId: string, targetId: string): void {
  records.personIds = records.personIds.filter((id) => id !== sourceId);
  for (const item of Object.values(records.items)) {
    item.personId = item.personId === sourceId ? targetId : item.personId;
  }
}

function setReminderHour({ records, now }: Model, hour: number): void {
  function moveTime(oldTime: number): number {
    const newTime = toTime(toDay(oldTime), hour);
    return oldTime > now && newTime > now ? newTime : oldTime;
  }

  for (const item of Object.values(records.items)) {
    if (item.reminderTime !== null && item.reminderKind !== 'custom') {
      item.reminderTime = moveTime(item.reminderTime);
    }
  }
  records.fixedFollowUpTime = moveTime(getFollowUpTime(records, toDay(now)));
  records.reminderHour = hour;
}
