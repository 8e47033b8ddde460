export type SerialQueue = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Runs tasks one at a time, in order. A task that awaits a later task of the same queue deadlocks. */
export function createSerialQueue(): SerialQueue {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = lastTask.then(task);
    // The rejection belongs to the caller of that task, and must not stop the next one.
    lastTask = result.catch(() => undefined);
    return result;
  };
}
