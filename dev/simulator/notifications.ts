import type { StoreApi } from 'zustand/vanilla';

import type { SimulatedPermissions } from './permissions';
import { createPersistedStore, type KeyValueStorage } from './persistedStore';
import { getNextOccurrence } from '../../src/model/reminders';
import type { NotificationPort, NotificationRequest } from '../../src/ports/notifications';

interface NotificationState {
  scheduled: (NotificationRequest & { dueAt: number })[];
  tray: NotificationRequest[];
  /** A tap that the app has not received yet. */
  tappedNoteId: string | null;
}

export class SimulatedNotifications implements NotificationPort {
  readonly store: StoreApi<NotificationState>;

  constructor(
    storage: KeyValueStorage,
    private readonly permissions: SimulatedPermissions,
  ) {
    this.store = createPersistedStore<NotificationState>(storage, 'notifications', {
      scheduled: [],
      tray: [],
      tappedNoteId: null,
    });
  }

  deliverDueNotifications(now: number): void {
    for (const request of this.store.getState().scheduled.filter(({ dueAt }) => dueAt <= now)) {
      const dueAt = getNextOccurrence(request.trigger, now);
      this.store.setState(({ scheduled, tray }) => ({
        scheduled: [...omitId(scheduled, request.id), ...(dueAt ? [{ ...request, dueAt }] : [])],
        tray: [...omitId(tray, request.id), request],
      }));
    }
  }

  tapNotification({ id, noteId }: NotificationRequest): void {
    this.store.setState(({ tray }) => ({ tray: omitId(tray, id), tappedNoteId: noteId }));
  }

  async hasPermission(): Promise<boolean> {
    return this.permissions.isGranted('notifications');
  }

  async requestPermission(): Promise<boolean> {
    return this.permissions.requestPermission('notifications');
  }

  async listScheduledIds(): Promise<string[]> {
    return this.store.getState().scheduled.map(({ id }) => id);
  }

  async scheduleNotification(request: NotificationRequest): Promise<void> {
    const dueAt = getNextOccurrence(request.trigger, Date.now()) ?? request.trigger.fireAt;
    this.store.setState(({ scheduled }) => ({
      scheduled: [...omitId(scheduled, request.id), { ...request, dueAt }],
    }));
  }

  async cancelNotification(id: string): Promise<void> {
    this.store.setState(({ scheduled }) => ({ scheduled: omitId(scheduled, id) }));
  }

  async listDelivered(): Promise<NotificationRequest[]> {
    return this.store.getState().tray;
  }

  async dismissNotification(id: string): Promise<void> {
    this.store.setState(({ tray }) => ({ tray: omitId(tray, id) }));
  }

  onTap(listener: (noteId: string) => void): () => void {
    const deliverTap = ({ tappedNoteId }: NotificationState): void => {
      if (tappedNoteId === null) return;
      this.store.setState({ tappedNoteId: null });
      listener(tappedNoteId);
    };
    deliverTap(this.store.getState());
    return this.store.subscribe(deliverTap);
  }
}

function omitId<Value extends { id: string }>(values: Value[], id: string): Value[] {
  return values.filter((value) => value.id !== id);
}
