import type { SubscriptionPlan } from '../../domain/offers';
import { hasActivePro } from '../../domain/usage';
import { syncNow } from '../sync/syncNow';
import type { AppThunk } from '../types';

/** `paid` means that the store has the payment. Pro starts when a pull brings the Entitlement. */
export type BillingOutcome =
  'paid' | 'cancelled' | 'purchaseFailed' | 'nothingToRestore' | 'restoreFailed' | 'unreachable';

/** Syncs first, so that nobody pays while the server cannot be reached or has no account yet. */
export function purchasePlan(plan: SubscriptionPlan): AppThunk<Promise<BillingOutcome>> {
  return async (dispatch, getState, { billing }) => {
    if (!(await dispatch(syncNow()))) return 'unreachable';
    // That sync can bring a purchase made on another device.
    if (hasActivePro(getState().account.entitlement, new Date())) return 'paid';
    try {
      if ((await billing.purchasePlan(plan)) === 'cancelled') return 'cancelled';
    } catch {
      return 'purchaseFailed';
    }
    await dispatch(syncNow());
    return 'paid';
  };
}

export function restorePurchases(): AppThunk<Promise<BillingOutcome>> {
  return async (dispatch, _getState, { billing }) => {
    if (!(await dispatch(syncNow()))) return 'unreachable';
    try {
      await billing.restorePurchases();
      if (!hasActivePro(await billing.getEntitlement(), new Date())) return 'nothingToRestore';
    } catch {
      return 'restoreFailed';
    }
    await dispatch(syncNow());
    return 'paid';
  };
}
