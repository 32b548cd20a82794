import type { Unsubscribe } from './system';
import type { PlannedNotification } from '../model/reminders';

export interface NotificationRequest extends PlannedNotification {
  /** Scheduling an id again replaces the earlier request. */
  id: string;
  title: string;
  body: string;
}

export interface NotificationPort {
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  listScheduledIds(): Promise<string[]>;
  scheduleNotification(request: NotificationRequest): Promise<void>;
  cancelNotification(id: string): Promise<void>;
  /** Lists what is in the notification tray. */
  listDelivered(): Promise<Pick<NotificationRequest, 'id' | 'noteId' | 'body'>[]>;
  dismissNotification(id: string): Promise<void>;
  /** Also delivers the tap that launched the app. */
  onTap(listener: (noteId: string) => void): Unsubscribe;
}
