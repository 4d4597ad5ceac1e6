export interface TaskQueue {
  /** Runs `task` after every earlier task has settled, and settles with its result. */
  enqueueTask<Result>(task: () => Promise<Result>): Promise<Result>;
}

export function createTaskQueue(): TaskQueue {
  let lastResult: Promise<unknown> = Promise.resolve();
  return {
    enqueueTask(task) {
      const result = lastResult.then(task, task);
      lastResult = result;
      return result;
    },
  };
}
