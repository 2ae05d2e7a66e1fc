import type { LocationFix } from '../../src/domain/places';
import type { LocationSource } from '../../src/services/location';
import type { PermissionStatus } from '../../src/services/permissions';

export class FakeLocation implements LocationSource {
  permissionStatus: PermissionStatus = 'undetermined';
  /** What the user answers to the system's prompt. */
  promptAnswer: PermissionStatus = 'granted';
  promptCount = 0;
  fix: LocationFix | 'switchedOff' | 'neverArrives' = 'switchedOff';

  async getPermissionStatus(): Promise<PermissionStatus> {
    return this.permissionStatus;
  }

  async requestPermission(): Promise<PermissionStatus> {
    if (this.permissionStatus === 'undetermined') {
      this.promptCount += 1;
      this.permissionStatus = this.promptAnswer;
    }
    return this.permissionStatus;
  }

  async getCurrentFix(): Promise<LocationFix> {
    if (this.fix === 'switchedOff') throw new Error('Location services are disabled.');
    return this.fix === 'neverArrives' ? new Promise(() => {}) : this.fix;
  }
}
