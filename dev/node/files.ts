import type { FileStore } from '../../src/services/files';

export interface MemoryFileStore extends FileStore {
  /** File contents by URI. */
  contents: Map<string, Buffer>;
  /** Sets the file that the next `pickFile` call returns. */
  setPickedFile(name: string, content: Buffer): void;
}

export function createMemoryFileStore(): MemoryFileStore {
  const contents = new Map<string, Buffer>();
  const getDocumentUri = (fileName: string) => `memory://documents/${fileName}`;
  let pickedFile: Awaited<ReturnType<FileStore['pickFile']>> = null;

  function readFile(uri: string): Buffer {
    const content = contents.get(uri);
    if (!content) throw new Error(`No file exists at uri "${uri}"`);
    return content;
  }

  function writeFile(uri: string, content: Buffer): string {
    contents.set(uri, content);
    return uri;
  }

  return {
    contents,
    setPickedFile(name, content) {
      pickedFile = { name, uri: writeFile(`memory://picked/${name}`, content), sizeBytes: content.length };
    },
    async writeTemporaryFile(fileName, chunks) {
      const buffers: Buffer[] = [];
      for await (const chunk of chunks) buffers.push(Buffer.from(chunk));
      return writeFile(`memory://cache/${fileName}`, Buffer.concat(buffers));
    },
    writeDocument: async (fileName, base64) =>
      writeFile(getDocumentUri(fileName), Buffer.from(base64, 'base64')),
    findDocument: async (fileName) =>
      contents.has(getDocumentUri(fileName)) ? getDocumentUri(fileName) : null,
    deleteDocument: async (fileName) => void contents.delete(getDocumentUri(fileName)),
    readBase64: async (uri) => readFile(uri).toString('base64'),
    readBytes: async (uri) => new Uint8Array(readFile(uri)),
    pickFile: async () => pickedFile,
  };
}
