import { File, Paths } from 'expo-file-system';

import type { FileStore } from '../src/ports/files';

/** The real store, in the app's cache directory. It is the one file from dev/ that a release includes. */
export const deviceFileStore: FileStore = {
  async put(fileName, bytes) {
    const file = new File(Paths.cache, 'exports', fileName);
    file.create({ intermediates: true, overwrite: true });
    file.write(bytes);
    return file.uri;
  },

  get: (uri) => new File(uri).bytes(),

  async remove(uri) {
    const file = new File(uri);
    if (file.exists) file.delete();
  },
};
