import type { WidgetSnapshot } from '../domain/widget/snapshot';

/** The home screen widget. */
export interface Widget {
  /** False where only a snapshot's first entry is drawn, and stays until the next snapshot. */
  readonly hasTimeline: boolean;
  showSnapshot(snapshot: WidgetSnapshot): Promise<void>;
  /**
   * Has the system call `refresh` from time to time, also while the app is closed. Call it while
   * the bundle loads, because such a launch may render no component.
   */
  registerRefresh(refresh: () => Promise<void>): void;
}
