import { type ReactElement, useContext, useEffect, useId } from 'react';

import { Dialog } from './Dialog';
import { FeedbackStateContext, useFeedbackControls } from './feedbackContext';
import { Toast } from './Toast';

/**
 * Draws the toast and the dialog when this layer is the top one. A native modal covers everything
 * outside it, so each sheet has a layer of its own.
 */
export function FeedbackLayer({ isRoot = false }: { isRoot?: boolean }): ReactElement | null {
  const layerId = useId();
  const state = useContext(FeedbackStateContext);
  const { addLayer, closeDialog, dismissToast } = useFeedbackControls();
  useEffect(() => (isRoot ? undefined : addLayer(layerId)), [addLayer, isRoot, layerId]);

  if (!state || state.topLayerId !== (isRoot ? undefined : layerId)) return null;
  return (
    <>
      {state.toast && (
        <Toast
          toast={state.toast}
          clearance={state.toastClearance}
          leftInset={isRoot ? state.toastLeftInset : 0}
          onDismiss={dismissToast}
        />
      )}
      {state.dialog && <Dialog dialog={state.dialog} onClose={closeDialog} />}
    </>
  );
}
