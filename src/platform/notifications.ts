import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Linking from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { futureInstant, soonestFirst, tankOfAlert } from './alert-rules';
import type { AlertPermission, Notifier, PendingAlert } from './notifier-types';

const CHANNEL_ID = 'tank-alerts';
const ASKED_KEY = 'platform/notifications-asked';
const BLOCKED: AlertPermission = { status: 'denied', canAskAgain: false };

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

async function arm({ id, at, title, body }: PendingAlert): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    // iOS reads a date trigger back as an interval, so the instant travels in the data.
    content: { title, body, sound: true, data: { at } },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: at,
      channelId: CHANNEL_ID,
    },
  });
}

async function readPending(): Promise<PendingAlert[]> {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  return soonestFirst(
    requests.map(({ identifier, content }) => ({
      id: identifier,
      at: typeof content.data?.at === 'number' ? content.data.at : 0,
      title: content.title ?? '',
      body: content.body ?? '',
    })),
  );
}

async function prepareAndroid(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Tank alerts',
    description: 'Warnings that a tank is running low, and reminders to order.',
    importance: Notifications.AndroidImportance.HIGH,
    showBadge: true,
  });
  // A force stop clears the app's alarms but not the library's list of them.
  for (const alert of await readPending()) {
    if (alert.at > Date.now()) await arm(alert);
  }
}

let preparation: Promise<void> | undefined;

/** Runs once for each launch, and again after a failure. */
async function prepared(): Promise<void> {
  if (Platform.OS !== 'android') return;
  preparation ??= prepareAndroid().catch((error: unknown) => {
    preparation = undefined;
    throw error;
  });
  await preparation;
}

async function androidPermission(
  answer: Notifications.NotificationPermissionsStatus,
): Promise<AlertPermission> {
  if (answer.status === 'granted') {
    const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
    const isSilenced = channel?.importance === Notifications.AndroidImportance.NONE;
    return isSilenced ? BLOCKED : { status: 'granted', canAskAgain: true };
  }
  // `granted` beside another status means that notifications are switched off in Settings.
  if (answer.granted || !answer.canAskAgain) return BLOCKED;
  // From Android 13, "never asked" and "refused once" both read as denied.
  const wasAsked = (await AsyncStorage.getItem(ASKED_KEY)) !== null;
  return { status: wasAsked ? 'denied' : 'undetermined', canAskAgain: true };
}

async function permission(): Promise<AlertPermission> {
  const answer = await Notifications.getPermissionsAsync();
  if (Platform.OS === 'android') return androidPermission(answer);
  return { status: answer.status, canAskAgain: answer.canAskAgain };
}

async function cancel(id: string): Promise<void> {
  await prepared();
  await Notifications.cancelScheduledNotificationAsync(id);
}

let lastTap: string | undefined;

export const notifier: Notifier = {
  worksWhenClosed: true,
  permission,
  cancel,

  async schedule(id, date, { title, body }) {
    await prepared();
    await arm({ id, at: futureInstant(date), title, body });
  },

  async present(id, { title, body }) {
    await cancel(id);
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true },
      trigger: { channelId: CHANNEL_ID },
    });
  },

  async cancelAll(tankId) {
    await prepared();
    for (const { id } of await readPending()) {
      if (tankOfAlert(id) === tankId) await cancel(id);
    }
  },

  async pending() {
    await prepared();
    return readPending();
  },

  async requestPermission() {
    await prepared();
    await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
    // Without the mark the app only offers to ask once more, so a full disk is no reason to fail.
    if (Platform.OS === 'android') await AsyncStorage.setItem(ASKED_KEY, 'yes').catch(() => {});
    return permission();
  },

  openSystemSettings: () => Linking.openSettings(),

  onOpen(listener) {
    const deliver = ({ notification }: Notifications.NotificationResponse) => {
      Notifications.clearLastNotificationResponse();
      // The tap that starts the app can arrive both as the last response and as an event.
      const tap = `${notification.request.identifier} ${notification.date}`;
      if (tap === lastTap) return;
      lastTap = tap;
      listener(tankOfAlert(notification.request.identifier));
    };
    const subscription = Notifications.addNotificationResponseReceivedListener(deliver);
    const earlier = Notifications.getLastNotificationResponse();
    if (earlier) deliver(earlier);
    return () => subscription.remove();
  },
};
