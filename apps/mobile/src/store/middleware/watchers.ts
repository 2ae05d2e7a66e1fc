import { watchCaptures } from './watchCaptures';
import { watchChangeNotices } from './watchChangeNotices';
import { watchCredentials } from './watchCredentials';
import { watchDevice } from './watchDevice';
import { watchMorningPlan } from './watchMorningPlan';
import { watchOtherTabs } from './watchOtherTabs';
import { watchPersistence } from './watchPersistence';
import { watchRecordings } from './watchRecordings';
import { watchSync } from './watchSync';
import { watchWidget } from './watchWidget';
import type { AppStartListening } from '../types';
import { watchReminders } from './watchReminders';

/** The side effects that follow the state. For one action they start in this order. */
export const WATCHERS: ((startListening: AppStartListening) => void)[] = [
  watchCredentials,
  watchDevice,
  watchPersistence,
  watchOtherTabs,
  watchSync,
  watchChangeNotices,
  watchReminders,
  watchCaptures,
  watchRecordings,
  watchMorningPlan,
  watchWidget,
];
