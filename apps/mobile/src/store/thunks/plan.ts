import { toDayKey } from '../../domain/calendar';
import type { DailyPlan } from '../../domain/records';
import { isNewer } from '../../domain/timestamps';
import { getErrorMessage } from '../../services/apiErrors';
import { selectIsPlanDue, selectTodaysPlan } from '../selectors/plan';
import { planRequested, planRequestEnded } from '../slices/planSlice';
import { recordsReceived } from '../slices/recordsSlice';
import { syncNow, syncOrThrow } from '../sync/syncNow';
import type { AppThunk } from '../types';

const DATE_MISMATCH_MESSAGE =
  'It’s a different day for your account than on this device. Check its date and time zone.';

function fetchPlan(regenerate: boolean): AppThunk<Promise<DailyPlan>> {
  return async (dispatch, getState, { api }) => {
    const userId = getState().session.credentials?.userId;
    const plan = await api.createPlan({ regenerate });
    // During the request the user may have signed out, or a pull may have brought a later version.
    const { session, records } = getState();
    const storedPlan = records.dailyPlans.get(plan.id);
    if (session.credentials?.userId === userId && (!storedPlan || isNewer(plan, storedPlan))) {
      dispatch(recordsReceived({ dailyPlans: [plan] }));
    }
    return plan;
  };
}

/** Keeps the progress and any failure of the request in the store. Runs inside the plan queue. */
function fetchFirstPlan({ needsSync }: { needsSync: boolean }): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const date = toDayKey(new Date());
    const { ownerId } = getState().session;
    let message: string | undefined;
    dispatch(planRequested());
    try {
      if (needsSync) await dispatch(syncOrThrow());
      const plan = await dispatch(fetchPlan(false));
      if (plan.date !== date) message = DATE_MISMATCH_MESSAGE;
    } catch (error) {
      message = getErrorMessage(error);
    }
    const isSameOwner = getState().session.ownerId === ownerId;
    dispatch(planRequestEnded(message && isSameOwner ? { date, message } : null));
  };
}

/** Follows a sync. It starts none itself, so it cannot trigger itself. */
export function fetchPlanIfDue(): AppThunk<Promise<void>> {
  return (dispatch, getState, { planQueue }) =>
    planQueue.enqueueShared(async () => {
      if (!selectIsPlanDue(getState(), new Date())) return;
      await dispatch(fetchFirstPlan({ needsSync: false }));
    });
}

/** For a background task: resolves once a due plan is in the store or has failed. Never rejects. */
export function requestMorningPlan(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (!selectIsPlanDue(getState(), new Date())) return;
    if (await dispatch(syncNow())) await dispatch(fetchPlanIfDue());
  };
}

/** The user asks for the plan: before the morning time, or after a failure. Never rejects. */
export function requestPlanNow(): AppThunk<Promise<void>> {
  return (dispatch, _getState, { planQueue }) =>
    planQueue.enqueue(() => dispatch(fetchFirstPlan({ needsSync: true })));
}

/** Resolves to whether the plan changed. Rejects with an `ApiError`. */
export function regeneratePlan(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const shownPlan = selectTodaysPlan(getState(), new Date());
    await dispatch(syncOrThrow());
    const plan = await dispatch(fetchPlan(true));
    return !shownPlan || isNewer(plan, shownPlan);
  };
}
