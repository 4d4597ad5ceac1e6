import { setImmediate } from 'node:timers/promises';

import { createTaskQueue } from '../taskQueue';

test('a task starts after the previous one has finished', async () => {
  const queue = createTaskQueue();
  const finishedTasks: string[] = [];

  await Promise.all([
    queue.enqueueTask(async () => finishedTasks.push(await setImmediate('slow'))),
    queue.enqueueTask(async () => finishedTasks.push('fast')),
  ]);

  expect(finishedTasks).toEqual(['slow', 'fast']);
});

test('a rejection reaches its own caller only', async () => {
  const queue = createTaskQueue();

  const results = await Promise.allSettled([
    queue.enqueueTask(() => Promise.reject(new Error('Injected failure'))),
    queue.enqueueTask(() => Promise.resolve(42)),
  ]);

  expect(results).toMatchObject([{ status: 'rejected' }, { status: 'fulfilled', value: 42 }]);
});
