export const THEME_MODES = ['system', 'light', 'dark'] as const;
export const VIEW_MODES = ['grid', 'list'] as const;
export const SORT_ORDERS = ['edited', 'created', 'title', 'color'] as const;

export type SortOrder = (typeof SORT_ORDERS)[number];

export interface Settings {
  theme: (typeof THEME_MODES)[number];
  viewMode: (typeof VIEW_MODES)[number];
  sort: SortOrder;
  /** Maps a color id to the meaning that the user gave it. */
  colorNames: Record<string, string>;
  lastCalendarId: string | null;
}

export const DEFAULT_SETTINGS: Settings = {
  theme: 'system',
  viewMode: 'grid',
  sort: 'edited',
  colorNames: {},
  lastCalendarId: null,
};
