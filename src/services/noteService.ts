import type { ServiceContext, UndoAction } from './context';
import { readTrashedIds } from '../db/noteLists';
import { readNote, readSummaries } from '../db/noteReads';
import { insertNote, purgeNotes, writeAttributes } from '../db/noteWrites';
import { i18n } from '../i18n';
import { groupByKey } from '../model/collections';
import { appendTitleSuffix } from '../model/draft';
import { AppError } from '../model/errors';
import { MAX_BODY_LENGTH } from '../model/limits';
import { isBlank, type NoteAttributes, type NoteTemplate } from '../model/note';
import { TRASH_RETENTION_MS } from '../model/summary';
import { normalizeText, splitIntoChunks } from '../model/text';

/** Actions on whole notes. Each is one transaction, however many notes it covers. */
export class NoteService {
  constructor(private readonly context: ServiceContext) {}

  async setAttributes(
    noteIds: readonly string[],
    patch: Partial<NoteAttributes>,
  ): Promise<UndoAction> {
    const { database } = this.context;
    const previousNotes = await database.write(async (transaction) => {
      const summaries = await readSummaries(transaction, noteIds);
      await writeAttributes(transaction, noteIds, patch);
      return summaries;
    });

    const fields = Object.keys(patch) as (keyof NoteAttributes)[];
    const notesByInversePatch = groupByKey(previousNotes, (note) =>
      JSON.stringify(Object.fromEntries(fields.map((field) => [field, note[field]]))),
    );
    return () =>
      database.write(async (transaction) => {
        for (const [inversePatch, notes] of notesByInversePatch) {
          await writeAttributes(
            transaction,
            notes.map((note) => note.id),
            JSON.parse(inversePatch),
          );
        }
      });
  }

  /** Trashing cancels reminders. Undo brings them back; restoring from the trash does not. */
  trashNotes(noteIds: readonly string[]): Promise<UndoAction> {
    return this.setAttributes(noteIds, {
      deletedAt: this.context.database.getTime(),
      reminder: null,
    });
  }

  deletePermanently(noteIds: readonly string[]): Promise<void> {
    return this.context.database.write((transaction) => purgeNotes(transaction, noteIds));
  }

  /** Deletes the notes trashed at or before `deletedBy`, or all of them. */
  purgeTrash(deletedBy?: number): Promise<void> {
    return this.context.database.write(async (transaction) =>
      purgeNotes(transaction, await readTrashedIds(transaction, deletedBy)),
    );
  }

  purgeExpiredTrash(): Promise<void> {
    return this.purgeTrash(this.context.database.getTime() - TRASH_RETENTION_MS);
  }

  /** Stores text from outside as a note, or several if it is too long. Returns the first id. */
  async captureText(
    text: string,
    { labelIds = [], attributes }: Partial<NoteTemplate> = {},
  ): Promise<string> {
    const { database, device } = this.context;
    const normalizedText = normalizeText(text);
    if (isBlank(normalizedText)) throw new AppError('nothingToCapture');

    const firstId = device.crypto.createId();
    await database.write(async (transaction) => {
      for (const [index, body] of splitIntoChunks(normalizedText, MAX_BODY_LENGTH).entries()) {
        const id = index === 0 ? firstId : device.crypto.createId();
        await insertNote(transaction, {
          id,
          title: '',
          content: { type: 'text', body },
          locked: false,
          labelIds,
          ...attributes,
        });
      }
    });
    return firstId;
  }

  /** Returns the id of the clone, which has no pin, reminder or date. */
  cloneNote(noteId: string): Promise<string> {
    return this.context.database.write(async (transaction) => {
      const note = await readNote(transaction, noteId);
      if (!note || note.purged) throw new AppError('noteMissing');

      const { content, locked, colorId, moveChecked, labelIds } = note;
      const id = this.context.device.crypto.createId();
      const title = appendTitleSuffix(note.title, i18n.t('note.copySuffix'));
      await insertNote(transaction, { id, title, content, locked, colorId, moveChecked, labelIds });
      return id;
    });
  }
}
