export type TaskQueue = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs its tasks one at a time, in call order. */
export function createTaskQueue(): TaskQueue {
  let queueTail: Promise<unknown> = Promise.resolve();
  return function enqueueTask(task) {
    const result = queueTail.then(task);
    queueTail = Promise.allSettled([result]);
    return result;
  };
}

/** Returns a function that enqueues `task`, or joins a run of it that has not started yet. */
export function coalesceTask<Result>(
  enqueueTask: TaskQueue,
  task: () => Promise<Result>,
): () => Promise<Result> {
  let pendingRun: Promise<Result> | null = null;
  return function requestRun() {
    pendingRun ??= enqueueTask(() => {
      pendingRun = null;
      return task();
    });
    return pendingRun;
  };
}
