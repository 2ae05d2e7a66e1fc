import type { DeviceSignal } from '../../src/services/deviceSignal';

class FakeSignal implements DeviceSignal {
  value = true;
  private readonly listeners: ((value: boolean) => void)[] = [];

  subscribe(listener: (value: boolean) => void): void {
    this.listeners.push(listener);
    listener(this.value);
  }

  protected setValue(value: boolean): void {
    this.value = value;
    for (const listener of this.listeners) listener(value);
  }
}

export class FakeConnectivity extends FakeSignal {
  setConnected(isConnected: boolean): void {
    this.setValue(isConnected);
  }
}

export class FakeAppState extends FakeSignal {
  setActive(isActive: boolean): void {
    this.setValue(isActive);
  }
}
