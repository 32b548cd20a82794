import { endOfDay } from 'date-fns/endOfDay';

import { buildFilterConditions, type Condition, joinConditions } from './conditions';
import { IN_JSON_ARRAY, type Reader } from './database';
import { selectNotes, selectSummaries } from './noteReads';
import { parseDayKey } from '../model/days';
import type { SearchFilter } from '../model/filters';
import type { Note } from '../model/note';
import type { NoteSummary } from '../model/summary';

const DISPLAY_ORDER = 'ORDER BY pinned DESC, edited_at DESC, notes.rowid';

export interface SearchCriteria {
  /** Folded words, all of which must occur. */
  terms: readonly string[];
  filter: SearchFilter;
}

function buildTextCondition([firstTerm = '', ...otherTerms]: readonly string[]): Condition {
  if (otherTerms.length === 0) return ['instr(search_text, ?)', firstTerm];

  // One JSON parameter, because a pasted paragraph would exceed SQLite's expression depth.
  return [
    'instr(search_text, ?) AND NOT EXISTS (SELECT 1 FROM json_each(?) WHERE NOT instr(search_text, value))',
    firstTerm,
    JSON.stringify(otherTerms),
  ];
}

/**
 * Returns all matches in display order, as row ids, which sort and transfer faster than note ids.
 * `lockedMatchIds` are the locked notes that matched in memory.
 */
export async function readMatchingRowIds(
  reader: Reader,
  { terms, filter }: SearchCriteria,
  lockedMatchIds: readonly string[],
  now: number,
): Promise<number[]> {
  const conditions: Condition[] = [['deleted_at IS NULL'], ...buildFilterConditions(filter)];

  if (filter.isPinned) conditions.push(['pinned']);
  if (filter.noteType) conditions.push(['type = ?', filter.noteType]);
  if (filter.hasReminder)
    conditions.push([`reminder ->> 'repeat' != 'none' OR reminder ->> 'fireAt' > ?`, now]);
  if (filter.editedDays) {
    const { from, to } = filter.editedDays;
    conditions.push([
      'edited_at BETWEEN ? AND ?',
      parseDayKey(from).getTime(),
      endOfDay(parseDayKey(to)).getTime(),
    ]);
  }
  if (terms.length > 0) {
    const isLockedMatch: Condition = [
      `locked AND id ${IN_JSON_ARRAY}`,
      JSON.stringify(lockedMatchIds),
    ];
    conditions.push(joinConditions([buildTextCondition(terms), isLockedMatch], 'OR'));
  }

  const [where, ...params] = joinConditions(conditions);
  const [row] = await reader.query<{ json: string }>(
    `SELECT json_group_array(row_id) AS json
     FROM (SELECT rowid AS row_id FROM notes WHERE ${where} ${DISPLAY_ORDER})`,
    ...params,
  );
  return JSON.parse(row?.json ?? '[]');
}

export async function readMatches(
  reader: Reader,
  rowIds: readonly number[],
): Promise<{ summaries: NoteSummary[]; notes: Note[] }> {
  const clauses = `WHERE notes.rowid ${IN_JSON_ARRAY} AND deleted_at IS NULL ${DISPLAY_ORDER}`;
  return {
    summaries: await selectSummaries(reader, clauses, JSON.stringify(rowIds)),
    notes: await selectNotes(reader, clauses, JSON.stringify(rowIds)),
  };
}
