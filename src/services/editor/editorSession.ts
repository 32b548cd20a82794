import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { Autosaver, type SaveStatus } from './autosaver';
import { type Baseline, saveEdits } from './saveEdits';
import type { Change } from '../../db/database';
import type { LabelAssignments } from '../../db/noteLabels';
import { readNote } from '../../db/noteReads';
import { insertNote } from '../../db/noteWrites';
import { assertWithinLimits } from '../../model/draft';
import { AppError } from '../../model/errors';
import {
  createHistory,
  type EditHistory,
  type HistoryAction,
  reduceHistory,
} from '../../model/history';
import {
  type Draft,
  getPublicContent,
  isDraftEmpty,
  type NoteAttributes,
  pickAttributes,
} from '../../model/note';
import type { ServiceContext } from '../context';
import { encryptContent, type KeySet } from '../lock/keyring';

export interface EditorState {
  noteId: string;
  history: EditHistory;
  attributes: NoteAttributes;
  labelIds: readonly string[];
  locked: boolean;
  /** Null until the note is first stored. */
  editedAt: number | null;
  saveStatus: SaveStatus;
  /** True once the note's text may no longer be shown. The session still finishes saving. */
  isRevoked?: boolean;
}

function applyAssignments(labelIds: readonly string[], assignments: LabelAssignments): string[] {
  return [...new Set([...labelIds, ...Object.keys(assignments)])].filter(
    (labelId) => assignments[labelId] ?? true,
  );
}

/** One visit to one note: its state in memory, kept in step with the database. */
export class EditorSession {
  readonly store: StoreApi<EditorState>;

  readonly autosaver: Autosaver;

  /** Kept past a lock, so that a late or retried save is still encrypted. */
  private keySet: KeySet | null;
  private savedDraft: Draft;
  private hasSavedText: boolean;
  private pendingAttributes: Partial<NoteAttributes> = {};
  private pendingLabels: LabelAssignments = {};
  /** Saves and reloads both replace the baseline, so they take turns. */
  private readonly enqueue = pLimit(1);

  /** `baseline` is null for a note that is not stored yet. */
  constructor(
    private readonly context: ServiceContext,
    initialState: Omit<EditorState, 'saveStatus'>,
    private baseline: Baseline | null,
    readonly isNewNote: boolean,
  ) {
    this.store = createStore<EditorState>(() => ({ ...initialState, saveStatus: 'saved' }));
    this.savedDraft = initialState.history.present;
    this.keySet = initialState.locked ? context.keyring.requireKeys() : null;
    this.hasSavedText = this.isNewNote;
    this.autosaver = new Autosaver(
      () => this.enqueue(() => this.saveChanges()),
      (saveStatus) => {
        if (saveStatus !== this.state.saveStatus) this.store.setState({ saveStatus });
      },
    );
  }

  get state(): EditorState {
    return this.store.getState();
  }

  get draft(): Draft {
    return this.state.history.present;
  }

  createId = (): string => this.context.device.crypto.createId();

  /** Throws, and changes nothing, if the draft exceeds a limit. */
  editDraft(draft: Draft, burstKey?: string): void {
    assertWithinLimits(draft);
    this.dispatchAction({ type: 'edit', draft, burstKey, time: this.context.database.getTime() });
  }

  undoEdit(): void {
    this.dispatchAction({ type: 'undo' });
  }

  redoEdit(): void {
    this.dispatchAction({ type: 'redo' });
  }

  setAttributes(patch: Partial<NoteAttributes>): void {
    this.pendingAttributes = { ...this.pendingAttributes, ...patch };
    this.store.setState({ attributes: { ...this.state.attributes, ...patch } });
    this.autosaver.recordChange('immediate');
  }

  assignLabels(assignments: LabelAssignments): void {
    this.pendingLabels = { ...this.pendingLabels, ...assignments };
    this.store.setState({ labelIds: applyAssignments(this.state.labelIds, assignments) });
    this.autosaver.recordChange('immediate');
  }

  setLocked(locked: boolean): void {
    this.keySet = locked ? this.context.keyring.requireKeys() : null;
    this.store.setState({ locked });
    this.autosaver.recordChange('immediate');
  }

  revokeAccess(): void {
    this.store.setState({ isRevoked: true, history: createHistory(this.draft) });
  }

  /** Saves now, for an action that needs the note in the database. An empty new note is refused. */
  async ensureStored(): Promise<void> {
    await this.autosaver.flushChanges();
    if (!this.baseline) throw new AppError('noteEmpty');
  }

  /** Picks up another writer's change to this note. */
  observeChange(change: Change): void {
    if (change.origin === this || !change.noteIds.has(this.state.noteId)) return;
    this.enqueue(() => this.reloadNote()).catch(this.context.reportError);
  }

  private dispatchAction(action: HistoryAction): void {
    const history = reduceHistory(this.state.history, action);
    if (history === this.state.history) return;

    this.store.setState({ history });
    this.autosaver.recordChange(history.burst ? 'debounced' : 'immediate');
  }

  private async saveChanges(): Promise<void> {
    const { baseline, draft, pendingAttributes, pendingLabels } = this;
    const { noteId, attributes, labelIds, locked } = this.state;
    if (!baseline && isDraftEmpty(draft)) return;

    const content = this.keySet
      ? await encryptContent(this.context.cipher, this.keySet, draft.content)
      : draft.content;
    const storedDraft = { title: draft.title, content, locked };
    const hasTextChanged = draft !== this.savedDraft;
    const edits = {
      draft: hasTextChanged || locked !== baseline?.locked ? storedDraft : null,
      hasTextChanged,
      attributes: pendingAttributes,
      labels: pendingLabels,
      isFirstTextChange: hasTextChanged && !this.hasSavedText,
    };
    const saved = await this.context.database.write<Baseline>(
      (transaction) =>
        baseline
          ? saveEdits(transaction, baseline, edits, this.createId)
          : insertNote(transaction, { id: noteId, ...storedDraft, ...attributes, labelIds }),
      this,
    );

    this.baseline = saved;
    this.savedDraft = draft;
    this.hasSavedText ||= hasTextChanged;
    // A patch made during the save replaced these objects, and stays pending.
    if (this.pendingAttributes === pendingAttributes) this.pendingAttributes = {};
    if (this.pendingLabels === pendingLabels) this.pendingLabels = {};
    this.store.setState({ noteId: saved.id, editedAt: saved.editedAt });

    const wasLockedElsewhere = saved.locked && !locked;
    if (wasLockedElsewhere) {
      this.store.setState({ locked: true });
      this.revokeAccess();
    }
  }

  private async reloadNote(): Promise<void> {
    const note = await this.context.database.read((reader) => readNote(reader, this.state.noteId));
    if (!note) return;

    this.store.setState({
      attributes: { ...pickAttributes(note), ...this.pendingAttributes },
      labelIds: applyAssignments(note.labelIds, this.pendingLabels),
    });
    const isUnchanged =
      note.textRevision === this.baseline?.textRevision && note.locked === this.baseline.locked;
    if (note.purged || isUnchanged) return;

    // Opening the note again is what checks for its key.
    const content = getPublicContent(note);
    if (!content) return this.revokeAccess();

    const draft = { title: note.title, content };
    // With unsaved typing the baseline stays stale, so that the next save keeps both texts.
    if (this.draft !== this.savedDraft) return;

    this.baseline = note;
    this.savedDraft = draft;
    this.store.setState({
      history: createHistory(draft),
      editedAt: note.editedAt,
      locked: note.locked,
    });
  }
}
