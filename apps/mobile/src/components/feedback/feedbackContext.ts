import { createContext, useContext } from 'react';

import type { ButtonVariant } from '../common/Button';
import type { IconSource } from '../common/Icon';

export interface ToastContent {
  message: string;
  icon?: IconSource;
  action?: { label: string; onPress: () => void };
}

export interface DialogContent<Choice extends string = string> {
  title: string;
  message?: string;
  icon?: IconSource;
  /** One button each, top to bottom. A `danger` button also colours the icon. */
  choices: readonly { value: Choice; label: string; variant?: ButtonVariant }[];
  dismissLabel?: string;
}

export interface Feedback {
  /** Shows `toast` in place of any other. */
  showToast: (toast: ToastContent) => void;
  /** Resolves with the chosen value, or null when the dialog is dismissed. */
  showDialog: <Choice extends string>(dialog: DialogContent<Choice>) => Promise<Choice | null>;
}

export interface FeedbackState {
  toast: ToastContent | null;
  dialog: DialogContent | null;
  /** The layer that draws the toast and the dialog: the top sheet's, or else the root one. */
  topLayerId: string | undefined;
  /** The distance from the window's bottom edge that the toast leaves free. */
  toastClearance: number;
  /** The width of the side rail while it is shown. The toast is centred in the rest of the window. */
  toastLeftInset: number;
}

export interface FeedbackControls extends Feedback {
  dismissToast: () => void;
  closeDialog: (choice: string | null) => void;
  /** Returns a function that removes the layer. */
  addLayer: (layerId: string) => () => void;
  setClearance: (ownerId: string, clearance: number) => void;
  /** Centres the toast beside the rail, until the returned function is called. */
  addSideRail: () => () => void;
}

export const FeedbackStateContext = createContext<FeedbackState | null>(null);
export const FeedbackControlsContext = createContext<FeedbackControls | null>(null);

export function useFeedbackControls(): FeedbackControls {
  const controls = useContext(FeedbackControlsContext);
  if (!controls) throw new Error('FeedbackProvider is missing above this component.');
  return controls;
}

export const useFeedback: () => Feedback = useFeedbackControls;
