import { createFakeClock } from '../fakeClock';

test('advanceBy fires due timers in order, each at its own time', () => {
  const clock = createFakeClock(new Date(0));
  const fireTimes: number[] = [];
  for (const fireTime of [300, 100, 900]) {
    clock.setTimer(new Date(fireTime), () => fireTimes.push(clock.getNow().getTime()));
  }

  clock.advanceBy(500);

  expect(fireTimes).toEqual([100, 300]);
});

test('advanceBy fires a due timer that another timer sets', () => {
  const clock = createFakeClock(new Date(0));
  const callback = jest.fn();
  clock.setTimer(new Date(100), () => clock.setTimer(new Date(200), callback));

  clock.advanceBy(500);

  expect(callback).toHaveBeenCalledTimes(1);
});

test('a cancelled timer does not fire', () => {
  const clock = createFakeClock(new Date(0));
  const callback = jest.fn();
  const cancelTimer = clock.setTimer(new Date(100), callback);

  cancelTimer();
  clock.advanceBy(500);

  expect(callback).not.toHaveBeenCalled();
});
