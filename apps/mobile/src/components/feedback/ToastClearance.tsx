import { type ReactElement, useCallback, useEffect, useId, useRef } from 'react';
import { View, type ViewProps } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { useFeedbackControls } from './feedbackContext';

interface ToastClearanceProps extends ViewProps {
  isActive?: boolean;
}

/** A bar at the bottom of the window that the toast must not cover. */
export function ToastClearance({
  isActive = true,
  ...viewProps
}: ToastClearanceProps): ReactElement {
  const ownerId = useId();
  const viewRef = useRef<View>(null);
  const { height: windowHeight } = useSafeAreaFrame();
  const { setClearance } = useFeedbackControls();
  const isMeasuring = useRef(false);

  const measureClearance = useCallback(() => {
    viewRef.current?.measureInWindow((_x, top, _width, height) => {
      if (isMeasuring.current && height > 0)
        setClearance(ownerId, Math.max(windowHeight - top, height));
    });
  }, [ownerId, setClearance, windowHeight]);

  useEffect(() => {
    if (!isActive) return;
    isMeasuring.current = true;
    measureClearance();
    return () => {
      isMeasuring.current = false;
      setClearance(ownerId, 0);
    };
  }, [isActive, measureClearance, ownerId, setClearance]);

  return <View ref={viewRef} onLayout={measureClearance} {...viewProps} />;
}
