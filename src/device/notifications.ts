import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { i18n } from '../i18n';
import type { Reminder } from '../model/note';
import type { NotificationPort } from '../ports/notifications';

const CHANNEL_ID = 'reminders';
const LAST_TAP_KEY = 'notifications.lastTap';
/** iOS rejects a date trigger that is not at least a second ahead. */
const MIN_LEAD_TIME_MS = 3_000;

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

async function ensureChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('reminder.channel'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

function buildTrigger({ fireAt, repeat }: Reminder): Notifications.NotificationTriggerInput {
  const { DATE, DAILY, WEEKLY, MONTHLY } = Notifications.SchedulableTriggerInputTypes;
  const date = new Date(fireAt);
  const clock = { channelId: CHANNEL_ID, hour: date.getHours(), minute: date.getMinutes() };

  switch (repeat) {
    case 'none':
      return {
        type: DATE,
        channelId: CHANNEL_ID,
        date: Math.max(fireAt, Date.now() + MIN_LEAD_TIME_MS),
      };
    case 'daily':
      return { type: DAILY, ...clock };
    case 'weekly':
      return { type: WEEKLY, weekday: date.getDay() + 1, ...clock };
    case 'monthly':
      return { type: MONTHLY, day: date.getDate(), ...clock };
  }
}

function getNoteId({ request }: Notifications.Notification): string {
  return String(request.content.data?.noteId ?? '');
}

export const notifications: NotificationPort = {
  hasPermission: async () => (await Notifications.getPermissionsAsync()).granted,

  async requestPermission() {
    // Android 13 shows its prompt only once a channel exists.
    await ensureChannel();
    return (await Notifications.requestPermissionsAsync()).granted;
  },

  async listScheduledIds() {
    return (await Notifications.getAllScheduledNotificationsAsync()).map(
      (request) => request.identifier,
    );
  },

  async scheduleNotification({ id, noteId, title, body, trigger }) {
    await ensureChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: { noteId } },
      trigger: buildTrigger(trigger),
    });
  },

  cancelNotification: (id) => Notifications.cancelScheduledNotificationAsync(id),

  async listDelivered() {
    return (await Notifications.getPresentedNotificationsAsync()).map((notification) => ({
      id: notification.request.identifier,
      noteId: getNoteId(notification),
      body: notification.request.content.body ?? '',
    }));
  },

  dismissNotification: (id) => Notifications.dismissNotificationAsync(id),

  onTap(listener) {
    async function deliverTap({ notification }: Notifications.NotificationResponse): Promise<void> {
      Notifications.clearLastNotificationResponse();

      // Android replays the launching tap when it recreates the activity.
      const tapKey = `${notification.request.identifier}@${notification.date}`;
      if ((await AsyncStorage.getItem(LAST_TAP_KEY)) === tapKey) return;
      listener(getNoteId(notification));
      await AsyncStorage.setItem(LAST_TAP_KEY, tapKey);
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(
      (response) => void deliverTap(response),
    );
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) void deliverTap(launchResponse);
    return () => subscription.remove();
  },
};
