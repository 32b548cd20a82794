import type { Reader, Transaction } from './database';
import { findOrInsertLabel, readLabels } from './labels';
import { readNotes } from './noteReads';
import { putNotes } from './noteWrites';
import { indexById } from '../model/collections';
import type { PortableNote } from '../model/portableNote';

export async function readPortableNotes(
  reader: Reader,
  noteIds: readonly string[],
): Promise<PortableNote[]> {
  const labelsById = indexById(await readLabels(reader));
  const notes = await readNotes(reader, noteIds);
  return notes.map(({ labelIds, ...note }) => ({
    ...note,
    labels: labelIds.flatMap((id) => labelsById.get(id)?.name ?? []).sort(),
  }));
}

/** Stores the notes as given, and adds the labels that this phone does not have yet. */
export async function putPortableNotes(
  transaction: Transaction,
  notes: readonly PortableNote[],
  createId: () => string,
): Promise<void> {
  const labelIdsByName = new Map<string, string>();
  for (const name of new Set(notes.flatMap((note) => note.labels))) {
    labelIdsByName.set(name, (await findOrInsertLabel(transaction, { id: createId(), name })).id);
  }

  await putNotes(
    transaction,
    notes.map((note) => ({
      ...note,
      labelIds: note.labels.flatMap((name) => labelIdsByName.get(name) ?? []),
    })),
  );
}
