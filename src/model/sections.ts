import type { Highlights } from './search';
import type { SortOrder } from './settings';
import type { NoteSummary } from './summary';

/** A number is a color id. */
export type Section = 'pinned' | 'others' | number;

export type GridEntry =
  | { type: 'heading'; key: string; section: Section }
  | { type: 'note'; key: string; note: NoteSummary; highlights?: Highlights };

/** Inserts a heading wherever the section changes in a sorted list. Null means no heading. */
export function buildGridEntries(
  notes: readonly NoteSummary[],
  getSection: (note: NoteSummary) => Section | null,
): GridEntry[] {
  const entries: GridEntry[] = [];
  let currentSection: Section | null = null;

  for (const note of notes) {
    const section = getSection(note);
    if (section !== null && section !== currentSection)
      entries.push({ type: 'heading', key: `heading:${section}`, section });
    currentSection = section;
    entries.push({ type: 'note', key: note.id, note });
  }
  return entries;
}

export function buildSectionedEntries(notes: readonly NoteSummary[], sort: SortOrder): GridEntry[] {
  const hasPinnedNotes = notes[0]?.pinned ?? false;
  return buildGridEntries(notes, (note) => {
    if (note.pinned) return 'pinned';
    if (sort === 'color') return note.colorId;
    return hasPinnedNotes ? 'others' : null;
  });
}
