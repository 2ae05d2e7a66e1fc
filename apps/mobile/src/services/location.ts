import type { PermissionStatus } from './permissions';
import type { LocationFix } from '../domain/places';

export interface LocationSource {
  getPermissionStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Rejects when location is switched off or no position is available. It may take long. */
  getCurrentFix(): Promise<LocationFix>;
}
