import { mergeDocuments } from './mergeDocuments';
import type { PayloadCodec } from './payloadCodec';
import { readPortableNotes } from '../../db/portableNotes';
import {
  readHolds,
  readSyncRows,
  readUploadableIds,
  writeHolds,
  writeSyncedVersions,
} from '../../db/syncState';
import { indexById, splitIntoBatches } from '../../model/collections';
import { AppError, hasErrorCode } from '../../model/errors';
import { isAwaitingEncryption } from '../../model/note';
import type { CloudStore, DocumentPage, NoteDocument } from '../../ports/cloud';
import type { ServiceContext } from '../context';

/** A write can become visible after a later one, so each pull reaches back this far. */
const PULL_OVERLAP_MS = 60_000;
const MAX_PAYLOAD_LENGTH = 1_000_000;
const MAX_BATCH_PAYLOAD_LENGTH = 2_500_000;
const MAX_BATCH_SIZE = 200;
const MAX_CONFLICT_RETRIES = 3;

/** Marks the database changes that sync itself makes. */
export const SYNC_ORIGIN = {};

interface Upload {
  document: NoteDocument;
  updatedAt: number;
}

interface SyncRunOptions {
  cloudStore: CloudStore;
  codec: PayloadCodec;
  flushEditors: () => Promise<void>;
  onNotesTransferred: (noteCount: number) => void;
}

/** One pull and push. */
export class SyncRun {
  constructor(
    private readonly context: ServiceContext,
    private readonly options: SyncRunOptions,
  ) {}

  /** Returns the new cursor: the newest server time that has been merged. */
  async pullChanges(cursor: number): Promise<number> {
    let newCursor = cursor;
    let page: DocumentPage | undefined = await this.options.cloudStore.readChanges(
      Math.max(0, cursor - PULL_OVERLAP_MS),
    );

    while (page) {
      newCursor = Math.max(newCursor, page.newestTime);
      this.options.onNotesTransferred(page.documents.length);
      [page] = await Promise.all([page.readNextPage?.(), this.mergeAll(page.documents)]);
    }
    return newCursor;
  }

  /** An app update may have made a held document readable. */
  async retryHeldDocuments(): Promise<void> {
    for (const { noteId, reason } of await this.context.database.read(readHolds)) {
      const document =
        reason === 'unreadable' ? await this.options.cloudStore.readDocument(noteId) : null;
      if (document) await this.mergeAll([document]);
    }
  }

  async pushChanges(): Promise<void> {
    for (let retryCount = 0; retryCount <= MAX_CONFLICT_RETRIES; retryCount++) {
      let hadConflict = false;
      for (const noteIds of splitIntoBatches(
        await this.context.database.read(readUploadableIds),
        MAX_BATCH_SIZE,
      )) {
        if ((await this.sendUploads(await this.prepareUploads(noteIds))) === 'conflict')
          hadConflict = true;
      }
      if (!hadConflict) return;
    }
    throw new AppError('cloudRefused');
  }

  private async mergeAll(documents: readonly NoteDocument[]): Promise<void> {
    if (documents.length === 0) return;

    const { database, device } = this.context;
    await this.options.flushEditors();
    await database.write(
      (transaction) =>
        mergeDocuments(transaction, documents, this.options.codec, device.crypto.createId),
      SYNC_ORIGIN,
    );
  }

  private async prepareUploads(noteIds: readonly string[]): Promise<Upload[]> {
    const { database } = this.context;
    const { notes, rows } = await database.read(async (reader) => ({
      notes: await readPortableNotes(reader, noteIds),
      rows: indexById(await readSyncRows(reader, noteIds)),
    }));

    const uploads: Upload[] = [];
    for (const note of notes.filter((candidate) => !isAwaitingEncryption(candidate))) {
      const document = await this.options.codec.encryptNote(
        note,
        (rows.get(note.id)?.syncVersion ?? 0) + 1,
      );
      if (document.payload.length <= MAX_PAYLOAD_LENGTH)
        uploads.push({ document, updatedAt: note.updatedAt });
      else await database.write((transaction) => writeHolds(transaction, [note.id], 'tooLarge'));
    }
    return uploads;
  }

  /** After a conflict, the stale notes have been merged and are still dirty. */
  private async sendUploads(uploads: readonly Upload[]): Promise<'sent' | 'conflict'> {
    const documents = uploads.map(({ document }) => document);
    const [firstDocument] = documents;
    if (!firstDocument) return 'sent';
    if (
      documents.reduce((total, { payload }) => total + payload.length, 0) > MAX_BATCH_PAYLOAD_LENGTH
    )
      return this.sendHalves(uploads);

    try {
      await this.options.cloudStore.writeDocuments(documents);
    } catch (error) {
      if (!hasErrorCode(error, 'cloudRefused')) throw error;
      // One stale note fails its whole batch. Halving finds it.
      if (uploads.length > 1) return this.sendHalves(uploads);

      const remoteDocument = await this.options.cloudStore.readDocument(firstDocument.id);
      if (!remoteDocument || remoteDocument.syncVersion < firstDocument.syncVersion) throw error;
      await this.mergeAll([remoteDocument]);
      return 'conflict';
    }

    const versions = uploads.map(({ document: { id, syncVersion }, updatedAt }) => ({
      id,
      syncVersion,
      cleanUpdatedAt: updatedAt,
    }));
    await this.context.database.write((transaction) => writeSyncedVersions(transaction, versions));
    this.options.onNotesTransferred(uploads.length);
    return 'sent';
  }

  private async sendHalves(uploads: readonly Upload[]): Promise<'sent' | 'conflict'> {
    const middleIndex = Math.ceil(uploads.length / 2);
    const outcomes = [
      await this.sendUploads(uploads.slice(0, middleIndex)),
      await this.sendUploads(uploads.slice(middleIndex)),
    ];
    return outcomes.includes('conflict') ? 'conflict' : 'sent';
  }
}
