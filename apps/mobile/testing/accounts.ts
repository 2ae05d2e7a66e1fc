import { createFakeServices, type FakeServices } from '../dev/fakes/createFakeServices';
import type { FakeAccount } from '../dev/fakes/fakeAccount';

export const LOGIN = { email: 'first@example.com', password: 'first password' };
export const OTHER_LOGIN = { email: 'second@example.com', password: 'second password' };

/** Fake services whose account signs in with `LOGIN`. */
export function createLinkedServices(): FakeServices {
  const services = createFakeServices();
  services.api.account.linkEmail(LOGIN.email, LOGIN.password);
  return services;
}

/** Adds an account that signs in with `OTHER_LOGIN` to the fake server. */
export function addLinkedAccount(services: FakeServices): FakeAccount {
  const account = services.api.addAccount();
  account.linkEmail(OTHER_LOGIN.email, OTHER_LOGIN.password);
  return account;
}
