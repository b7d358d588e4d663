import type { Progress, Task } from '../../database/reports';
import { createSliceTimer } from '../../sync/runtime/slices';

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

export function assertNotCancelled(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new TaskCancelledError();
}

export async function runTask<Result>(
  task: Task<Result>,
  { signal, onProgress }: TaskOptions = {},
): Promise<Result> {
  const timer = createSliceTimer();
  for (;;) {
    const step = task.next();
    if (step.done) return step.value;
    if (timer.isSliceUsed()) {
      onProgress?.(step.value);
      await timer.endSlice();
    }
    assertNotCancelled(signal);
  }
}

/** Yields the text of `chunks` once for each time slice, because every write opens the file again. */
export async function* streamChunks(
  chunks: Iterable<FileChunk>,
  { signal, onProgress }: TaskOptions = {},
): AsyncGenerator<string> {
  const timer = createSliceTimer();
  let sliceText = '';
  for (const { text, doneCount, totalCount } of chunks) {
    sliceText += text;
    if (timer.isSliceUsed()) {
      yield sliceText;
      sliceText = '';
      onProgress?.({ doneCount, totalCount });
      await timer.endSlice();
    }
    assertNotCancelled(signal);
  }
  yield sliceText;
}
