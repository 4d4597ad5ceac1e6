import * as Sentry from '@sentry/react-native';

import type { CrashReporter } from '@/services/crashReporter';

import { createDeviceCrashReporter } from '../deviceCrashReporter';

const HOUR_MS = 3_600_000;
const TITLE = 'Cordless drill';
const NAME = 'Marguerite';
/** The stack parser reads each line after the first as a frame. */
const NOTE = `Left\nat ${NAME} (garage:987654:1)\nspare key in /shed/flowerpot`;
const MESSAGE = `Cannot save ${TITLE} for ${NAME}: ${NOTE}`;
const USER_TEXT_PATTERN = /Cordless|Marguerite|garage|\b987654\b|flowerpot/;

// The real SDK runs with its production transport. Only `fetch` is replaced, to record requests.
const fetchMock = jest.fn();
const defaultErrorHandler = jest.fn();
const enablePromiseRejectionTracker = jest.fn();
let crashReporter: CrashReporter;

function throwUncaught(thrownValue: unknown): void {
  ErrorUtils.getGlobalHandler()(thrownValue, true);
}

function rejectUnhandled(reason: unknown): void {
  const [{ onUnhandled }] = enablePromiseRejectionTracker.mock.calls[0];
  onUnhandled(1, reason);
}

async function getRequestBodies(): Promise<string[]> {
  await jest.advanceTimersByTimeAsync(HOUR_MS);
  return fetchMock.mock.calls.map(([, request]) => request.body);
}

/** An envelope has three lines: its header, the item header and the event. */
async function getSentEvent(): Promise<Sentry.Event> {
  const [body = ''] = await getRequestBodies();
  return JSON.parse(body.split('\n')[2] ?? '');
}

beforeAll(() => {
  jest.useFakeTimers();
  globalThis.fetch = fetchMock;
  // Without `HermesInternal`, the SDK replaces the global `Promise` with a polyfill.
  Object.assign(globalThis, {
    HermesInternal: { hasPromise: () => true, enablePromiseRejectionTracker },
  });
  ErrorUtils.setGlobalHandler(defaultErrorHandler);
});

beforeEach(() => {
  defaultErrorHandler.mockClear();
  fetchMock.mockReset().mockResolvedValue({ status: 200, headers: new Map() });
  Sentry.getIsolationScope().clear();
  crashReporter = createDeviceCrashReporter('https://public@sentry.invalid/1', '1.2.3');
});

describe.each([
  ['an uncaught', throwUncaught],
  ['a rejection with an unhandled', rejectUnhandled],
  ['a reported', (thrownValue: unknown) => crashReporter.reportError(thrownValue)],
])('%s', (_source, raiseError) => {
  test.each([
    ['Error with a multi-line message', new TypeError(MESSAGE)],
    ['Error with a cause', new Error('Save failed', { cause: new Error(MESSAGE) })],
    ['Error with extra properties', Object.assign(new Error('Failed'), { name: NAME, note: NOTE })],
    ['Error with a replaced message', Object.assign(new Error(), { stack: `Error: ${MESSAGE}\n` })],
    ['serialized error', { name: 'Error', message: MESSAGE, stack: new Error(MESSAGE).stack }],
    ['object that contains an Error', { error: new Error(MESSAGE) }],
    ['plain object', { [NAME]: TITLE, note: NOTE }],
    ['string', MESSAGE],
    ['array', [TITLE, NAME]],
    ['null', null],
  ])('%s is sent without user text', async (_kind, thrownValue) => {
    raiseError(thrownValue);

    expect(await getRequestBodies()).toEqual([expect.not.stringMatching(USER_TEXT_PATTERN)]);
  });
});

test('an event contains only the allowed fields', async () => {
  Sentry.setUser({ username: NAME });
  Sentry.setTag('title', TITLE);
  Sentry.setExtra('note', NOTE);
  Sentry.addBreadcrumb({ message: TITLE });

  throwUncaught(new Error(MESSAGE));

  expect(await getSentEvent()).toEqual({
    event_id: expect.any(String),
    timestamp: expect.any(Number),
    level: 'fatal',
    platform: 'javascript',
    release: 'backby@1.2.3',
    environment: 'development',
    exception: expect.any(Object),
    sdk: expect.objectContaining({ settings: { infer_ip: 'never' } }),
  });
});

test('an event keeps the error type and the call sites of a Hermes stack', async () => {
  const stack = `TypeError: ${MESSAGE}\n    at saveItem (address at index.android.bundle:1:4200)`;

  throwUncaught(Object.assign(new TypeError(MESSAGE), { stack }));

  expect((await getSentEvent()).exception?.values).toMatchObject([
    {
      type: 'TypeError',
      mechanism: { type: 'onerror', handled: false },
      // Sentry converts the 0-based bytecode offset to a 1-based column.
      stacktrace: { frames: [{ function: 'saveItem', lineno: 1, colno: 4201 }] },
    },
  ]);
});

test('an uncaught error still reaches the default handler', async () => {
  const error = new Error(MESSAGE);

  throwUncaught(error);
  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(defaultErrorHandler.mock.calls).toEqual([[error, true]]);
});

test('nothing is sent when nothing fails', async () => {
  expect(await getRequestBodies()).toEqual([]);
});

test('an event that is not an error is not sent', async () => {
  Sentry.captureMessage(MESSAGE);

  expect(await getRequestBodies()).toEqual([]);
});

test('an event is not retried when Sentry is unreachable', async () => {
  fetchMock.mockRejectedValue(new TypeError('Network request failed'));

  throwUncaught(new Error(MESSAGE));

  expect(await getRequestBodies()).toHaveLength(1);
});
