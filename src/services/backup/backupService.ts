import { lightFormat } from 'date-fns/lightFormat';

import {
  assertBackupSize,
  type BackupContents,
  type BackupFile,
  decryptBackup,
  encryptBackup,
  parseBackupFile,
} from './backupFile';
import { type Clash, planRestore } from './restorePlan';
import { readCalendarLinks, writeCalendarLink } from '../../db/calendarLinks';
import type { Transaction } from '../../db/database';
import { findOrInsertLabel, readLabels } from '../../db/labels';
import { encodeAttributes } from '../../db/noteColumns';
import { selectNoteIds } from '../../db/noteReads';
import { recordLocalChange } from '../../db/noteWrites';
import { putPortableNotes, readPortableNotes } from '../../db/portableNotes';
import { writeSettings } from '../../db/settings';
import { insertVersion } from '../../db/versions';
import { i18n } from '../../i18n';
import { splitIntoBatches } from '../../model/collections';
import { buildConflictedCopy } from '../../model/conflicts';
import { AppError } from '../../model/errors';
import { isAwaitingEncryption } from '../../model/note';
import type { PortableNote } from '../../model/portableNote';
import type { Bytes } from '../../ports/crypto';
import type { ServiceContext } from '../context';

const BATCH_SIZE = 500;

export type ClashDecision = 'replace' | 'keepBoth';
export type ProgressListener = (doneCount: number, totalCount: number) => void;

export interface RestoreCounts {
  added: number;
  replaced: number;
  unchanged: number;
}

export class BackupService {
  constructor(private readonly context: ServiceContext) {}

  async buildBackup(password: string, onProgress?: ProgressListener): Promise<Bytes> {
    const { cipher, database, settings } = this.context;

    const contents = await database.read(async (reader): Promise<BackupContents> => {
      const noteIds = await selectNoteIds(reader, 'WHERE NOT purged');
      const notes: PortableNote[] = [];
      for (const batch of splitIntoBatches(noteIds, BATCH_SIZE)) {
        notes.push(...(await readPortableNotes(reader, batch)));
        onProgress?.(notes.length, noteIds.length);
      }
      return {
        notes,
        labels: (await readLabels(reader)).map((label) => label.name),
        colorNames: settings.getState().colorNames,
      };
    });

    // A locked note that still awaits encryption would be readable with the backup password alone.
    if (contents.notes.some(isAwaitingEncryption)) throw new AppError('unlockRequired');
    return encryptBackup(cipher, contents, password, database.getTime());
  }

  /** Resolves to false if the user cancels the choice of location. */
  async saveBackup(password: string, onProgress?: ProgressListener): Promise<boolean> {
    const { changeSettings, database, device, runSystemUi } = this.context;
    const bytes = await this.buildBackup(password, onProgress);
    const now = database.getTime();

    const isSaved = await runSystemUi(() =>
      device.documents.saveDocument(
        `Tickfold ${lightFormat(now, 'yyyy-MM-dd HH.mm.ss')}.tickfold`,
        bytes,
      ),
    );
    if (isSaved) await changeSettings({ lastBackupAt: now });
    return isSaved;
  }

  async pickBackup(): Promise<BackupFile | null> {
    const document = await this.context.runSystemUi(() =>
      this.context.device.documents.pickDocument(),
    );
    if (!document) return null;

    assertBackupSize(document.byteCount);
    return parseBackupFile(await document.readBytes());
  }

  /** Asks about every clash, then writes in one transaction. With no decision it changes nothing. */
  async restoreBackup(
    file: BackupFile,
    password: string,
    decideClash: (clash: Clash, remainingCount: number) => Promise<ClashDecision | undefined>,
    onProgress?: ProgressListener,
  ): Promise<RestoreCounts | null> {
    const { cipher, database } = this.context;
    const contents = await decryptBackup(cipher, file, password);

    const plan = await database.read((reader) => planRestore(reader, contents.notes));
    // Replacing a locked note cannot be undone, so without the PIN both are kept.
    const clashes = plan.clashes.filter(
      ({ local }) => !local.locked || this.context.keyring.isUnlocked,
    );
    const approvedRevisions = new Map<string, string>();
    for (const [index, clash] of clashes.entries()) {
      const decision = await decideClash(clash, clashes.length - index);
      if (!decision) return null;
      if (decision === 'replace') approvedRevisions.set(clash.local.id, clash.local.textRevision);
    }

    // A note whose text changed while the user was deciding is kept, not replaced.
    const shouldReplace = ({ local }: Clash): boolean =>
      approvedRevisions.get(local.id) === local.textRevision;
    return database.write((transaction) =>
      this.writeContents(transaction, contents, shouldReplace, onProgress),
    );
  }

  private async writeContents(
    transaction: Transaction,
    { notes, labels, colorNames }: BackupContents,
    shouldReplace: (clash: Clash) => boolean,
    onProgress?: ProgressListener,
  ): Promise<RestoreCounts> {
    const { createId } = this.context.device.crypto;
    const localColorNames = Object.entries(this.context.settings.getState().colorNames).filter(
      ([, name]) => name !== '',
    );
    await writeSettings(transaction, {
      colorNames: { ...colorNames, ...Object.fromEntries(localColorNames) },
    });
    for (const name of labels) await findOrInsertLabel(transaction, { id: createId(), name });

    let added = 0;
    let replaced = 0;
    for (const [index, batch] of splitIntoBatches(notes, BATCH_SIZE).entries()) {
      const { additions, clashes, revivedIds } = await planRestore(transaction, batch);
      const replacements = clashes.filter(shouldReplace);
      const copies = clashes
        .filter((clash) => !shouldReplace(clash))
        .map(({ local, restored, copyId }) => ({
          ...buildConflictedCopy(restored, i18n.t('note.backupSuffix')),
          id: copyId,
          locked: restored.locked || local.locked,
        }));

      await putPortableNotes(transaction, [...additions, ...copies], createId);
      await this.replaceNotes(transaction, replacements);
      for (const link of await readCalendarLinks(transaction, [...revivedIds.keys()])) {
        // The event's marker names the old id, so the note can follow the event but not write to it.
        await writeCalendarLink(transaction, {
          ...link,
          noteId: revivedIds.get(link.noteId) ?? link.noteId,
          isOwned: false,
        });
      }
      added += additions.length + copies.length;
      replaced += replacements.length;
      onProgress?.(index * BATCH_SIZE + batch.length, notes.length);
    }
    return { added, replaced, unchanged: notes.length - added - replaced };
  }

  /** A replacement is a new local change. It never unlocks a note, and the old text stays a version. */
  private async replaceNotes(transaction: Transaction, clashes: readonly Clash[]): Promise<void> {
    for (const { local } of clashes) await insertVersion(transaction, local);

    const notes = clashes.map(({ local, restored }) => ({
      ...restored,
      locked: restored.locked || local.locked,
      versionVector: local.versionVector,
      updatedAt: local.updatedAt,
    }));
    await putPortableNotes(transaction, notes, this.context.device.crypto.createId);
    for (const { id, date } of notes)
      await recordLocalChange(transaction, [id], encodeAttributes({ date }), {
        isTextChange: true,
      });
  }
}
