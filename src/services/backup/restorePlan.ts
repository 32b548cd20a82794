import type { Reader } from '../../db/database';
import { readPortableNotes } from '../../db/portableNotes';
import { indexById } from '../../model/collections';
import { forkNote, hasSameText } from '../../model/conflicts';
import { buildNameKey } from '../../model/labels';
import { isSameDate } from '../../model/noteDate';
import type { PortableNote } from '../../model/portableNote';

export interface Clash {
  local: PortableNote;
  restored: PortableNote;
  /** The id that the restored note gets if both are kept. */
  copyId: string;
}

export interface RestorePlan {
  additions: PortableNote[];
  clashes: Clash[];
  /** Maps the id of a note that was deleted for good to the id that it returns under. */
  revivedIds: Map<string, string>;
}

function serializeAttributes(note: PortableNote): string {
  const { locked, colorId, pinned, archived, moveChecked, deletedAt, reminder, labels } = note;
  return JSON.stringify([
    locked,
    colorId,
    pinned,
    archived,
    moveChecked,
    deletedAt === null,
    reminder?.fireAt,
    reminder?.repeat,
    labels.map(buildNameKey).sort(),
  ]);
}

function isIdentical(first: PortableNote, second: PortableNote): boolean {
  return (
    hasSameText(first, second) &&
    isSameDate(first.date, second.date) &&
    serializeAttributes(first) === serializeAttributes(second)
  );
}

/** Returns the note under an unused id, or null if an earlier restore's copy still holds its text. */
async function findUnusedFork(reader: Reader, note: PortableNote): Promise<PortableNote | null> {
  const fork = forkNote(note);
  const [existing] = await readPortableNotes(reader, [fork.id]);
  if (!existing) return fork;
  return existing.purged || existing.textRevision !== fork.textRevision
    ? findUnusedFork(reader, fork)
    : null;
}

/** Matches a backup's notes to this phone's by id. Those in neither list are already here. */
export async function planRestore(
  reader: Reader,
  restoredNotes: readonly PortableNote[],
): Promise<RestorePlan> {
  const localNotes = indexById(
    await readPortableNotes(
      reader,
      restoredNotes.map((note) => note.id),
    ),
  );
  const plan: RestorePlan = { additions: [], clashes: [], revivedIds: new Map() };

  for (const restored of restoredNotes) {
    const local = localNotes.get(restored.id);
    if (!local) {
      plan.additions.push(restored);
    } else if (local.purged || !isIdentical(local, restored)) {
      // Under its old id, a note that was deleted for good would lose to its tombstone in sync.
      const fork = await findUnusedFork(reader, restored);
      if (fork && local.purged) {
        plan.additions.push(fork);
        plan.revivedIds.set(local.id, fork.id);
      } else if (fork) {
        plan.clashes.push({ local, restored, copyId: fork.id });
      }
    }
  }
  return plan;
}
