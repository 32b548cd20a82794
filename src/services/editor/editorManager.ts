import { createStore } from 'zustand/vanilla';

import { EditorSession, type EditorState } from './editorSession';
import { readNote } from '../../db/noteReads';
import { purgeNotes } from '../../db/noteWrites';
import { assertWithinLimits, buildContent } from '../../model/draft';
import { AppError } from '../../model/errors';
import { createHistory } from '../../model/history';
import {
  DEFAULT_ATTRIBUTES,
  type Draft,
  isDraftEmpty,
  type Note,
  type NoteTemplate,
  pickAttributes,
} from '../../model/note';
import type { ServiceContext } from '../context';

/** Owns the editor sessions. One outlives its screen until its last change is stored. */
export class EditorManager {
  readonly store = createStore(() => ({ hasFailedSave: false }));

  /** Maps each live session to the number of screens that show it. */
  private readonly referenceCounts = new Map<EditorSession, number>();

  /** New notes whose first visit was interrupted by the lock. They go on as they were. */
  private readonly interruptedNotes = new Map<
    string,
    Pick<EditorState, 'attributes' | 'labelIds' | 'locked'>
  >();

  constructor(private readonly context: ServiceContext) {
    context.database.subscribe((change) =>
      this.sessions.forEach((session) => session.observeChange(change)),
    );
    context.addCleanup(
      context.device.system.onActivityChange((activity) => {
        if (activity !== 'active')
          this.sessions.forEach(({ autosaver }) => autosaver.flushInBackground());
      }),
    );
    context.addCleanup(() => this.sessions.forEach(({ autosaver }) => autosaver.clearTimers()));
    context.keyring.store.subscribe(({ isUnlocked }) => {
      if (!isUnlocked)
        this.sessions
          .filter(({ state }) => state.locked)
          .forEach((session) => session.revokeAccess());
    });
  }

  /** Opens a stored note, or starts one from `template` if `noteId` is not stored. */
  async openSession(noteId: string, template?: NoteTemplate): Promise<EditorSession> {
    const { database, keyring } = this.context;
    const revokedSessions = this.sessions.filter(({ state }) => state.isRevoked);
    await Promise.allSettled(revokedSessions.map(({ autosaver }) => autosaver.flushChanges()));

    const note = await database.read((reader) => readNote(reader, noteId));
    if (note?.deletedAt) throw new AppError(note.purged ? 'noteMissing' : 'noteTrashed');

    const draft = note && (await keyring.decryptDraft(note));

    const session =
      this.sessions.find(({ state }) => state.noteId === noteId && !state.isRevoked) ??
      this.watchSession(
        note && draft ? this.loadSession(note, draft) : this.startSession(noteId, template),
      );
    this.referenceCounts.set(session, (this.referenceCounts.get(session) ?? 0) + 1);
    this.interruptedNotes.delete(noteId);
    return session;
  }

  releaseSession(session: EditorSession): void {
    this.referenceCounts.set(session, (this.referenceCounts.get(session) ?? 1) - 1);
    session.autosaver.flushInBackground();
    this.closeIfFinished(session);
  }

  async flushSessions(): Promise<void> {
    await Promise.all(this.sessions.map(({ autosaver }) => autosaver.flushChanges()));
  }

  private get sessions(): EditorSession[] {
    return [...this.referenceCounts.keys()];
  }

  private loadSession(note: Note, draft: Draft): EditorSession {
    const { id: noteId, labelIds, locked, editedAt } = note;
    const history = createHistory(draft);
    return new EditorSession(
      this.context,
      { noteId, history, attributes: pickAttributes(note), labelIds, locked, editedAt },
      note,
      this.interruptedNotes.has(noteId),
    );
  }

  private startSession(noteId: string, template?: NoteTemplate): EditorSession {
    if (!template) throw new AppError('noteMissing');

    const { type, text = '', labelIds = [] } = template;
    const draft = {
      title: '',
      content: buildContent(type, text, this.context.device.crypto.createId),
    };
    assertWithinLimits(draft);

    const attributes = { ...DEFAULT_ATTRIBUTES, ...template.attributes };
    const session = new EditorSession(
      this.context,
      {
        noteId,
        history: createHistory(draft),
        attributes,
        labelIds,
        locked: false,
        editedAt: null,
        ...this.interruptedNotes.get(noteId),
      },
      null,
      true,
    );
    if (!isDraftEmpty(draft)) session.autosaver.recordChange('immediate');
    return session;
  }

  private watchSession(session: EditorSession): EditorSession {
    session.store.subscribe((state, previous) => {
      const { noteId, attributes, labelIds, locked } = state;
      if (state.isRevoked && !previous.isRevoked && session.isNewNote)
        this.interruptedNotes.set(noteId, { attributes, labelIds, locked });

      if (state.saveStatus === previous.saveStatus) return;
      this.store.setState({
        hasFailedSave: this.sessions.some((other) => other.state.saveStatus === 'failed'),
      });
      this.closeIfFinished(session);
    });
    return session;
  }

  private closeIfFinished(session: EditorSession): void {
    const { noteId, editedAt, isRevoked, saveStatus } = session.state;
    if (this.referenceCounts.get(session) !== 0 || saveStatus !== 'saved') return;

    this.referenceCounts.delete(session);
    if (session.isNewNote && !isRevoked && editedAt !== null && isDraftEmpty(session.draft)) {
      this.context.database
        .write((transaction) => purgeNotes(transaction, [noteId]))
        .catch(this.context.reportError);
    }
  }
}
