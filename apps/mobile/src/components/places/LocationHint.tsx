import type { ReactElement, ReactNode } from 'react';

import type { LocationReading } from '../../hooks/useLocationFix';
import { useServices } from '../../hooks/useServices';
import { Button } from '../common/Button';
import { HintLine } from '../common/HintLine';

interface LocationHintProps {
  reading: LocationReading;
  /** The hint once there is a position. */
  locatedText: string;
  /** The sentence that says what to do without one. */
  fallbackText: string;
  /** Further actions. */
  children?: ReactNode;
}

/** Says what is known of the position, and offers the remedy when it is missing. */
export function LocationHint({
  reading: { status, requestLocation },
  locatedText,
  fallbackText,
  children,
}: LocationHintProps): ReactElement {
  const { openSystemSettings } = useServices();
  const retry = { label: 'Try again', onPress: requestLocation };
  const openSettings = openSystemSettings && {
    label: 'Open settings',
    onPress: openSystemSettings,
  };
  const { text, action } = {
    located: { text: locatedText, action: null },
    locating: { text: 'Checking where you are…', action: null },
    notAsked: {
      text: fallbackText,
      action: { label: 'Use my location', onPress: requestLocation },
    },
    denied: { text: `Meantime can’t see your location. ${fallbackText}`, action: openSettings },
    unavailable: { text: `Location is off or out of reach. ${fallbackText}`, action: retry },
    slow: { text: `Finding you is taking a while. ${fallbackText}`, action: null },
    inaccurate: { text: `Your location is too rough to tell. ${fallbackText}`, action: retry },
  }[status];

  return (
    <HintLine text={text}>
      {action && <Button {...action} variant="link" isCompact />}
      {children}
    </HintLine>
  );
}
