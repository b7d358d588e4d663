import { hasPermission } from '../../../domain';
import { useBooks } from '../../session';
import { createDataExportChunks } from '../export/allData';
import { useExportRunner } from './useExportRunner';

/** The owner's export of all of the business's data. Render `progressSheet` in the calling screen. */
export function useExportAllData() {
  const books = useBooks();
  const { exportFile, progressSheet } = useExportRunner();

  async function exportAllData(): Promise<void> {
    const { business, member, members } = books.store.getState();
    if (!hasPermission(member.role, 'manage')) return;
    const file = {
      fileName: `Tarazu ${books.getToday()} ${business.name}.json`,
      mimeType: 'application/json',
    };
    await exportFile(file, (writeFile) =>
      writeFile(createDataExportChunks(books.database, { exportedAt: books.getNow(), business, members })),
    );
  }

  return { exportAllData, progressSheet };
}
