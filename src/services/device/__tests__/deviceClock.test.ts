import { deviceClock } from '../deviceClock';

const MINUTE_MS = 60_000;
const HOUR_MS = 3_600_000;
const IN_ONE_HOUR = new Date('2027-05-10T11:00:00Z');

const callback = jest.fn();

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-05-10T10:00:00Z') });
  callback.mockClear();
});

test('getNow returns the wall-clock time', () => {
  expect(deviceClock.getNow()).toEqual(new Date('2027-05-10T10:00:00Z'));
});

test.each(['2027-05-10T10:00:00.250Z', '2027-05-10T11:00:00.000Z', '2027-06-10T10:00:00.000Z'])(
  'a timer for %s fires once at that time',
  (fireAt) => {
    const fireTimes: string[] = [];
    deviceClock.setTimer(new Date(fireAt), () => fireTimes.push(new Date().toISOString()));

    jest.runAllTimers();

    expect(fireTimes).toEqual([fireAt]);
  },
);

test('a timer in the past does not fire synchronously', () => {
  deviceClock.setTimer(new Date('2027-05-09T10:00:00Z'), callback);

  expect(callback).not.toHaveBeenCalled();
});

test('a timer fires within a minute after the wall clock moves past fireAt', () => {
  deviceClock.setTimer(IN_ONE_HOUR, callback);

  jest.setSystemTime(new Date('2027-05-10T12:00:00Z'));
  jest.advanceTimersByTime(MINUTE_MS);

  expect(callback).toHaveBeenCalledTimes(1);
});

test('a timer does not fire early after the wall clock moves back', () => {
  deviceClock.setTimer(IN_ONE_HOUR, callback);

  jest.setSystemTime(new Date('2027-05-10T09:00:00Z'));
  jest.advanceTimersByTime(HOUR_MS);

  expect(callback).not.toHaveBeenCalled();
});

test('a timer that is cancelled after several timeouts does not fire', () => {
  const cancelTimer = deviceClock.setTimer(IN_ONE_HOUR, callback);
  jest.advanceTimersByTime(5 * MINUTE_MS);

  cancelTimer();
  jest.runAllTimers();

  expect(callback).not.toHaveBeenCalled();
});
