import { type ReactElement, useContext, useEffect, useRef } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { RevealViewContext } from '../common/PageScrollView';
import { Text } from '../common/Text';

/** Announces `message`, and scrolls it into view where it appears below the visible area. */
export function FieldError({ message }: { message: string }): ReactElement {
  const viewRef = useRef<View>(null);
  const revealView = useContext(RevealViewContext);
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
  return (
    <View ref={viewRef} onLayout={() => viewRef.current && revealView(viewRef.current)}>
      <Text role="alert" variant="caption" color="danger">
        {message}
      </Text>
    </View>
  );
}
