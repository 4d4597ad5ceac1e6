import { randomUUID } from 'node:crypto';

import { chooseReminder } from '@/domain/draftReminder';
import { createEditDraft, createEmptyDraft, type ItemDraft } from '@/domain/itemDraft';
import { recordPartialReturn } from '@/domain/partialReturn';
import type { Person } from '@/domain/person';
import { saveDraft } from '@/features/items/model/saveDraft';
import { mergePeople } from '@/features/people/model/peopleThunks';
import type { AppStore } from '@/store/createAppStore';
import { itemDeleted } from '@/store/datasetSlice';
import { markItemsReturned, reopenItems, updateItems } from '@/store/itemThunks';
import { changeReminderTimeOfDay, setFollowUpsEnabled } from '@/store/reminders/reminderThunks';
import { selectItemById, selectLocale, selectSettings, selectToday } from '@/store/selectors';
import { buildPerson } from '@test/builders';
import { createTestStore, type TestStore } from '@test/createTestStore';

import {
  applyStep,
  canApplyOperation,
  createModel,
  ITEM_QUANTITY,
  toDay,
  toTime,
  type Model,
} from './model';
import { convertDayToDate, convertTimeToInstant } from './modelTime';
import type { ItemOperation, SaveOperation, Step } from './operations';

type StepCallback = (app: TestStore, model: Model, step: Step) => void;

/** Runs `steps` on a fresh install and on the model, and calls `onStep` after each. */
export async function runSteps(steps: Step[], onStep: StepCallback): Promise<void> {
  const model = createModel();
  let app = await createTestStore({
    now: convertTimeToInstant(model.now),
    notificationPermission: model.permission,
  });
  for (const step of steps) {
    if (canApplyOperation(model, step.operation)) {
      applyStep(model, step);
      app = await runStep(app, step, model.now);
      await app.waitUntilIdle();
      onStep(app, model, step);
    }
  }
}

/** `now` is the model's time after the step. Resolves to a new app after a restart. */
async function runStep(
  app: TestStore,
  { operation, isDiskFull }: Step,
  now: number,
): Promise<TestStore> {
  const { store, services } = app;
  services.keyValueStore.clearFailures();
  if (isDiskFull) {
    services.keyValueStore.failAlways('setItem');
  }

  switch (operation.type) {
    case 'save':
      await saveItems(app, operation, toDay(now));
      break;
    case 'merge':
      store.dispatch(
        mergePeople(buildNamedPerson(operation.sourceId), buildNamedPerson(operation.targetId)),
      );
      break;
    case 'setReminderHour':
      store.dispatch(changeReminderTimeOfDay({ hour: operation.hour, minute: 0 }));
      break;
    case 'setPermission':
      services.scheduler.setPermissionStatus(operation.status);
      services.appLifecycle.emitForeground();
      break;
    case 'advanceTime':
      services.clock.setNow(convertTimeToInstant(now));
      services.appLifecycle.emitForeground();
      break;
    case 'toggleFollowUps': {
      const { overdueFollowUpsEnabled } = selectSettings(store.getState());
      store.dispatch(setFollowUpsEnabled(!overdueFollowUpsEnabled));
      break;
    }
    case 'restart':
      return app.restartApp();
    default:
      await runItemOperation(store, operation);
  }
  return app;
}

async function runItemOperation(
  store: AppStore,
  { type, itemId }: ItemOperation,
): Promise<unknown> {
  switch (type) {
    case 'editTitle': {
      const draft = createDraft(store, itemId);
      return store.dispatch(saveDraft({ ...draft, title: `${draft.title}+` }, itemId));
    }
    case 'return':
      return store.dispatch(markItemsReturned([itemId]));
    case 'undo':
      return store.dispatch(reopenItems([itemId]));
    case 'returnOneUnit': {
      const partialReturn = {
        id: randomUUID(),
        quantity: 1,
        returnedOn: selectToday(store.getState()),
      };
      return store.dispatch(
        updateItems([itemId], (item) => recordPartialReturn(item, partialReturn)),
      );
    }
    case 'delete':
      return store.dispatch(itemDeleted(itemId));
  }
}

async function saveItems(
  { store, services }: TestStore,
  operation: SaveOperation,
  today: number,
): Promise<void> {
  const { itemIds, personId, direction, daysUntilDue, reminderKind, customHour } = operation;
  const dueDay = today + (daysUntilDue ?? 0);
  const reminderChoice =
    reminderKind === 'custom' ? convertTimeToInstant(toTime(dueDay, customHour)) : reminderKind;
  for (const itemId of itemIds) {
    const draft = {
      ...chooseReminder(createDraft(store, itemId), reminderChoice),
      direction,
      personId,
      pickedPerson: buildNamedPerson(personId),
      dueOn: daysUntilDue === null ? null : convertDayToDate(dueDay),
    };
    services.idGenerator.createId = () => itemId;
    await store.dispatch(saveDraft(draft, selectItemById(store.getState(), itemId)?.id));
  }
}

/** Returns the values of the Edit form, or of a filled-in Add form when the item does not exist. */
function createDraft(store: AppStore, itemId: string): ItemDraft {
  const state = store.getState();
  const item = selectItemById(state, itemId);
  const defaults = { today: '2027-01-01', currency: 'USD', separators: selectLocale(state) };
  return item === undefined
    ? {
        ...createEmptyDraft(defaults),
        category: 'tools',
        title: itemId,
        quantityText: String(ITEM_QUANTITY),
      }
    : createEditDraft(item, defaults);
}

function buildNamedPerson(personId: string): Person {
  return buildPerson({ id: personId, displayName: personId });
}
