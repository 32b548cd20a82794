import type { NoteTemplate } from './note';

export type DrawerRoute = 'Home' | 'Agenda' | 'Archive' | 'Trash';

/** Route types live below the navigators, so that screens can import them without a cycle. */
export type StackRoutes = {
  Main: { screen: DrawerRoute } | undefined;
  /** With a template, the editor starts a note if `noteId` is not stored. */
  Editor: { noteId: string; template?: NoteTemplate; startsDictation?: boolean };
  Scanner: { defaults: Partial<NoteTemplate> };
  Search: undefined;
  Labels: undefined;
  Settings: undefined;
};
