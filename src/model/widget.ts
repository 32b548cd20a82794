/** With no binding, a widget lists the pinned notes. */
export type WidgetBinding = { mode: 'pinned' } | { mode: 'note'; noteId: string };

/** Everything that a widget shows. A tap on the heading or on a row opens its link. */
export interface WidgetContent {
  heading: string;
  link: string;
  colorId: number;
  rows: { text: string; link: string; maxLines: number }[];
}
