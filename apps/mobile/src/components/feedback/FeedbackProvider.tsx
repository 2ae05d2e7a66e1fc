import { type ReactElement, type ReactNode, useEffect, useMemo, useRef, useState } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';

import {
  type DialogContent,
  type FeedbackControls,
  FeedbackControlsContext,
  FeedbackStateContext,
  type ToastContent,
} from './feedbackContext';
import { FeedbackLayer } from './FeedbackLayer';
import { useIsScreenReaderEnabled } from '../../hooks/useIsScreenReaderEnabled';
import { useKeyboardHeight } from '../../hooks/useKeyboardHeight';
import { sizes } from '../../theme';

const TOAST_MS = 4000;
const TOAST_WITH_ACTION_MS = 7000;
/** A screen reader first speaks the message, and its user then has to find the button. */
const SPOKEN_TOAST_WITH_ACTION_MS = 60_000;

/** Owns the app's one toast and one dialog. */
export function FeedbackProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<ToastContent | null>(null);
  const [dialog, setDialog] = useState<DialogContent | null>(null);
  const [layerIds, setLayerIds] = useState<string[]>([]);
  const [clearanceByOwner, setClearanceByOwner] = useState<Record<string, number>>({});
  // A count, because one screen's rail can gain the focus before another's has lost it.
  const [sideRailCount, setSideRailCount] = useState(0);
  const actionTimeoutMs = useIsScreenReaderEnabled()
    ? SPOKEN_TOAST_WITH_ACTION_MS
    : TOAST_WITH_ACTION_MS;
  const keyboardHeight = useKeyboardHeight();
  const resolveDialog = useRef<(choice: string | null) => void>(undefined);

  useEffect(() => {
    if (!toast) return;
    const { message, action } = toast;
    AccessibilityInfo.announceForAccessibility(
      action ? `${message}. ${action.label} is available.` : message,
    );
    const timeout = setTimeout(() => setToast(null), action ? actionTimeoutMs : TOAST_MS);
    return () => clearTimeout(timeout);
  }, [actionTimeoutMs, toast]);

  const controls = useMemo<FeedbackControls>(
    () => ({
      showToast: setToast,
      dismissToast: () => setToast(null),
      showDialog: (content) =>
        new Promise((resolve) => {
          Keyboard.dismiss();
          resolveDialog.current?.(null);
          resolveDialog.current = (choice) =>
            resolve(content.choices.find(({ value }) => value === choice)?.value ?? null);
          setDialog(content);
        }),
      closeDialog: (choice) => {
        setDialog(null);
        resolveDialog.current?.(choice);
      },
      addLayer: (layerId) => {
        // The toast belongs to what the new sheet covers.
        setToast(null);
        setLayerIds((ids) => [...ids, layerId]);
        return () => setLayerIds((ids) => ids.filter((id) => id !== layerId));
      },
      addSideRail: () => {
        setSideRailCount((count) => count + 1);
        return () => setSideRailCount((count) => count - 1);
      },
      setClearance: (ownerId, clearance) =>
        setClearanceByOwner(({ [ownerId]: _previous, ...others }) =>
          clearance > 0 ? { ...others, [ownerId]: clearance } : others,
        ),
    }),
    [],
  );
  const state = {
    toast,
    dialog,
    topLayerId: layerIds.at(-1),
    toastLeftInset: sideRailCount > 0 ? sizes.sideRail : 0,
    toastClearance: Math.max(keyboardHeight, ...Object.values(clearanceByOwner)),
  };

  return (
    <FeedbackControlsContext value={controls}>
      <FeedbackStateContext value={state}>
        {children}
        <FeedbackLayer isRoot />
      </FeedbackStateContext>
    </FeedbackControlsContext>
  );
}
