import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useCallback, useMemo, useState } from 'react';

import { NoteGrid } from './NoteGrid';
import { TilePlaceholders } from './TilePlaceholders';
import { type ListQuery, readListIds } from '../../db/noteLists';
import { useBackPress } from '../../hooks/useBackPress';
import { useNoteList } from '../../hooks/useNoteList';
import { useServices, useSetting } from '../../hooks/useServices';
import { toggleValue } from '../../model/collections';
import { buildGridEntries, buildSectionedEntries } from '../../model/sections';
import type { NoteSummary } from '../../model/summary';
import { ErrorState } from '../ErrorState';
import type { SelectionProps } from '../selection/ActionBar';
import { SelectionHeader } from '../selection/SelectionHeader';

interface NoteCollectionProps {
  query: ListQuery;
  /** Multi-select replaces the header and the floating button. */
  header: ReactNode;
  floatingButton?: ReactNode;
  subheader?: ReactNode;
  /** Shown above the notes, if there are any. */
  banner?: ReactNode;
  emptyState: ReactNode;
  renderActions: (selection: SelectionProps) => ReactNode;
  onPressNote: (note: NoteSummary) => void;
}

/** The notes of Home, Archive or Trash, with multi-select and every list state. */
export function NoteCollection({
  query,
  header,
  floatingButton,
  subheader,
  banner,
  emptyState,
  renderActions,
  onPressNote,
}: NoteCollectionProps): ReactNode {
  const { database } = useServices();
  const viewMode = useSetting('viewMode');
  const isFocused = useIsFocused();
  const { notes, loadedQuery, error, loadMore, reloadList } = useNoteList(query);

  // A selection belongs to one list, so changing the filter ends it.
  const listKey = JSON.stringify(loadedQuery);
  const [selection, setSelection] = useState({ listKey, noteIds: [] as string[] });
  if (selection.listKey !== listKey) setSelection({ listKey, noteIds: [] });

  const selectedIds = useMemo(() => new Set(selection.noteIds), [selection]);
  const isSelecting = selectedIds.size > 0;
  const clearSelection = useCallback(
    () => setSelection((current) => ({ ...current, noteIds: [] })),
    [],
  );
  const toggleNote = useCallback(
    ({ id }: NoteSummary) =>
      setSelection((current) => ({ ...current, noteIds: toggleValue(current.noteIds, id) })),
    [],
  );
  useBackPress(isSelecting && isFocused, clearSelection);

  async function selectAllNotes(): Promise<void> {
    setSelection({
      listKey,
      noteIds: await database.read((reader) => readListIds(reader, query, database.getTime())),
    });
  }

  const { status, sort } = loadedQuery;
  const entries = useMemo(
    () =>
      notes &&
      (status === 'trashed'
        ? buildGridEntries(notes, () => null)
        : buildSectionedEntries(notes, sort)),
    [notes, status, sort],
  );

  function renderNotes(): ReactNode {
    if (error) return <ErrorState onRetry={reloadList} />;
    if (!entries) return <TilePlaceholders />;
    if (entries.length === 0) return emptyState;
    return (
      <>
        {banner}
        <NoteGrid
          listKey={listKey}
          viewMode={viewMode}
          entries={entries}
          selectedIds={isSelecting ? selectedIds : undefined}
          onPressNote={isSelecting ? toggleNote : onPressNote}
          onLongPressNote={toggleNote}
          onEndReached={loadMore}
        />
      </>
    );
  }

  return (
    <>
      {isSelecting ? (
        <SelectionHeader
          selectedCount={selectedIds.size}
          onSelectAll={selectAllNotes}
          onClear={clearSelection}
        />
      ) : (
        header
      )}
      {subheader}
      {renderNotes()}
      {isSelecting
        ? renderActions({ noteIds: selection.noteIds, onDone: clearSelection })
        : floatingButton}
    </>
  );
}
