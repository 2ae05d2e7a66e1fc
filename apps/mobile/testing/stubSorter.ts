import type { FakeServices } from '../dev/fakes/createFakeServices';
import type { Proposal } from '../src/domain/records';

/** Makes the sorter answer with `proposals`, and returns the mock that records its requests. */
export function stubSorter(services: FakeServices, proposals: Proposal[]): jest.Mock {
  const sortCapture = jest.fn(async () => ({ items: proposals }));
  services.api.sortCapture = sortCapture;
  return sortCapture;
}
