import { discardCapture } from './captures';
import { editRecords } from './editRecords';
import { captureDraft, retrySort, sortNewCapture } from './sorting';
import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import {
  buildCapture,
  buildCategory,
  buildProposal,
  buildSortResult,
} from '../../../testing/builders';
import { createTestStore } from '../../../testing/createTestStore';
import { stubSorter } from '../../../testing/stubSorter';
import { ApiError } from '../../services/apiErrors';
import { selectCaptureEntries } from '../selectors/captures';
import { draftTyped } from '../slices/draftSlice';

const getStatuses = (store) => selectCaptureEntries(store.getState()).map(({ status }) => status);

async function sortDraft(sortCapture) {
  const { store, services } = await createTestStore();
  services.api.sortCapture = sortCapture;
  store.dispatch(draftTyped('  water the plants\n'));
  const { id } = store.dispatch(captureDraft());
  await store.dispatch(sortNewCapture(id));
  return { store, id };
}

test('sends the capture with its time, timezone, locale and gap', async () => {
  const sortCapture = jest.fn().mockResolvedValue({ items: [] });

  const { id } = await sortDraft(sortCapture);

  expect(sortCapture).toHaveBeenCalledWith({
    captureId: id,
    text: 'water the plants',
    capturedAt: new Date().toISOString(),
    timezone: 'UTC',
    utcOffsetMinutes: 0,
    locale: 'en-GB',
    usualGapMinutes: 15,
  });
});

test.each([
  ['unreachable', 'waiting'],
  ['service_unavailable', 'waiting'],
  ['sorting_failed', 'failed'],
  ['rate_limited', 'failed'],
] as const)('after the error %s the capture is %s', async (code, expectedStatus) => {
  const { store } = await sortDraft(jest.fn().mockRejectedValue(new ApiError(code)));

  expect(getStatuses(store)).toEqual([expectedStatus]);
});

test('pushes a new category before the sorter is asked', async () => {
  const capture = buildCapture({ state: 'failed' });
  const category = buildCategory();
  const { store, services } = await createTestStore({ records: { captures: [capture] } });
  let storedCategory;
  services.api.sortCapture = async () => {
    storedCategory = services.api.account.getRecord('categories', category.id);
    return { items: [] };
  };
  store.dispatch(editRecords({ create: { categories: [category] } }));

  await store.dispatch(retrySort(capture.id));

  expect(storedCategory).toMatchObject({ name: category.name });
});

test('a retry sends the same capture id', async () => {
  const sortCapture = jest.fn().mockRejectedValue(new ApiError('sorting_failed'));
  const { store, id } = await sortDraft(sortCapture);

  await store.dispatch(retrySort(id));

  expect(sortCapture.mock.calls.map(([request]) => request.captureId)).toEqual([id, id]);
});

test('ignores the result of a capture that was discarded during the request', async () => {
  const capture = buildCapture({ state: 'failed' });
  const { store, services } = await createTestStore({ records: { captures: [capture] } });
  services.api.sortCapture = async () => {
    store.dispatch(discardCapture(capture.id));
    return { items: [buildProposal()] };
  };

  await store.dispatch(retrySort(capture.id));

  expect(store.getState().records.sortResults.size).toBe(0);
});

test('sends a capture again at launch when its request was interrupted', async () => {
  const services = createFakeServices();
  stubSorter(services, [buildProposal()]);
  const captures = [buildCapture({ state: 'sorting' })];

  const { store } = await createTestStore({ services, records: { captures } });
  await jest.advanceTimersByTimeAsync(0);

  expect(getStatuses(store)).toEqual(['ready']);
});

test('does not send a capture at launch when its result is there', async () => {
  const services = createFakeServices();
  const sortCapture = stubSorter(services, []);
  const capture = buildCapture({ state: 'sorting' });
  const sortResults = [buildSortResult(capture, [buildProposal()])];

  await createTestStore({ services, records: { captures: [capture], sortResults } });
  await jest.advanceTimersByTimeAsync(0);

  expect(sortCapture).not.toHaveBeenCalled();
});

test('a failed request does not bring back a capture that another device discarded', async () => {
  const services = createFakeServices();
  const capture = buildCapture({ state: 'sorting' });
  services.connectivity.setConnected(false);
  const { store } = await createTestStore({ services, records: { captures: [capture] } });
  await jest.advanceTimersByTimeAsync(0);
  const deletedAt = '2027-01-10T09:00:00Z';
  services.api.account.storeRecords({
    captures: [{ ...capture, deletedAt, updatedAt: deletedAt }],
  });

  services.connectivity.setConnected(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(getStatuses(store)).toEqual([]);
});
