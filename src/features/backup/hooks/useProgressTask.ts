import { useState } from 'react';

import { useServices } from '@/services/useServices';

import { CancellationError, createProgressReporter, type ReportProgress } from '../model/progress';

export interface ProgressTask {
  title: string;
  percentage: number;
  isCancelling: boolean;
  onCancel: () => void;
}

/** Resolves to the result of `operation`, or to null when the user cancels it. */
export type RunTask = <Result>(
  title: string,
  operation: (reportProgress: ReportProgress) => Promise<Result>,
) => Promise<Result | null>;

/** `task` describes the running operation, and is null while there is none. */
export function useProgressTask(): { task: ProgressTask | null; runTask: RunTask } {
  const { clock } = useServices();
  const [task, setTask] = useState<ProgressTask | null>(null);

  function updateTask(changes: Partial<ProgressTask>): void {
    setTask((current) => current && { ...current, ...changes });
  }

  const runTask: RunTask = async (title, operation) => {
    const controller = new AbortController();
    const reportProgress = createProgressReporter(clock, controller.signal, (fraction) => {
      updateTask({ percentage: Math.floor(fraction * 100) });
    });
    function cancelTask(): void {
      controller.abort();
      updateTask({ isCancelling: true });
    }

    setTask({ title, percentage: 0, isCancelling: false, onCancel: cancelTask });
    try {
      return await operation(reportProgress);
    } catch (error) {
      if (error instanceof CancellationError) {
        return null;
      }
      throw error;
    } finally {
      setTask(null);
    }
  };

  return { task, runTask };
}
