import Crown from 'lucide-react-native/icons/crown';
import type { ReactElement } from 'react';

import { PaywallFrame } from './PaywallFrame';
import { describeReason, describeSubscription, PRO_BENEFITS } from './paywallWording';
import { UpgradeView } from './UpgradeView';
import { UsageMeters } from './UsageMeters';
import { useCheckout } from './useCheckout';
import { BenefitList } from '../../components/billing/BenefitList';
import { Button } from '../../components/common/Button';
import { NoticeCard } from '../../components/common/NoticeCard';
import { useDateFormats } from '../../hooks/useDateFormats';
import { useNow } from '../../hooks/useNow';
import { useAppSelector } from '../../hooks/useStore';
import type { RootScreenProps } from '../../navigation/routes';
import { selectAllowances } from '../../store/selectors/account';

export function PaywallScreen({ navigation, route }: RootScreenProps<'Paywall'>): ReactElement {
  const now = useNow();
  const formats = useDateFormats();
  const allowances = useAppSelector((state) => selectAllowances(state, now));
  const entitlement = useAppSelector((state) => state.account.entitlement);
  const checkout = useCheckout(allowances.isPro);
  const closePaywall = (): void => navigation.goBack();
  const overview = (
    <>
      <UsageMeters {...allowances} />
      <BenefitList benefits={PRO_BENEFITS} />
    </>
  );

  if (allowances.isPro && entitlement) {
    return (
      <PaywallFrame
        message="You have Pro, on every device that you sign in to. Thank you."
        footer={<Button label="Done" onPress={closePaywall} />}
      >
        <NoticeCard
          icon={Crown}
          tone="success"
          {...describeSubscription(entitlement, formats, now)}
        />
        {overview}
      </PaywallFrame>
    );
  }

  return (
    <UpgradeView
      message={describeReason(route.params?.reason, allowances, formats, now)}
      checkout={checkout}
      onClose={closePaywall}
    >
      {overview}
    </UpgradeView>
  );
}
