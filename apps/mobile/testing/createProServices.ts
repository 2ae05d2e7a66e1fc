import { createFakeServices, type FakeServices } from '../dev/fakes/createFakeServices';

/** Fake services whose account has Pro until `expiresAt`. */
export function createProServices(expiresAt: string | null = null): FakeServices {
  const services = createFakeServices();
  services.api.account.entitlement = { pro: true, plan: 'monthly', expiresAt };
  return services;
}
