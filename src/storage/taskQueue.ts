/** Runs `task` after every task enqueued before it has settled, and returns its result. */
export type EnqueueTask = <Result>(task: () => Promise<Result>) => Promise<Result>;

export function createTaskQueue(): EnqueueTask {
  let lastTask: Promise<unknown> = Promise.resolve();

  return function enqueueTask(task) {
    const result = lastTask.then(task);
    // The caller handles a rejection through `result`; the next task starts either way.
    lastTask = result.catch(() => undefined);
    return result;
  };
}
