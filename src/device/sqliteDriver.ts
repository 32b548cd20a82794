import { Directory, File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';

import type { DatabaseDriver } from './encryptedDatabase';

const DATABASE_NAME = 'tickfold.db';
// The main file is last, so an interrupted operation never leaves a log beside a new database.
const FILE_ENDINGS = ['-wal', '-shm', ''];

function getFile(name: string): File {
  return new File(new Directory(Paths.document, 'SQLite'), name);
}

export const sqliteDriver: DatabaseDriver = {
  hasFile: () => getFile(DATABASE_NAME).exists,

  openFile: () => openDatabaseAsync(DATABASE_NAME),

  async deleteFile() {
    for (const ending of FILE_ENDINGS) {
      const file = getFile(DATABASE_NAME + ending);
      if (file.exists) file.delete();
    }
  },

  async renameFile(suffix) {
    for (const ending of FILE_ENDINGS) {
      const file = getFile(DATABASE_NAME + ending);
      if (file.exists) await file.move(getFile(`${DATABASE_NAME}.${suffix}${ending}`));
    }
  },
};
