import { getDocumentAsync } from 'expo-document-picker';

import type { FileStore } from '../../../src/services/files';

const documentUris = new Map<string, string>();

const readBlob = async (uri: string) => (await fetch(uri)).blob();

/** Files are blobs in memory, and last until the page is reloaded. */
export const files: FileStore = {
  async writeTemporaryFile(_fileName, chunks) {
    const parts: string[] = [];
    for await (const chunk of chunks) parts.push(chunk);
    return URL.createObjectURL(new Blob(parts));
  },
  async writeDocument(fileName, base64) {
    const uri = URL.createObjectURL(await readBlob(`data:application/octet-stream;base64,${base64}`));
    documentUris.set(fileName, uri);
    return uri;
  },
  findDocument: async (fileName) => documentUris.get(fileName) ?? null,
  deleteDocument: async (fileName) => void documentUris.delete(fileName),
  async readBase64(uri) {
    const reader = new FileReader();
    reader.readAsDataURL(await readBlob(uri));
    await new Promise((resolve) => reader.addEventListener('load', resolve));
    return String(reader.result).replace(/^[^,]*,/, '');
  },
  readBytes: async (uri) => new Uint8Array(await (await readBlob(uri)).arrayBuffer()),
  async pickFile(mimeTypes) {
    const asset = (await getDocumentAsync({ type: mimeTypes, base64: false })).assets?.[0];
    return asset ? { uri: asset.uri, name: asset.name, sizeBytes: asset.size ?? 0 } : null;
  },
};
