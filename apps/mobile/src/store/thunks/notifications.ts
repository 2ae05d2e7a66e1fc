import { type DateFormats, getDateFormats } from '../../domain/dateFormats';
import {
  isSameReminder,
  MAX_SCHEDULED_REMINDER_COUNT,
  type ScheduledReminder,
  toScheduledReminder,
} from '../../domain/reminders';
import type { PermissionStatus } from '../../services/permissions';
import { selectItemReminders, selectTimerReminder } from '../selectors/reminders';
import { notificationPermissionRead } from '../slices/notificationsSlice';
import type { AppThunk, RootState } from '../types';

/** Shows the system's prompt, unless the user has already decided. */
export function askNotificationPermission(): AppThunk<Promise<PermissionStatus>> {
  return async (dispatch, getState, { notifier }) => {
    const knownPermission = getState().notifications.permission;
    if (knownPermission === 'granted' || knownPermission === 'denied') return knownPermission;
    const permission = await notifier.requestPermission();
    dispatch(notificationPermissionRead(permission));
    return permission;
  };
}

/** The soonest reminders after `now`, and those whose time has passed but that are still `held`. */
function listExpectedReminders(
  state: RootState,
  held: readonly ScheduledReminder[],
  formats: DateFormats,
  now: Date,
): ScheduledReminder[] {
  if (state.session.phase !== 'ready' || state.notifications.permission !== 'granted') return [];
  const heldTimes = new Map(held.map(({ itemId, at }) => [itemId, at.getTime()]));
  // Android can show a reminder late, and cancelling it meanwhile would lose it.
  const isPending = (itemId: string, at: Date): boolean =>
    at > now || heldTimes.get(itemId) === at.getTime();

  const reminders = selectItemReminders(state)
    .filter(({ item, at }) => isPending(item.id, at))
    .slice(0, MAX_SCHEDULED_REMINDER_COUNT)
    .map((reminder) => toScheduledReminder(reminder, formats));
  const timer = selectTimerReminder(state);
  return timer && isPending(timer.itemId, timer.at) ? [...reminders, timer] : reminders;
}

/**
 * Makes the system's scheduled notifications match the state. With `shouldRenew`, unchanged ones
 * are scheduled again too: Android drops alarms on a force stop while it still lists them, and
 * makes them exact only when they are scheduled after the permission was granted.
 */
export function reconcileReminders({
  shouldRenew,
}: {
  shouldRenew: boolean;
}): AppThunk<Promise<void>> {
  return async (dispatch, getState, { notifier, locale, getDeviceTime }) => {
    const permission = await notifier.getPermissionStatus();
    if (permission !== getState().notifications.permission) {
      dispatch(notificationPermissionRead(permission));
    }
    const held = await notifier.getScheduledReminders();
    const now = new Date(getDeviceTime());
    const formats = getDateFormats(locale.getLocaleSettings());
    const expected = listExpectedReminders(getState(), held, formats, now);

    const obsolete = held.filter(({ itemId }) => !expected.some((kept) => kept.itemId === itemId));
    const missing = expected
      .filter(({ at }) => at > now)
      .filter((reminder) => shouldRenew || !held.some((other) => isSameReminder(other, reminder)));
    await Promise.all(obsolete.map(({ itemId }) => notifier.cancelReminder(itemId)));
    await Promise.all(
      missing.map(({ itemId, at, ...text }) => notifier.scheduleReminder(itemId, at, text)),
    );
  };
}
