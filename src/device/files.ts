import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';

import type { FileStore } from '../services/files';

const getDocumentFile = (fileName: string) => new File(Paths.document, fileName);

export const files: FileStore = {
  async writeTemporaryFile(fileName, chunks) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    for await (const chunk of chunks) file.write(chunk, { append: true });
    return file.uri;
  },
  async writeDocument(fileName, base64) {
    const file = getDocumentFile(fileName);
    file.create({ overwrite: true });
    file.write(base64, { encoding: 'base64' });
    return file.uri;
  },
  async findDocument(fileName) {
    const file = getDocumentFile(fileName);
    return file.exists ? file.uri : null;
  },
  async deleteDocument(fileName) {
    const file = getDocumentFile(fileName);
    if (file.exists) file.delete();
  },
  readBase64: (uri) => new File(uri).base64(),
  readBytes: (uri) => new File(uri).bytes(),
  async pickFile(mimeTypes) {
    const asset = (await getDocumentAsync({ type: mimeTypes })).assets?.[0];
    return asset ? { uri: asset.uri, name: asset.name, sizeBytes: new File(asset.uri).size } : null;
  },
};
