/** Runs the fake timers, and resolves with the result or the error of `operation`. */
export async function runWithAllTimers(operation) {
  const result = operation.catch((error) => error);
  await jest.runAllTimersAsync();
  return result;
}
