import type { LinkingOptions } from '@react-navigation/native';
import { useMemo, useRef } from 'react';

import { linking, welcomeLinking } from './linking';
import type { RootRoutes } from './routes';
import { CAPTURE_LINK } from '../domain/links';
import { useServices } from '../hooks/useServices';
import type { SessionState } from '../store/slices/sessionSlice';

/** Feeds a phone's links to the navigator, and holds one back until its screen exists. */
export function useLinking(
  phase: SessionState['phase'],
  isNavigatorReady: boolean,
): LinkingOptions<RootRoutes> {
  const { links } = useServices();
  const heldUrl = useRef<string | null>(null);

  return useMemo(() => {
    const hasTabs = phase === 'ready';

    function holdUrl(url: string | null): void {
      // Setup ends on Capture, so only the link that arms its microphone outlasts it.
      if (hasTabs || url === CAPTURE_LINK) heldUrl.current = url;
    }

    return {
      ...(phase === 'welcome' ? welcomeLinking : linking),
      async getInitialURL() {
        const url = await links.getInitialUrl();
        if (hasTabs) return url;
        holdUrl(url);
        return null;
      },
      subscribe(openUrl) {
        if (!hasTabs || !isNavigatorReady) return links.subscribe(holdUrl);
        if (heldUrl.current) openUrl(heldUrl.current);
        heldUrl.current = null;
        return links.subscribe(openUrl);
      },
    };
  }, [links, phase, isNavigatorReady]);
}
