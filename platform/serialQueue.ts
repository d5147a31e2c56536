/** Returns a function that starts each task once the previous one has settled. */
export function createSerialQueue() {
  let lastTask: Promise<unknown> = Promise.resolve();
  return <Result>(task: () => Promise<Result>): Promise<Result> => {
    const result = lastTask.then(task);
    lastTask = result.catch(() => undefined);
    return result;
  };
}

/** React Native keeps one permission listener, so overlapping requests lose an answer. */
export const queuePermissionRequest = createSerialQueue();
