import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File } from 'expo-file-system';

import { getLibraryErrorCode } from '../model/errors';
import type { DocumentPort } from '../ports/documents';

export const documents: DocumentPort = {
  async saveDocument(fileName, bytes) {
    try {
      const directory = await Directory.pickDirectoryAsync();
      directory.createFile(fileName, 'application/octet-stream').write(bytes);
      return true;
    } catch (error) {
      // The picker reports a cancel as an error, under a different code on each platform.
      if (getLibraryErrorCode(error).endsWith('_CANCELLED')) return false;
      throw error;
    }
  },

  async pickDocument() {
    const asset = (await getDocumentAsync()).assets?.[0];
    if (!asset) return null;

    const file = new File(asset.uri);
    return { byteCount: file.size, readBytes: () => file.bytes() };
  },
};
