import { diffState } from './diffState';
import { getOwnerPrefix } from './layout';
import type { Services } from '../../services/services';
import { TaskQueue } from '../sync/taskQueue';
import type { RootState } from '../types';

/** Keeps storage equal to the state. What a failed write left out is part of the next one. */
export class StateWriter {
  private readonly queue = new TaskQueue();
  private storedState: RootState | null = null;

  constructor(private readonly services: Pick<Services, 'recordStorage' | 'tokenStorage'>) {}

  /** Names the state that storage holds. Nothing is written before this call. */
  setStoredState(state: RootState): void {
    this.storedState = state;
  }

  /** Calls that arrive before the write starts share it. */
  writeState(getState: () => RootState): Promise<void> {
    return this.queue.enqueueShared(async () => {
      if (!this.storedState) return;
      const state = getState();
      await this.writeChanges(this.storedState, state);
      this.storedState = state;
    });
  }

  /** Runs `adopt` between two writes. It returns slices that storage holds already. */
  adoptStoredSlices(adopt: () => Partial<RootState>): Promise<void> {
    return this.queue.enqueue(() => {
      if (this.storedState) this.storedState = { ...this.storedState, ...adopt() };
    });
  }

  private async writeChanges(previous: RootState, next: RootState): Promise<void> {
    const { recordStorage, tokenStorage } = this.services;
    if (previous.session.credentials !== next.session.credentials) {
      await tokenStorage.writeCredentials(next.session.credentials);
    }

    const isSameOwner = previous.session.ownerId === next.session.ownerId;
    const { entries, removedKeys } = diffState(isSameOwner ? previous : null, next);
    if (!isSameOwner) {
      const oldEntries = await recordStorage.readEntries(getOwnerPrefix(previous.session.ownerId));
      for (const [key] of oldEntries) removedKeys.push(key);
    }
    if (entries.length + removedKeys.length === 0) return;
    await recordStorage.writeEntries(entries, removedKeys);
  }
}
