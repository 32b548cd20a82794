import type { PayloadCodec } from './payloadCodec';
import type { Transaction } from '../../db/database';
import { putPortableNotes, readPortableNotes } from '../../db/portableNotes';
import {
  readSyncRows,
  type SyncedVersion,
  writeHolds,
  writeSyncedVersions,
} from '../../db/syncState';
import { i18n } from '../../i18n';
import { indexById } from '../../model/collections';
import type { PortableNote } from '../../model/portableNote';
import { mergeRemoteNote } from '../../model/syncMerge';
import type { NoteDocument } from '../../ports/cloud';

/** Reads the local notes in the same transaction that replaces them, so no edit can slip between. */
export async function mergeDocuments(
  transaction: Transaction,
  documents: readonly NoteDocument[],
  codec: PayloadCodec,
  createId: () => string,
): Promise<void> {
  const rows = indexById(
    await readSyncRows(
      transaction,
      documents.map(({ id }) => id),
    ),
  );
  const newerDocuments = documents.filter(
    ({ id, syncVersion }) => syncVersion > (rows.get(id)?.syncVersion ?? 0),
  );
  if (newerDocuments.length === 0) return;

  const dirtyIds = newerDocuments.map(({ id }) => id).filter((id) => rows.get(id)?.dirty);
  const dirtyNotes = indexById(await readPortableNotes(transaction, dirtyIds));
  const notes: PortableNote[] = [];
  const versions: SyncedVersion[] = [];
  const unreadableIds: string[] = [];

  const remoteNotes = await Promise.all(
    newerDocuments.map((document) => codec.decryptNote(document)),
  );
  for (const [index, { id, syncVersion }] of newerDocuments.entries()) {
    const remoteNote = remoteNotes[index];
    if (!remoteNote) {
      unreadableIds.push(id);
      continue;
    }

    const { note, isDirty, conflictedCopy } = mergeRemoteNote(
      dirtyNotes.get(id),
      remoteNote,
      i18n.t('note.conflictSuffix'),
    );
    notes.push(note);
    versions.push({ id, syncVersion, cleanUpdatedAt: isDirty ? null : note.updatedAt });

    const isNewCopy =
      conflictedCopy && (await readSyncRows(transaction, [conflictedCopy.id])).length === 0;
    if (isNewCopy) notes.unshift(conflictedCopy);
  }

  // Copies come first, so that the cloud's version of the same copy is the one that stays.
  await putPortableNotes(transaction, [...indexById(notes).values()], createId);
  await writeSyncedVersions(transaction, versions);
  await writeHolds(transaction, unreadableIds, 'unreadable');
}
