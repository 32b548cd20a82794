import { createStore } from 'zustand/vanilla';

import type { ServiceContext } from './context';
import type { NoteService } from './noteService';
import { i18n } from '../i18n';
import { buildNewNoteLink, type LinkTarget, parseAppLink } from '../model/links';
import type { IncomingIntent } from '../ports/links';
import type { Unsubscribe } from '../ports/system';

/** Turns links, shortcuts and shared text into a target that waits until the navigator takes it. */
export class IntentRouter {
  readonly store = createStore<{ target: LinkTarget | null }>(() => ({ target: null }));

  constructor(
    private readonly context: ServiceContext,
    private readonly notes: NoteService,
  ) {}

  listenForIntents(): Unsubscribe {
    return this.context.device.links.onIntent(
      (intent) => void this.routeIntent(intent).catch(this.context.reportError),
    );
  }

  listenForNotificationTaps(): Unsubscribe {
    return this.context.device.notifications.onTap((noteId) =>
      this.store.setState({ target: { type: 'note', noteId } }),
    );
  }

  publishShortcuts(): Promise<void> {
    return this.context.device.links.setShortcuts([
      { title: i18n.t('home.newNote'), url: buildNewNoteLink('text'), icon: 'compose' },
      { title: i18n.t('home.newChecklist'), url: buildNewNoteLink('checklist'), icon: 'task' },
    ]);
  }

  private async routeIntent(intent: IncomingIntent): Promise<void> {
    const target: LinkTarget | null =
      intent.type === 'link'
        ? parseAppLink(intent.url)
        : { type: 'note', noteId: await this.notes.captureText(intent.text) };
    if (target) this.store.setState({ target });
  }
}
