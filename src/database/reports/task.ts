export interface Progress {
  doneCount: number;
  totalCount: number;
}

/** Long work in short steps. It yields after each step, so that its runner can release the thread. */
export type Task<Result> = Generator<Progress, Result, void>;
