export interface Palette {
  isDark: boolean;
  page: string;
  surface: string;
  border: string;
  fieldBorder: string;
  text: string;
  quiet: string;
  accent: string;
  onAccent: string;
  accentText: string;
  tint: string;
  danger: string;
  match: string;
  onMatch: string;
  scrim: string;
  /** Translucent, so that it suits every note color. */
  subtleFill: string;
  toast: string;
  onToast: string;
  toastAccent: string;
  /** Indexed by `colorId`. */
  noteColors: readonly string[];
  /** Stronger forms of the note colors, for marks too small to show a pale one. */
  dotColors: readonly string[];
}

const SHARED_COLORS = {
  match: '#fcd34d',
  onMatch: '#1a1a1a',
  onToast: '#f9fafb',
  toastAccent: '#93c5fd',
  dotColors: [
    '#9ca3af',
    '#ef4444',
    '#f97316',
    '#eab308',
    '#84cc16',
    '#22a55b',
    '#14b8a6',
    '#3b82f6',
    '#8b5cf6',
    '#ec4899',
    '#a1714a',
    '#858d9b',
  ],
};

export const LIGHT_PALETTE: Palette = {
  ...SHARED_COLORS,
  isDark: false,
  page: '#f9fafb',
  surface: '#ffffff',
  border: '#e5e7eb',
  fieldBorder: '#8b93a1',
  text: '#1a1a1a',
  quiet: '#4b5563',
  accent: '#2563eb',
  onAccent: '#ffffff',
  accentText: '#1d4ed8',
  tint: '#eff6ff',
  danger: '#b91c1c',
  scrim: '#11182780',
  subtleFill: '#11182712',
  toast: '#1f2937',
  noteColors: [
    '#ffffff',
    '#fbc9c4',
    '#fdd9b0',
    '#fcf0a8',
    '#e0f2b0',
    '#bfe8c6',
    '#b6e9e3',
    '#c3defb',
    '#dcd0fa',
    '#fad0e6',
    '#e5d3c0',
    '#e2e5ea',
  ],
};

export const DARK_PALETTE: Palette = {
  ...SHARED_COLORS,
  isDark: true,
  page: '#111827',
  surface: '#1f2937',
  border: '#374151',
  fieldBorder: '#6f7888',
  text: '#f9fafb',
  quiet: '#c3c9d3',
  accent: '#93c5fd',
  onAccent: '#111827',
  accentText: '#93c5fd',
  tint: '#1e3a5f',
  danger: '#f87171',
  scrim: '#000000a0',
  subtleFill: '#ffffff1a',
  toast: '#374151',
  noteColors: [
    '#1f2937',
    '#5c2326',
    '#5a3316',
    '#4d4210',
    '#37481a',
    '#1c4a2e',
    '#12484a',
    '#1c3f68',
    '#40306b',
    '#5a2547',
    '#46372d',
    '#3a414d',
  ],
};

/** The palette colors that text and icons may take. */
export type Tone =
  'text' | 'quiet' | 'accentText' | 'onAccent' | 'danger' | 'onToast' | 'toastAccent';

export function getNoteColor(palette: Palette, colorId: number): string {
  return palette.noteColors[colorId] ?? palette.surface;
}
