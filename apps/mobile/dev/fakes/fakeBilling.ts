import type { Offer, SubscriptionPlan } from '../../src/domain/offers';
import type { Entitlement } from '../../src/domain/records';
import { NO_ENTITLEMENT } from '../../src/domain/usage';
import type { Billing } from '../../src/services/billing';

/** Sets the signed-in user's Entitlement on the server, and returns it. */
type ReportEntitlement = (entitlement: Entitlement) => Promise<Entitlement>;

/** An app store that takes no payment. */
export class FakeBilling implements Billing {
  offers: Offer[] = [
    { plan: 'annual', price: 39.99, currencyCode: 'USD' },
    { plan: 'monthly', price: 4.99, currencyCode: 'USD' },
  ];
  /** How requests end. `cancel` affects only a purchase; `hang` never settles. */
  behavior: 'succeed' | 'cancel' | 'fail' | 'hang' = 'succeed';
  /** What the store account owns. */
  entitlement = NO_ENTITLEMENT;

  constructor(private readonly reportEntitlement: ReportEntitlement) {}

  async getOffers(): Promise<Offer[]> {
    await this.applyBehavior();
    return this.offers;
  }

  async purchasePlan(plan: SubscriptionPlan): Promise<'purchased' | 'cancelled'> {
    await this.applyBehavior();
    if (this.behavior === 'cancel') return 'cancelled';
    await this.setPlan(plan);
    return 'purchased';
  }

  async restorePurchases(): Promise<void> {
    await this.applyBehavior();
    if (this.entitlement.pro) await this.reportEntitlement(this.entitlement);
  }

  async getEntitlement(): Promise<Entitlement> {
    return this.entitlement;
  }

  /** The toggle: a plan turns Pro on, and null turns it off. */
  async setPlan(plan: SubscriptionPlan | null): Promise<void> {
    this.entitlement = await this.reportEntitlement({ pro: plan !== null, plan, expiresAt: null });
  }

  private async applyBehavior(): Promise<void> {
    if (this.behavior === 'fail') throw new Error('FakeBilling.behavior is "fail".');
    if (this.behavior === 'hang') await new Promise(() => {});
  }
}
