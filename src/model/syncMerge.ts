import { buildConflictedCopy, hasSameText } from './conflicts';
import type { PortableNote } from './portableNote';

type VersionVector = PortableNote['versionVector'];

export interface MergeResult {
  note: PortableNote;
  /** True if the cloud does not have `note` yet. */
  isDirty: boolean;
  conflictedCopy?: PortableNote;
}

function coversVector(vector: VersionVector, other: VersionVector): boolean {
  return Object.entries(other).every(([installId, count]) => (vector[installId] ?? 0) >= count);
}

function coversRevision(vector: VersionVector, revision: string): boolean {
  const [installId = '', count] = revision.split(':');
  return coversVector(vector, { [installId]: Number(count) });
}

function joinVectors(first: VersionVector, second: VersionVector): VersionVector {
  const joined = { ...first };
  for (const [installId, count] of Object.entries(second))
    joined[installId] = Math.max(count, first[installId] ?? 0);
  return joined;
}

/** True if `note` changed the field after seeing the last change that `other` made to it. */
function hasLaterRevision(
  note: PortableNote,
  other: PortableNote,
  field: 'textRevision' | 'dateRevision',
): boolean {
  return (
    coversRevision(note.versionVector, other[field]) &&
    !coversRevision(other.versionVector, note[field])
  );
}

function settleConflict(
  local: PortableNote,
  remote: PortableNote,
  copySuffix: string,
): MergeResult {
  const isLocalWinner =
    local.purged === remote.purged ? local.updatedAt > remote.updatedAt : local.purged;
  const [winner, loser] = isLocalWinner ? [local, remote] : [remote, local];
  const locked = local.locked || remote.locked;

  // A newer pin or color must not revert a text or date that only the other phone changed.
  const chooseSide = (field: 'textRevision' | 'dateRevision'): PortableNote =>
    winner.deletedAt === null && hasLaterRevision(loser, winner, field) ? loser : winner;
  const textSide = chooseSide('textRevision');
  const { title, content, editedAt, textRevision } = textSide;
  const { date, dateRevision } = chooseSide('dateRevision');

  const note = {
    ...winner,
    title,
    content,
    editedAt,
    textRevision,
    date,
    dateRevision,
    locked: locked && !winner.purged,
    versionVector: joinVectors(local.versionVector, remote.versionVector),
  };
  const hasUnseenText =
    !loser.purged &&
    !hasSameText(loser, textSide) &&
    !coversRevision(winner.versionVector, loser.textRevision);
  return {
    note,
    isDirty: true,
    conflictedCopy: hasUnseenText
      ? { ...buildConflictedCopy(loser, copySuffix), locked }
      : undefined,
  };
}

/** Merges a newer cloud version into this phone's. `dirtyLocal` is undefined if that has no changes. */
export function mergeRemoteNote(
  dirtyLocal: PortableNote | undefined,
  remote: PortableNote,
  copySuffix: string,
): MergeResult {
  if (!dirtyLocal || coversVector(remote.versionVector, dirtyLocal.versionVector))
    return { note: remote, isDirty: false };

  // The cloud holds this phone's own upload, whose reply was lost.
  if (coversVector(dirtyLocal.versionVector, remote.versionVector))
    return { note: dirtyLocal, isDirty: true };

  return settleConflict(dirtyLocal, remote, copySuffix);
}
