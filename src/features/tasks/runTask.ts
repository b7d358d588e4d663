import type { Progress, Task } from '../../database/reports';

export interface TaskOptions {
  signal?: AbortSignal;
  onProgress?: (progress: Progress) => void;
}

/** A part of a file, and how much of the file precedes it. */
export interface FileChunk extends Progress {
  text: string;
}

export class TaskCancelledError extends Error {
  constructor() {
    super('signal was aborted before the task finished');
  }
}

/** Well under the 50 ms that the UI may wait, because the last step of a slice overruns it. */
const SLICE_MS = 15;

/** Returns a function to await between steps. It releases the thread once the time slice is used. */
function createThrottle({ signal, onProgress }: TaskOptions) {
  let sliceStartMs = performance.now();
  return async function yieldWhenDue({ doneCount, totalCount }: Progress): Promise<void> {
    if (performance.now() - sliceStartMs >= SLICE_MS) {
      onProgress?.({ doneCount, totalCount });
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceStartMs = performance.now();
    }
    if (signal?.aborted) throw new TaskCancelledError();
  };
}

export async function runTask<Result>(task: Task<Result>, options: TaskOptions = {}): Promise<Result> {
  const yieldWhenDue = createThrottle(options);
  for (;;) {
    const step = task.next();
    if (step.done) return step.value;
    await yieldWhenDue(step.value);
  }
}

/** Passes the text of `chunks` on to a file writer, as `runTask` runs a task. */
export async function* streamChunks(
  chunks: Iterable<FileChunk>,
  options: TaskOptions = {},
): AsyncGenerator<string> {
  const yieldWhenDue = createThrottle(options);
  for (const chunk of chunks) {
    yield chunk.text;
    await yieldWhenDue(chunk);
  }
}
