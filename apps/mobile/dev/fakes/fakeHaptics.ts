import type { Haptics } from '../../src/services/haptics';

export class FakeHaptics implements Haptics {
  readonly signals: ('success' | 'impact')[] = [];

  signalSuccess(): void {
    this.signals.push('success');
  }

  signalImpact(): void {
    this.signals.push('impact');
  }
}
