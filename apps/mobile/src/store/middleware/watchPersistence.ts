import { flushWrites } from '../persistence/loadStore';
import type { AppStartListening } from '../types';

export function watchPersistence(startListening: AppStartListening): void {
  startListening({
    predicate: (_action, state, previousState) => state !== previousState,
    effect: (_action, { dispatch }) => dispatch(flushWrites()),
  });
}
