import { useEffect, useState } from 'react';

import type { Offer } from '../../domain/offers';
import { useServices } from '../../hooks/useServices';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsOnline } from '../../store/selectors/sync';

export type OffersResult = readonly Offer[] | 'loading' | 'failed';

/** Loads the store's offers, and again whenever the connection changes or `reloadOffers` runs. */
export function useOffers(): { offers: OffersResult; reloadOffers: () => void } {
  const { billing } = useServices();
  const isOnline = useAppSelector(selectIsOnline);
  const [offers, setOffers] = useState<OffersResult>('loading');
  const [reloadCount, setReloadCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    void billing
      .getOffers()
      .catch(() => 'failed' as const)
      .then((result) => isCurrent && setOffers(result));
    return () => {
      isCurrent = false;
    };
  }, [billing, isOnline, reloadCount]);

  function reloadOffers(): void {
    setOffers('loading');
    setReloadCount((count) => count + 1);
  }

  return { offers, reloadOffers };
}
