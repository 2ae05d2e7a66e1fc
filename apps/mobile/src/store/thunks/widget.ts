import { requestMorningPlan } from './plan';
import { getDateFormats } from '../../domain/dateFormats';
import { buildEmptySnapshot, buildWidgetSnapshot } from '../../domain/widget/snapshot';
import { flushWrites, loadStore } from '../persistence/loadStore';
import { selectUsualGapMinutes } from '../selectors/account';
import { selectHasSession } from '../selectors/sync';
import { syncNow } from '../sync/syncNow';
import type { AppThunk } from '../types';

/** Rewrites the widget from the current state. It counts no Pick, and never rejects. */
export function updateWidget(): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { widget, locale, getDeviceTime }) => {
    if (!widget) return;
    const state = getState();
    const now = new Date(getDeviceTime());
    try {
      const formats = getDateFormats(locale.getLocaleSettings());
      const snapshot = selectHasSession(state)
        ? buildWidgetSnapshot(state.records, {
            now,
            energy: state.pick.energy,
            usualGapMinutes: selectUsualGapMinutes(state),
            // Without a timeline, "today" would stay past midnight until the next update.
            formats: widget.hasTimeline
              ? formats
              : { ...formats, formatDeadline: formats.formatDeadlineByWeekday },
          })
        : buildEmptySnapshot(now);
      await widget.showSnapshot(snapshot);
    } catch (error) {
      console.error('Updating the widget failed', error);
    }
  };
}

/** The system ends a background task after about 30 s, so the slowest work comes last. */
export function refreshInBackground(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    await dispatch(loadStore());
    await dispatch(updateWidget());
    if (!selectHasSession(getState())) return;
    await dispatch(syncNow());
    await dispatch(updateWidget());
    await dispatch(requestMorningPlan());
    await dispatch(flushWrites());
  };
}
