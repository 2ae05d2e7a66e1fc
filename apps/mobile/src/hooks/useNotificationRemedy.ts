import { useServices } from './useServices';
import { useAppDispatch, useAppSelector } from './useStore';
import { askNotificationPermission } from '../store/thunks/notifications';

interface NotificationRemedy {
  instruction: string;
  action: { label: string; onPress: () => void } | null;
}

/** How the user can allow notifications on this device; null while nothing is known to block them. */
export function useNotificationRemedy(): NotificationRemedy | null {
  const dispatch = useAppDispatch();
  const { notifier, openSystemSettings } = useServices();
  const permission = useAppSelector((state) => state.notifications.permission);

  if (permission === null || permission === 'granted') return null;
  if (!notifier.isSupported) {
    const instruction = 'This browser has no notifications. Use the app or a computer.';
    return { instruction, action: null };
  }
  if (permission === 'undetermined') {
    return {
      instruction: 'Allow notifications on this device.',
      action: { label: 'Allow', onPress: () => void dispatch(askNotificationPermission()) },
    };
  }
  if (!openSystemSettings) {
    return { instruction: 'Allow notifications in your browser’s site settings.', action: null };
  }
  return {
    instruction: 'Turn on notifications for Meantime in your device’s settings.',
    action: { label: 'Open settings', onPress: openSystemSettings },
  };
}
