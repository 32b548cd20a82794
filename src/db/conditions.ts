import type { NoteFilter } from '../model/filters';
import type { SqlValue } from '../ports/storage';

/** A SQL fragment followed by the values of its placeholders. */
export type Condition = [sql: string, ...params: SqlValue[]];

export function joinConditions(
  conditions: readonly Condition[],
  operator: 'AND' | 'OR' = 'AND',
): Condition {
  return [
    conditions.map(([sql]) => `(${sql})`).join(` ${operator} `),
    ...conditions.flatMap(([, ...params]) => params),
  ];
}

export function buildFilterConditions(filter: NoteFilter): Condition[] {
  const conditions = filter.labelIds.map((labelId): Condition => [
    'EXISTS (SELECT 1 FROM note_labels WHERE note_id = notes.id AND label_id = ?)',
    labelId,
  ]);
  if (filter.isUnlabeled)
    conditions.push(['NOT EXISTS (SELECT 1 FROM note_labels WHERE note_id = notes.id)']);
  if (filter.colorId !== null) conditions.push(['color_id = ?', filter.colorId]);
  return conditions;
}
