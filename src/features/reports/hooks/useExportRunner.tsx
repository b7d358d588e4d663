import { useEffect, useRef, useState } from 'react';

import { Button, ProgressBar, Sheet } from '../../../components';
import type { Progress } from '../../../database/reports';
import { useTranslation } from '../../../i18n';
import { useServices } from '../../../services';
import { attemptSharing } from '../../documents/services/sharing/attemptSharing';
import { sanitizeFileName } from '../../documents/services/sharing/fileNames';
import { useBooks } from '../../session';
import { streamChunks, TaskCancelledError, type FileChunk, type TaskOptions } from '../../tasks/runTask';

/** Stops an export with `userMessage`, which is translated. */
export class ExportRefusedError extends Error {
  constructor(readonly userMessage: string) {
    super(`export was refused with userMessage "${userMessage}"`);
  }
}

/** Runs one export at a time. `progressSheet` appears once the export has outlasted a time slice. */
export function useExportRunner() {
  const { t } = useTranslation();
  const books = useBooks();
  const { feedback, files, sharing } = useServices();
  const [progress, setProgress] = useState<Progress | null>(null);
  const controllerRef = useRef<AbortController | null>(null);
  const cancelExport = () => controllerRef.current?.abort();

  useEffect(() => () => controllerRef.current?.abort(), []);

  /** Resolves with null after a cancellation, or after it has shown why the export failed. */
  async function runExport<Result>(
    createResult: (options: TaskOptions) => Promise<Result>,
  ): Promise<Result | null> {
    if (controllerRef.current) return null;
    controllerRef.current = new AbortController();
    try {
      if (books.store.getState().status.historyProgress)
        throw new ExportRefusedError(t('reports.export.restoring'));
      return await createResult({ signal: controllerRef.current.signal, onProgress: setProgress });
    } catch (error) {
      if (error instanceof TaskCancelledError) return null;
      feedback.showToast(
        error instanceof ExportRefusedError ? error.userMessage : t('reports.export.failed'),
      );
      return null;
    } finally {
      controllerRef.current = null;
      setProgress(null);
    }
  }

  /** Exports a text file, then opens the share sheet. `writeContent` passes the chunks to `writeFile`. */
  async function exportFile(
    file: { fileName: string; mimeType: string },
    writeContent: (
      writeFile: (chunks: Iterable<FileChunk>) => Promise<string>,
      options: TaskOptions,
    ) => Promise<string>,
  ): Promise<void> {
    const fileName = sanitizeFileName(file.fileName);
    const uri = await runExport((options) =>
      writeContent((chunks) => files.writeTemporaryFile(fileName, streamChunks(chunks, options)), options),
    );
    if (uri !== null) await attemptSharing(feedback, () => sharing.shareFile({ ...file, fileName, uri }));
  }

  const progressSheet = progress && (
    <Sheet title={t('reports.export.preparing')} onClose={cancelExport}>
      <ProgressBar {...progress} />
      <Button variant="text" label={t('common.cancel')} onPress={cancelExport} />
    </Sheet>
  );
  return { runExport, exportFile, progressSheet };
}
