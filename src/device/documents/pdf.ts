import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';

import type { PdfRenderer } from '../../services/documents';

const A4_POINTS = { width: 595, height: 842 };

/** iOS rejects with this code when the user closes the preview without printing. */
const DISMISSED_ERROR_CODE = 'ERR_PRINT_INCOMPLETE';

export const pdf: PdfRenderer = {
  async createFile(html, fileName) {
    // Android would otherwise apply the system's font size, and the pages would overflow.
    const { uri } = await printToFileAsync({ html, ...A4_POINTS, textZoom: 100 });
    const namedFile = new File(Paths.cache, fileName);
    if (namedFile.exists) namedFile.delete();
    new File(uri).move(namedFile);
    return namedFile.uri;
  },
  async showPreview(uri) {
    try {
      await printAsync({ uri });
    } catch (error) {
      const isDismissed = error instanceof Error && 'code' in error && error.code === DISMISSED_ERROR_CODE;
      if (!isDismissed) throw error;
    }
  },
};
