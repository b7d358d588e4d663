/** Rejects when `operation` has not settled within `timeoutMs`. The operation itself keeps running. */
export function applyTimeout<Result>(operation: Promise<Result>, timeoutMs: number): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`The printer did not respond within timeoutMs (${timeoutMs})`)),
      timeoutMs,
    );
    operation.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
