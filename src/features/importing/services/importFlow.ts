import { createStore } from 'zustand/vanilla';

import type { Progress } from '../../../database/reports';
import { formatCount } from '../../../domain';
import { i18n } from '../../../i18n';
import type { FileStore } from '../../../services/files';
import type { Books } from '../../../sync/types';
import { getSaveErrorMessage } from '../../session/saving';
import { runTask, TaskCancelledError, type TaskOptions } from '../../tasks/runTask';
import type { ImportKind } from './fields';
import { getFileErrorMessage } from './messages';
import { countRowsToSave, planImport } from './plan';
import { savePlan } from './savePlan';
import { suggestSettings, updateSettings } from './settings';
import { assertFileSize } from './table/limits';
import { readTable, type Table } from './table/readTable';
import type { ImportPlan, ImportSettings } from './types';

/** Android labels CSV files inconsistently, and one from a chat app often has no specific type. */
const MIME_TYPES = [
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  'text/csv',
  'text/comma-separated-values',
  'text/tab-separated-values',
  'text/plain',
  'application/csv',
  'application/vnd.ms-excel',
  'application/octet-stream',
];

interface PickedFile {
  uri: string;
  name: string;
}

/** A file that has been read, and the user's answers about it. */
export interface ImportDraft {
  file: PickedFile;
  table: Table;
  settings: ImportSettings;
}

export type Activity = 'reading' | 'planning' | 'saving';

export type ImportStep =
  | { name: 'start' }
  | { name: 'columns'; draft: ImportDraft }
  | { name: 'preview' | 'result'; draft: ImportDraft; plan: ImportPlan };

export interface ImportState {
  step: ImportStep;
  /** Long work in progress, which is shown in place of `step`. */
  work: { activity: Activity; progress: Progress } | null;
  errorMessage: string | null;
}

export type ImportFlow = ReturnType<typeof createImportFlow>;

/** The steps of the Import screen: choose a file, match its columns, check its rows, and save them. */
export function createImportFlow(books: Books, files: FileStore) {
  const store = createStore<ImportState>(() => ({ step: { name: 'start' }, work: null, errorMessage: null }));
  let abortController = new AbortController();
  let isDisposed = false;

  const showStep = (step: ImportStep, errorMessage: string | null = null) =>
    store.setState({ step, work: null, errorMessage });

  function startWork(activity: Activity, totalCount: number): TaskOptions {
    abortController.abort();
    abortController = new AbortController();
    const onProgress = (progress: Progress) => store.setState({ work: { activity, progress } });
    onProgress({ doneCount: 0, totalCount });
    return { signal: abortController.signal, onProgress };
  }

  function endWork(error: unknown, errorMessage: string) {
    showStep(store.getState().step, error instanceof TaskCancelledError ? null : errorMessage);
  }

  async function readFile(file: PickedFile, kind: ImportKind, sheetIndex?: number) {
    const options = startWork('reading', 0);
    try {
      const table = await runTask(readTable(await files.readBytes(file.uri), kind, sheetIndex), options);
      showStep({ name: 'columns', draft: { file, table, settings: suggestSettings(table) } });
    } catch (error) {
      endWork(error, getFileErrorMessage(error));
    }
  }

  async function pickFile(kind: ImportKind) {
    try {
      const file = await files.pickFile(MIME_TYPES);
      if (!file) return;
      assertFileSize(file.sizeBytes);
      await readFile(file, kind);
    } catch (error) {
      endWork(error, getFileErrorMessage(error));
    }
  }

  async function checkRows(draft: ImportDraft, errorMessage: string | null = null) {
    showStep({ name: 'columns', draft });
    const options = startWork('planning', draft.table.rows.length);
    try {
      const plan = await runTask(planImport(books, draft.table, draft.settings), options);
      showStep({ name: 'preview', draft, plan }, errorMessage);
    } catch (error) {
      endWork(error, i18n.t('importing.checkFailed'));
    }
  }

  /** After a stop or a failure the rows are checked again, so that the preview shows what is left. */
  async function saveRows(draft: ImportDraft, plan: ImportPlan) {
    if (store.getState().work) return;
    const total = countRowsToSave(plan);
    try {
      await savePlan(books, plan, startWork('saving', total));
      showStep({ name: 'result', draft, plan });
    } catch (error) {
      if (isDisposed) return;
      const doneCount = store.getState().work?.progress.doneCount ?? 0;
      const counts = { done: formatCount(doneCount), total: formatCount(total) };
      const messages = [
        error instanceof TaskCancelledError ? '' : getSaveErrorMessage(error),
        doneCount > 0 ? i18n.t('importing.progress.stopped', counts) : '',
      ];
      await checkRows(draft, messages.join(' ').trim() || null);
    }
  }

  return {
    store,
    showStep,
    pickFile,
    checkRows,
    saveRows,
    selectSheet: ({ file, table }: ImportDraft, sheetIndex: number) => readFile(file, table.kind, sheetIndex),
    changeSettings(draft: ImportDraft, changes: Partial<ImportSettings>) {
      showStep({
        name: 'columns',
        draft: { ...draft, settings: updateSettings(draft.table, draft.settings, changes) },
      });
    },
    stopWork: () => abortController.abort(),
    /** Returns the function that ends the flow's work when its screen closes. */
    attachScreen() {
      isDisposed = false;
      return () => {
        isDisposed = true;
        abortController.abort();
      };
    },
  };
}
