import { getMorningTime } from '../../domain/plan';
import { useDateFormats } from '../../hooks/useDateFormats';
import { useAppSelector } from '../../hooks/useStore';

/** The morning plan time, on the system's 12- or 24-hour clock. */
export function useMorningTimeText(now: Date): string {
  const morningPlanTime = useAppSelector((state) => state.account.settings.morningPlanTime);
  return useDateFormats().formatTime(getMorningTime(now, morningPlanTime));
}
