/** Files in the app's private storage, addressed by URI. */
export interface FileStore {
  /** Writes a file to share. The system may delete it later. Returns its URI. */
  writeTemporaryFile(fileName: string, chunks: Iterable<string> | AsyncIterable<string>): Promise<string>;
  /** Writes a file that lasts until it is deleted. Returns its URI. */
  writeDocument(fileName: string, base64: string): Promise<string>;
  /** Returns the URI of a file written by `writeDocument`, or null when there is none. */
  findDocument(fileName: string): Promise<string | null>;
  deleteDocument(fileName: string): Promise<void>;
  readBase64(uri: string): Promise<string>;
  readBytes(uri: string): Promise<Uint8Array>;
  /** Opens the system's file picker. Returns null when the user cancels. */
  pickFile(mimeTypes: string[]): Promise<{ uri: string; name: string; sizeBytes: number } | null>;
}
