import { type ReactNode, useMemo } from 'react';

import { NoteGrid } from './NoteGrid';
import { TilePlaceholders } from './TilePlaceholders';
import type { ListQuery } from '../../db/noteLists';
import { useNoteList } from '../../hooks/useNoteList';
import { buildGridEntries, buildSectionedEntries } from '../../model/sections';
import type { NoteSummary } from '../../model/summary';
import { ErrorState } from '../ErrorState';

interface NoteCollectionProps {
  query: ListQuery;
  emptyState: ReactNode;
  /** Shown above the notes, if there are any. */
  banner?: ReactNode;
  onPressNote: (note: NoteSummary) => void;
}

/** The notes of Home, Archive or Trash, with their loading, error and empty states. */
export function NoteCollection({
  query,
  emptyState,
  banner,
  onPressNote,
}: NoteCollectionProps): ReactNode {
  const { notes, error, loadMore, reloadList } = useNoteList(query);
  const { status } = query;
  const entries = useMemo(
    () =>
      notes &&
      (status === 'trashed' ? buildGridEntries(notes, () => null) : buildSectionedEntries(notes)),
    [notes, status],
  );

  if (error) return <ErrorState onRetry={reloadList} />;
  if (!entries) return <TilePlaceholders />;
  if (entries.length === 0) return emptyState;

  return (
    <>
      {banner}
      <NoteGrid entries={entries} onPressNote={onPressNote} onEndReached={loadMore} />
    </>
  );
}
