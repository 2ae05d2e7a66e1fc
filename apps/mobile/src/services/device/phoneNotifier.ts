import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { TIMER_REMINDER_ID } from '../../domain/reminders';
import type { Notifier } from '../notifier';
import type { PermissionStatus } from '../permissions';

/** Android lets the user silence each channel by itself. */
const CHANNEL_NAMES = { reminders: 'Reminders', timer: 'Timer' };

/** From Android 14, the user has to grant SCHEDULE_EXACT_ALARM. */
const EXACT_ALARM_OPT_IN_API_LEVEL = 34;

async function createChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  for (const [channelId, name] of Object.entries(CHANNEL_NAMES)) {
    await Notifications.setNotificationChannelAsync(channelId, {
      name,
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
}

function toStatus(response: Notifications.NotificationPermissionsStatus): PermissionStatus {
  if (response.granted) return 'granted';
  return response.canAskAgain ? 'undetermined' : 'denied';
}

export function createPhoneNotifier(): Notifier {
  // Without a handler, a notification is dropped while the app is in the foreground.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  const channelsCreated = createChannels();
  const needsExactAlarmOptIn =
    Platform.OS === 'android' && Platform.Version >= EXACT_ALARM_OPT_IN_API_LEVEL;

  return {
    async scheduleReminder(itemId, at, { title, body }) {
      await channelsCreated;
      await Notifications.scheduleNotificationAsync({
        identifier: itemId,
        // iOS reports a date trigger back as an interval, so the time is also kept as data.
        content: { title, body, sound: true, data: { at: at.toISOString() } },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: at,
          channelId: itemId === TIMER_REMINDER_ID ? 'timer' : 'reminders',
        },
      });
    },
    cancelReminder: Notifications.cancelScheduledNotificationAsync,
    async getScheduledReminders() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map(({ identifier, content }) => ({
        itemId: identifier,
        at: new Date(String(content.data?.at)),
        title: content.title ?? '',
        body: content.body ?? '',
      }));
    },
    dismissShownReminders: Notifications.dismissAllNotificationsAsync,
    getPermissionStatus: async () => toStatus(await Notifications.getPermissionsAsync()),
    async requestPermission() {
      // Android shows its prompt only once a channel exists.
      await channelsCreated;
      return toStatus(await Notifications.requestPermissionsAsync());
    },
    subscribeToTaps(listener) {
      function reportTap({ notification }: Notifications.NotificationResponse): void {
        Notifications.clearLastNotificationResponse();
        listener(notification.request.identifier);
      }
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) reportTap(launchResponse);
      const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
      return () => subscription.remove();
    },
    isSupported: true,
    needsOpenPage: false,
    openExactAlarmSettings: needsExactAlarmOptIn
      ? () => void Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM')
      : null,
  };
}
