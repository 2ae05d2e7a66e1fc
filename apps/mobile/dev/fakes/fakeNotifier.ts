import type { ReminderText, ScheduledReminder } from '../../src/domain/reminders';
import type { Notifier } from '../../src/services/notifier';
import type { PermissionStatus } from '../../src/services/permissions';

/** Records what the app schedules. Like the system, it outlives a restart of the app. */
export class FakeNotifier implements Notifier {
  permission: PermissionStatus = 'granted';
  /** What the user answers to the prompt. */
  promptAnswer: PermissionStatus = 'granted';
  promptCount = 0;
  isSupported = true;
  needsOpenPage = false;
  openExactAlarmSettings: (() => void) | null = null;
  readonly calls: { name: 'scheduleReminder' | 'cancelReminder'; itemId: string }[] = [];
  scheduledReminders: ScheduledReminder[] = [];
  shownReminders: ScheduledReminder[] = [];
  private tapListener: ((itemId: string) => void) | null = null;
  private launchItemId: string | null = null;

  async scheduleReminder(itemId: string, at: Date, { title, body }: ReminderText): Promise<void> {
    this.calls.push({ name: 'scheduleReminder', itemId });
    this.removeReminder(itemId);
    this.scheduledReminders.push({ itemId, at, title, body });
  }

  async cancelReminder(itemId: string): Promise<void> {
    this.calls.push({ name: 'cancelReminder', itemId });
    this.removeReminder(itemId);
  }

  async getScheduledReminders(): Promise<ScheduledReminder[]> {
    return [...this.scheduledReminders];
  }

  async dismissShownReminders(): Promise<void> {
    this.shownReminders = [];
  }

  async getPermissionStatus(): Promise<PermissionStatus> {
    return this.permission;
  }

  async requestPermission(): Promise<PermissionStatus> {
    this.promptCount += 1;
    this.permission = this.promptAnswer;
    return this.permission;
  }

  subscribeToTaps(listener: (itemId: string) => void): () => void {
    this.tapListener = listener;
    if (this.launchItemId !== null) listener(this.launchItemId);
    this.launchItemId = null;
    return () => {
      this.tapListener = null;
    };
  }

  /** Shows the reminders whose time has come, as the system would. */
  showDueReminders(): void {
    const dueReminders = this.scheduledReminders.filter(({ at }) => at <= new Date());
    for (const { itemId } of dueReminders) this.removeReminder(itemId);
    this.shownReminders.push(...dueReminders);
  }

  /** Before the app runs, this is the tap that launches it. */
  tapReminder(itemId: string): void {
    if (this.tapListener) this.tapListener(itemId);
    else this.launchItemId = itemId;
  }

  private removeReminder(itemId: string): void {
    this.scheduledReminders = this.scheduledReminders.filter((held) => held.itemId !== itemId);
  }
}
