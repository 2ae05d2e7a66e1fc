export interface Haptics {
  /** Something was completed. */
  signalSuccess(): void;
  /** A gesture crossed a threshold, or a recording started or stopped. */
  signalImpact(): void;
}
