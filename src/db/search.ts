import { endOfDay } from 'date-fns/endOfDay';

import { buildFilterConditions, type Condition, joinConditions } from './conditions';
import { IN_JSON_ARRAY, type Reader } from './database';
import { selectNoteIds } from './noteReads';
import { parseDayKey } from '../model/days';
import type { SearchFilter } from '../model/filters';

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

/** Returns the ids of all matches, in display order. `lockedMatchIds` were matched in memory. */
export function readMatchingIds(
  reader: Reader,
  { terms, filter }: SearchCriteria,
  lockedMatchIds: readonly string[],
  now: number,
): Promise<string[]> {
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
  return selectNoteIds(
    reader,
    `WHERE ${where} ORDER BY pinned DESC, edited_at DESC, id`,
    ...params,
  );
}
