import { useNavigation } from '@react-navigation/native';
import Crown from 'lucide-react-native/icons/crown';
import { useEffect, useRef, useState } from 'react';

import { useFeedback } from '../../components/feedback/feedbackContext';
import type { SubscriptionPlan } from '../../domain/offers';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch } from '../../hooks/useStore';
import { type BillingOutcome, purchasePlan, restorePurchases } from '../../store/thunks/billing';

export type CheckoutStatus = 'idle' | 'purchasing' | 'restoring' | BillingOutcome;

export interface Checkout {
  status: CheckoutStatus;
  startPurchase: (plan: SubscriptionPlan) => void;
  startRestore: () => void;
}

/** Runs a purchase or a restore, and returns to the previous screen as soon as Pro starts. */
export function useCheckout(isPro: boolean): Checkout {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { haptics } = useServices();
  const { showToast } = useFeedback();
  const [status, setStatus] = useState<CheckoutStatus>('idle');

  const wasPro = useRef(isPro);
  useEffect(() => {
    if (isPro && !wasPro.current && navigation.isFocused()) {
      haptics.signalSuccess();
      navigation.goBack();
      showToast({ icon: Crown, message: 'Welcome to Meantime Pro' });
    }
    wasPro.current = isPro;
  }, [haptics, isPro, navigation, showToast]);

  return {
    status,
    startPurchase(plan) {
      setStatus('purchasing');
      void dispatch(purchasePlan(plan)).then(setStatus);
    },
    startRestore() {
      setStatus('restoring');
      void dispatch(restorePurchases()).then(setStatus);
    },
  };
}
