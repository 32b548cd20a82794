import type { Reader } from './database';
import { selectNoteIds, selectSummaries } from './noteReads';
import type { NoteStatus } from '../model/note';
import type { SortOrder } from '../model/settings';
import { type NoteSummary, TRASH_RETENTION_MS } from '../model/summary';
import type { SqlValue } from '../ports/storage';

export const PAGE_SIZE = 40;

export interface ListQuery {
  status: NoteStatus;
  sort: SortOrder;
}

/** A SQL condition followed by the values of its placeholders. */
export type Condition = [sql: string, ...params: SqlValue[]];

/** Each matches an index, so a page costs the same however many notes there are. */
const ORDER_CLAUSES: Record<SortOrder, string> = {
  edited: 'pinned DESC, edited_at DESC, id',
  created: 'pinned DESC, created_at DESC, id',
  title: 'pinned DESC, title_key, id',
  // The rotation puts color 0, which is "none", last.
  color: 'pinned DESC, (color_id + 11) % 12, edited_at DESC, id',
};

export function joinConditions(conditions: readonly Condition[]): Condition {
  return [
    conditions.map(([sql]) => `(${sql})`).join(' AND '),
    ...conditions.flatMap(([, ...params]) => params),
  ];
}

function buildClauses(query: ListQuery, now: number): Condition {
  const conditions: Condition[] = [['status = ?', query.status]];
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
