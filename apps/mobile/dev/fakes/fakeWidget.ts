import type { WidgetEntry, WidgetSnapshot } from '../../src/domain/widget/snapshot';
import type { Widget } from '../../src/services/widget';

export class FakeWidget implements Widget {
  hasTimeline = true;
  readonly snapshots: WidgetSnapshot[] = [];

  async showSnapshot(snapshot: WidgetSnapshot): Promise<void> {
    this.snapshots.push(snapshot);
  }

  /** No system calls the refresh here; a test dispatches it. */
  registerRefresh(): void {}

  /** Returns what the home screen shows at `time`, if the app does not run again before then. */
  getVisibleEntry(time = new Date()): WidgetEntry | undefined {
    const snapshot = this.snapshots.at(-1);
    if (!this.hasTimeline) return snapshot?.[0];
    return snapshot?.findLast(({ startsAt }) => startsAt <= time.getTime());
  }
}
