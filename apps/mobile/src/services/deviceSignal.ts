/** A fact about the device that changes over time, such as whether it has a network. */
export interface DeviceSignal {
  /** Calls `listener` with the current value as soon as it is known, and on every change. */
  subscribe(listener: (value: boolean) => void): void;
}
