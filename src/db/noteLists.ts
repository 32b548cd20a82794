import { buildFilterConditions, type Condition, joinConditions } from './conditions';
import { IN_JSON_ARRAY, type Reader } from './database';
import { selectNoteIds, selectSummaries } from './noteReads';
import { EMPTY_FILTER, type NoteFilter } from '../model/filters';
import { COLOR_KEYS, type NoteStatus } from '../model/note';
import type { SortOrder } from '../model/settings';
import { type NoteSummary, TRASH_RETENTION_MS } from '../model/summary';

export const PAGE_SIZE = 40;

export interface ListQuery {
  status: NoteStatus;
  sort: SortOrder;
  filter?: NoteFilter;
}

/** Each matches an index, so a page costs the same however many notes there are. */
const ORDER_CLAUSES: Record<SortOrder, string> = {
  edited: 'pinned DESC, edited_at DESC, id',
  created: 'pinned DESC, created_at DESC, id',
  title: 'pinned DESC, title_key, id',
  // The rotation puts color 0, which is "none", last.
  color: 'pinned DESC, (color_id + 11) % 12, edited_at DESC, id',
};

function buildClauses(query: ListQuery, now: number): Condition {
  const conditions: Condition[] = [
    ['status = ?', query.status],
    ...buildFilterConditions(query.filter ?? EMPTY_FILTER),
  ];
  if (query.status === 'trashed') conditions.push(['deleted_at > ?', now - TRASH_RETENTION_MS]);

  const [where, ...params] = joinConditions(conditions);
  const order = query.status === 'trashed' ? 'deleted_at DESC, id' : ORDER_CLAUSES[query.sort];
  return [`WHERE ${where} ORDER BY ${order}`, ...params];
}

export function readListPage(
  reader: Reader,
  query: ListQuery,
  pageIndex: number,
  now: number,
): Promise<NoteSummary[]> {
  const [clauses, ...params] = buildClauses(query, now);
  return selectSummaries(
    reader,
    `${clauses} LIMIT ? OFFSET ?`,
    ...params,
    PAGE_SIZE,
    pageIndex * PAGE_SIZE,
  );
}

export function readListIds(reader: Reader, query: ListQuery, now: number): Promise<string[]> {
  return selectNoteIds(reader, ...buildClauses(query, now));
}

export function readTrashedIds(
  reader: Reader,
  deletedBy = Number.MAX_SAFE_INTEGER,
): Promise<string[]> {
  return selectNoteIds(reader, `WHERE status = 'trashed' AND deleted_at <= ?`, deletedBy);
}

/** Returns the ids of the colors on Home, other than "none". Each is one probe of an index. */
export async function readColorsInUse(reader: Reader): Promise<number[]> {
  const rows = await reader.query<{ value: number }>(
    `SELECT value FROM json_each(?) WHERE EXISTS (
       SELECT 1 FROM notes
       WHERE status = 'active' AND pinned IN (0, 1) AND (color_id + 11) % 12 = value - 1
     )`,
    JSON.stringify([...COLOR_KEYS.keys()]),
  );
  return rows.map((row) => row.value);
}

/** Tells whether all of the notes are pinned, and their color if they all have the same one. */
export async function readSharedAttributes(
  reader: Reader,
  noteIds: readonly string[],
): Promise<{ pinned: boolean; colorId: number | null }> {
  const [row] = await reader.query<{ pinned: number; colorId: number | null }>(
    `SELECT min(pinned) AS pinned, iif(min(color_id) = max(color_id), color_id, NULL) AS colorId
     FROM notes WHERE id ${IN_JSON_ARRAY}`,
    JSON.stringify(noteIds),
  );
  return { pinned: row?.pinned === 1, colorId: row?.colorId ?? null };
}
