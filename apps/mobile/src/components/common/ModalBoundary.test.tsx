import { act, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { MODAL_DISMISSAL_MS } from './ScreenModal';
import {
  buildCapture,
  buildItem,
  buildPlace,
  buildProposal,
  buildSortResult,
} from '../../../testing/builders';
import { advanceTime, pressControl, renderApp } from '../../../testing/renderApp';
import { recordsReceived } from '../../store/slices/recordsSlice';
import { syncNow } from '../../store/sync/syncNow';

const CHANGED_AT = '2027-01-10T10:00:01.000Z';
const DELETION = { updatedAt: CHANGED_AT, deletedAt: CHANGED_AT };
const capture = buildCapture({ state: 'sorting' });
const sortResult = buildSortResult(capture, [buildProposal({ title: 'Buy seeds' })]);

function listSheets(names) {
  return names.filter((name) =>
    screen.queryByRole('heading', { name, includeHiddenElements: true }),
  );
}

const listReviewSheets = () => listSheets(['Sorted into 1', 'Sorted and saved', 'Edit', 'Energy']);

async function openThreeSheets() {
  const app = await renderApp({ records: { captures: [capture], sortResults: [sortResult] } });
  await pressControl(/1 capture ready to review/);
  await pressControl('Edit Buy seeds');
  await pressControl(/^Energy/);
  return app;
}

async function receiveCapture(store, changes) {
  const records = {
    captures: [{ ...capture, ...changes }],
    sortResults: [{ ...sortResult, ...DELETION }],
  };
  await act(async () => store.dispatch(recordsReceived(records)));
}

/** The open sheets now, and after each of the next two dismissals. */
async function recordDismissals() {
  const history = [listReviewSheets()];
  await advanceTime(MODAL_DISMISSAL_MS);
  history.push(listReviewSheets());
  await advanceTime(MODAL_DISMISSAL_MS);
  return [...history, listReviewSheets()];
}

test('sheets close one at a time when their capture is discarded elsewhere', async () => {
  const { store } = await openThreeSheets();

  await receiveCapture(store, DELETION);

  expect(await recordDismissals()).toEqual([['Sorted into 1', 'Edit'], ['Sorted into 1'], []]);
});

test('the outer sheet shows the saved items once the inner ones have closed', async () => {
  const { store } = await openThreeSheets();

  await receiveCapture(store, { state: 'sorted', updatedAt: CHANGED_AT });

  expect(await recordDismissals()).toEqual([
    ['Sorted into 1', 'Edit'],
    ['Sorted into 1'],
    ['Sorted and saved'],
  ]);
});

test('the inner sheet closes first when the account is deleted elsewhere', async () => {
  const { store, services } = await openThreeSheets();
  services.api.account.isDeleted = true;

  await act(() => store.dispatch(syncNow()));

  expect(listReviewSheets()).toEqual(['Sorted into 1', 'Edit']);
});

test('the inner sheet closes first when the picked item is finished elsewhere', async () => {
  const item = buildItem();
  const { store } = await renderApp({ tab: 'Pick', records: { items: [item] } });
  await pressControl('Pick for me');
  await pressControl('Time, 15 min');
  await pressControl('Save this place');

  await act(async () => store.dispatch(recordsReceived({ items: [{ ...item, status: 'done' }] })));

  expect(listSheets(['This moment', 'New place'])).toEqual(['This moment']);
});

test('the inner sheet closes first when the open item is deleted elsewhere', async () => {
  const item = buildItem();
  const { store } = await renderApp({ tab: 'Items', records: { items: [item] } });
  await pressControl(/^Water the plants/);
  await pressControl(/^Place/);
  await pressControl('Add a place');

  await act(async () => store.dispatch(recordsReceived({ items: [{ ...item, ...DELETION }] })));

  expect(listSheets(['Place', 'New place'])).toEqual(['Place']);
});

test('the inner sheet closes first when the edited place is deleted elsewhere', async () => {
  const place = buildPlace({ name: 'Studio' });
  const { store } = await renderApp({ records: { places: [place], items: [buildItem()] } });
  await pressControl('Settings');
  await pressControl(/^Places/);
  await pressControl(/^Studio/);
  await pressControl(/^Only done here/);

  await act(async () => store.dispatch(recordsReceived({ places: [{ ...place, ...DELETION }] })));

  expect(listSheets(['Edit place', 'Only done here'])).toEqual(['Edit place']);
});

describe('on a tablet', () => {
  const phoneWindow = Dimensions.get('window');
  const resizeWindow = (size) =>
    act(async () => Dimensions.set({ window: { ...phoneWindow, ...size } }));
  afterEach(() => resizeWindow(phoneWindow));

  test('the inner sheet closes first when a rotation removes the detail pane', async () => {
    await resizeWindow({ width: 1180, height: 820 });
    await renderApp({ tab: 'Items', records: { items: [buildItem()] } });
    await pressControl(/^Place/);
    await pressControl('Add a place');

    await resizeWindow({ width: 820, height: 1180 });

    expect(listSheets(['Place', 'New place'])).toEqual(['Place']);
  });
});
