import type { WidgetEntry, WidgetSnapshot } from '../../src/domain/widget/snapshot';
import type { Widget } from '../../src/services/widget';

export class FakeWidget implements Widget {
  readonly snapshots: WidgetSnapshot[] = [];

  async showSnapshot(snapshot: WidgetSnapshot): Promise<void> {
    this.snapshots.push(snapshot);
  }

  /** No system calls the refresh here; a test dispatches it. */
  registerRefresh(): void {}

  /** Returns what the home screen shows at `time`, if the app does not run again before then. */
  getVisibleEntry(time = new Date()): WidgetEntry | undefined {
    return this.snapshots.at(-1)?.findLast(({ startsAt }) => startsAt <= time.getTime());
  }
}
