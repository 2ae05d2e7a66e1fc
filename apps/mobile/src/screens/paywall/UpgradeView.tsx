import { type ReactElement, type ReactNode, useState } from 'react';

import { CheckoutNotice } from './CheckoutNotice';
import { OfferList } from './OfferList';
import { PaywallFrame } from './PaywallFrame';
import { describeTerms } from './paywallWording';
import type { Checkout } from './useCheckout';
import { useOffers } from './useOffers';
import { Button } from '../../components/common/Button';
import { Text } from '../../components/common/Text';
import type { SubscriptionPlan } from '../../domain/offers';
import { useServices } from '../../hooks/useServices';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsOnline } from '../../store/selectors/sync';

interface UpgradeViewProps {
  message: string;
  checkout: Checkout;
  onClose: () => void;
  /** Shown above the offers. */
  children: ReactNode;
}

/** The Paywall of a user without Pro. */
export function UpgradeView({
  message,
  checkout: { status, startPurchase, startRestore },
  onClose,
  children,
}: UpgradeViewProps): ReactElement {
  const isOnline = useAppSelector(selectIsOnline);
  const { languageTag } = useServices().locale.getLocaleSettings();
  const { offers, reloadOffers } = useOffers();
  const [chosenPlan, setChosenPlan] = useState<SubscriptionPlan>('annual');
  const loadedOffers = typeof offers === 'string' ? [] : offers;
  const selectedOffer = loadedOffers.find(({ plan }) => plan === chosenPlan) ?? loadedOffers[0];
  const isUnavailable = typeof offers !== 'string' && offers.length === 0;

  function renderMainButton(): ReactElement {
    if (offers === 'failed') return <Button label="Try again" onPress={reloadOffers} />;
    if (isUnavailable || status === 'paid') return <Button label="Got it" onPress={onClose} />;
    return (
      <Button
        label={status === 'purchasing' ? 'Purchasing…' : 'Continue'}
        isBusy={status === 'purchasing'}
        isDisabled={!selectedOffer || !isOnline || status === 'restoring'}
        onPress={() => selectedOffer && startPurchase(selectedOffer.plan)}
      />
    );
  }

  return (
    <PaywallFrame
      message={message}
      footer={
        <>
          <CheckoutNotice
            status={isOnline || isUnavailable || status === 'paid' ? status : 'offline'}
          />
          {selectedOffer && (
            <Text variant="caption" color="muted" align="center">
              {describeTerms(selectedOffer, languageTag)}
            </Text>
          )}
          {renderMainButton()}
        </>
      }
      secondaryAction={
        <Button
          label="Restore purchases"
          variant="link"
          isCompact
          isBusy={status === 'restoring'}
          isDisabled={!isOnline || status === 'purchasing'}
          onPress={startRestore}
        />
      }
    >
      {children}
      <OfferList
        offers={offers}
        selectedOffer={selectedOffer}
        onSelect={({ plan }) => status !== 'purchasing' && setChosenPlan(plan)}
      />
    </PaywallFrame>
  );
}
