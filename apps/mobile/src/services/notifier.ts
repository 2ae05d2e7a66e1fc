import type { PermissionStatus } from './permissions';
import type { ReminderText, ScheduledReminder } from '../domain/reminders';

/**
 * The device's local notifications. An item has at most one, under its id. The timer's end is
 * scheduled the same way, under `TIMER_REMINDER_ID`.
 */
export interface Notifier {
  /** Replaces any reminder that is scheduled for `itemId`. */
  scheduleReminder(itemId: string, at: Date, text: ReminderText): Promise<void>;
  cancelReminder(itemId: string): Promise<void>;
  /** Those not yet shown, including any that an earlier launch scheduled. */
  getScheduledReminders(): Promise<ScheduledReminder[]>;
  /** Removes the reminders that were shown from the notification centre. */
  dismissShownReminders(): Promise<void>;
  getPermissionStatus(): Promise<PermissionStatus>;
  /** Shows the system's prompt. */
  requestPermission(): Promise<PermissionStatus>;
  /** Also reports the tap that launched the app, once. Returns a function that unsubscribes. */
  subscribeToTaps(listener: (itemId: string) => void): () => void;
  /** False in a phone's browser, where the permission reads as denied and nothing can grant it. */
  readonly isSupported: boolean;
  /** True on the web, where nothing is shown once the page is closed. */
  readonly needsOpenPage: boolean;
  /** Opens Android's "Alarms & reminders" setting. Null where reminders are exact without it. */
  readonly openExactAlarmSettings: (() => void) | null;
}
