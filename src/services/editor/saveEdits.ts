import type { Transaction } from '../../db/database';
import { type LabelAssignments, writeLabelAssignment } from '../../db/noteLabels';
import { selectNotes } from '../../db/noteReads';
import { insertNote, putNotes, writeAttributes, writeDraft } from '../../db/noteWrites';
import { insertVersion } from '../../db/versions';
import { i18n } from '../../i18n';
import { buildConflictedCopy, hasSameText } from '../../model/conflicts';
import {
  isAwaitingEncryption,
  type Note,
  type NoteAttributes,
  type StoredDraft,
} from '../../model/note';

/** The stored text that an editor's changes are based on. */
export type Baseline = StoredDraft & Pick<Note, 'id' | 'textRevision' | 'editedAt'>;

export interface Edits {
  /** Null when the title, content and lock are all unchanged. */
  draft: StoredDraft | null;
  hasTextChanged: boolean;
  attributes: Partial<NoteAttributes>;
  labels: LabelAssignments;
  /** True for the first text change of a visit, which keeps the baseline as an earlier version. */
  isFirstTextChange: boolean;
}

async function saveDraft(
  transaction: Transaction,
  baseline: Baseline,
  draft: StoredDraft,
  editedAt: number,
  createId: () => string,
): Promise<Baseline> {
  const [concurrent] = await selectNotes(
    transaction,
    'WHERE id = ? AND (text_revision != ? OR locked > ? OR purged OR ?)',
    baseline.id,
    baseline.textRevision,
    Number(baseline.locked),
    // Encryption removes such a note's item rows without changing its revision.
    Number(isAwaitingEncryption(baseline)),
  );
  if (concurrent?.purged)
    return insertNote(transaction, { ...draft, id: createId(), labelIds: [] });

  const wasLockedElsewhere = concurrent?.locked === true && !baseline.locked;
  const next = { ...draft, locked: draft.locked || wasLockedElsewhere };

  // Another writer changed the text first. The user keeps typing here, and its text becomes a copy.

  if (concurrent && !hasSameText(concurrent, baseline) && !hasSameText(concurrent, draft)) {
    const copy = buildConflictedCopy(concurrent, i18n.t('note.conflictSuffix'));
    await putNotes(transaction, [{ ...copy, id: createId(), locked: copy.locked || next.locked }]);
  }

  const textRevision = await writeDraft(transaction, concurrent ?? baseline, next, editedAt);
  return { ...next, id: baseline.id, textRevision, editedAt };
}

/** Writes an editor's changes to a stored note, and returns the new baseline. */
export async function saveEdits(
  transaction: Transaction,
  baseline: Baseline,
  edits: Edits,
  createId: () => string,
): Promise<Baseline> {
  if (edits.isFirstTextChange) await insertVersion(transaction, baseline);

  const editedAt = edits.hasTextChanged ? transaction.now : baseline.editedAt;

  const saved = edits.draft
    ? await saveDraft(transaction, baseline, edits.draft, editedAt, createId)
    : baseline;

  if (Object.keys(edits.attributes).length > 0)
    await writeAttributes(transaction, [saved.id], edits.attributes);
  for (const [labelId, isAssigned] of Object.entries(edits.labels)) {
    await writeLabelAssignment(transaction, [saved.id], labelId, isAssigned);
  }
  return saved;
}
