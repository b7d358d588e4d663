export interface Mutex {
  /** Runs `task` after every earlier task has settled. Not reentrant. */
  runExclusive<Result>(task: () => Result | Promise<Result>): Promise<Result>;
}

export function createMutex(): Mutex {
  let lastTask: Promise<unknown> = Promise.resolve();
  return {
    runExclusive(task) {
      const result = lastTask.then(task);
      lastTask = result.catch(() => undefined);
      return result;
    },
  };
}
