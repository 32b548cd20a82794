import type { DayRange } from './days';
import type { NoteType } from './note';

/** Every part that is set must match. */
export interface NoteFilter {
  labelIds: readonly string[];
  isUnlabeled: boolean;
  colorId: number | null;
}

export const EMPTY_FILTER: NoteFilter = { labelIds: [], isUnlabeled: false, colorId: null };

export function isFilterSet(filter: NoteFilter): boolean {
  return filter.labelIds.length > 0 || filter.isUnlabeled || filter.colorId !== null;
}

export interface SearchFilter extends NoteFilter {
  isPinned: boolean;
  hasReminder: boolean;
  editedDays: DayRange | null;
  noteType: NoteType | null;
}

export const EMPTY_SEARCH_FILTER: SearchFilter = {
  ...EMPTY_FILTER,
  isPinned: false,
  hasReminder: false,
  editedDays: null,
  noteType: null,
};

export function isSearchFilterSet(filter: SearchFilter): boolean {
  const { isPinned, hasReminder, editedDays, noteType } = filter;
  return isFilterSet(filter) || isPinned || hasReminder || editedDays !== null || noteType !== null;
}
