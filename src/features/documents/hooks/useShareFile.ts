import { useServices } from '../../../services';
import { attemptSharing } from '../services/sharing/attemptSharing';
import { sanitizeFileName } from '../services/sharing/fileNames';

export interface FileRequest {
  /** With its extension. */
  fileName: string;
  mimeType: string;
  chunks: Iterable<string> | AsyncIterable<string>;
}

/** Returns a function that writes a text file and opens the system share sheet with it. */
export function useShareFile() {
  const { feedback, files, sharing } = useServices();

  return function shareFile(request: FileRequest): Promise<boolean> {
    return attemptSharing(feedback, async () => {
      const fileName = sanitizeFileName(request.fileName);
      const uri = await files.writeTemporaryFile(fileName, request.chunks);
      await sharing.shareFile({ uri, fileName, mimeType: request.mimeType });
    });
  };
}
