import type { ScheduledReminder } from '../../domain/reminders';
import type { Notifier } from '../notifier';
import type { PermissionStatus } from '../permissions';

/** A timeout overflows after 24 days and stands still while the computer sleeps, so none is long. */
const MAX_TIMEOUT_MS = 30_000;

/** Safari on a phone has no Notification API, and in Chrome on Android its constructor throws. */
function canShowNotifications(): boolean {
  try {
    // Without the permission, this shows neither a notification nor a prompt.
    if (Notification.permission !== 'granted') new Notification('').close();
    return true;
  } catch {
    return false;
  }
}

/** Holds the reminders in memory, and shows each through the browser's Notification API. */
export function createBrowserNotifier(): Notifier {
  const isSupported = canShowNotifications();
  const scheduled = new Map<string, ScheduledReminder>();
  const shown = new Map<string, Notification>();
  const tapListeners = new Set<(itemId: string) => void>();
  let timeout: ReturnType<typeof setTimeout> | undefined;

  function getStatus(): PermissionStatus {
    if (!isSupported) return 'denied';
    return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
  }

  function showReminder({ itemId, title, body }: ScheduledReminder): void {
    scheduled.delete(itemId);
    // With the same tag, several open tabs show one notification.
    const notification = new Notification(title, { body, tag: itemId, icon: '/favicon.ico' });
    notification.onclick = () => {
      window.focus();
      notification.close();
      for (const listener of tapListeners) listener(itemId);
    };
    shown.set(itemId, notification);
  }

  function showDueReminders(): void {
    for (const reminder of scheduled.values()) {
      if (reminder.at.getTime() <= Date.now()) showReminder(reminder);
    }
    restartTimeout();
  }

  function restartTimeout(): void {
    clearTimeout(timeout);
    if (scheduled.size === 0) return;
    const delays = [...scheduled.values()].map(({ at }) => at.getTime() - Date.now());
    timeout = setTimeout(showDueReminders, Math.min(MAX_TIMEOUT_MS, ...delays));
  }

  return {
    async scheduleReminder(itemId, at, { title, body }) {
      scheduled.set(itemId, { itemId, at, title, body });
      restartTimeout();
    },
    async cancelReminder(itemId) {
      scheduled.delete(itemId);
      restartTimeout();
    },
    getScheduledReminders: async () => [...scheduled.values()],
    async dismissShownReminders() {
      for (const notification of shown.values()) notification.close();
      shown.clear();
    },
    getPermissionStatus: async () => getStatus(),
    async requestPermission() {
      if (getStatus() === 'undetermined') await Notification.requestPermission();
      return getStatus();
    },
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
    isSupported,
    needsOpenPage: true,
    openExactAlarmSettings: null,
  };
}
