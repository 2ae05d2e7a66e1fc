/** Several instances of the app's sync engine against the real server, without a browser. */
import { expect, test } from '@playwright/test';

import { syncAll, withDevices } from './support/device';
import { buildDataset } from '../apps/mobile/benchmarks/buildDataset';
import { DEFAULT_CATEGORIES } from '../apps/mobile/src/domain/defaultCategories';
import { selectCategories } from '../apps/mobile/src/store/selectors/records';
import { selectFirstRejectedRecord } from '../apps/mobile/src/store/selectors/sync';
import { getCorrectedTime } from '../apps/mobile/src/store/sync/clock';
import { buildDeletionPatch, editRecords } from '../apps/mobile/src/store/thunks/editRecords';
import { updateItem } from '../apps/mobile/src/store/thunks/items';
import { updateSettings } from '../apps/mobile/src/store/thunks/settings';
import { buildItem } from '../apps/mobile/testing/builders';

const ONE_YEAR_MS = 365 * 86_400_000;

/** A device's corrected clock is behind the server's by up to the duration of a request. */
async function waitUntilClockPassesNow(device) {
  const now = Date.now();
  await expect.poll(() => device.store.dispatch(getCorrectedTime())).toBeGreaterThan(now + 1);
}

/** Declares a test in which devices A and B both hold the item with `id`. */
function testSharedItem(title, runTest) {
  test(title, () =>
    withDevices(async ([deviceA, deviceB]) => {
      const item = buildItem();
      deviceA.store.dispatch(editRecords({ create: { items: [item] } }));
      await syncAll([deviceA, deviceB]);
      await runTest(deviceA, deviceB, item.id);
    }),
  );
}

testSharedItem(
  'an offline edit that is pushed late reaches a device that pulled meanwhile',
  async (deviceA, deviceB, id) => {
    deviceA.networkMode = 'dropsRequests';
    deviceA.store.dispatch(updateItem({ id, title: 'Offline edit' }));
    deviceB.store.dispatch(editRecords({ create: { items: [buildItem()] } }));
    await deviceB.sync();

    await syncAll([deviceA, deviceB]);

    expect(deviceB.getItem(id).title).toBe('Offline edit');
  },
);

testSharedItem(
  'a later edit wins over one from a clock that is a year ahead',
  async (deviceA, deviceB, id) => {
    deviceA.clockErrorMs = ONE_YEAR_MS;
    deviceA.store.dispatch(updateItem({ id, title: 'From A' }));
    await syncAll([deviceA, deviceB]);

    deviceB.store.dispatch(updateItem({ id, title: 'From B' }));
    await syncAll([deviceA, deviceB]);

    expect([deviceA.getItem(id).title, deviceB.getItem(id).title]).toEqual(['From B', 'From B']);
  },
);

testSharedItem(
  'a later edit also wins when the clock went a year ahead offline',
  async (deviceA, deviceB, id) => {
    deviceA.networkMode = 'dropsRequests';
    deviceA.clockErrorMs = ONE_YEAR_MS;
    deviceA.store.dispatch(updateItem({ id, title: 'From A' }));
    await waitUntilClockPassesNow(deviceB);
    deviceB.store.dispatch(updateItem({ id, title: 'From B' }));
    await deviceB.sync();

    await syncAll([deviceA, deviceB]);

    expect([deviceA.getItem(id).title, deviceB.getItem(id).title]).toEqual(['From B', 'From B']);
  },
);

testSharedItem(
  'a setting from a clock that is a year ahead reaches the other device',
  async (deviceA, deviceB) => {
    deviceA.clockErrorMs = ONE_YEAR_MS;

    deviceA.store.dispatch(updateSettings({ usualGapMinutes: 45 }));
    await syncAll([deviceA, deviceB]);

    expect(deviceB.store.getState().account.settings.usualGapMinutes).toBe(45);
  },
);

testSharedItem(
  'an older edit does not bring back what was deleted offline before a restart',
  async (deviceA, deviceB, id) => {
    deviceA.networkMode = deviceB.networkMode = 'dropsRequests';
    deviceB.store.dispatch(updateItem({ id, title: 'Older edit' }));
    await waitUntilClockPassesNow(deviceA);
    deviceA.store.dispatch(updateItem(buildDeletionPatch(id)));
    await deviceA.restart();

    await syncAll([deviceA, deviceB]);

    expect([deviceA.getItem(id).deletedAt, deviceB.getItem(id).deletedAt]).not.toContain(null);
  },
);

testSharedItem(
  'a push that is retried after a lost response does not undo a deletion',
  async (deviceA, deviceB, id) => {
    deviceA.networkMode = 'dropsPushResponses';
    deviceA.store.dispatch(updateItem({ id, title: 'Retried' }));
    await deviceA.sync();
    await deviceB.sync();
    deviceB.store.dispatch(updateItem(buildDeletionPatch(id)));
    await deviceB.sync();

    await syncAll([deviceA, deviceB]);

    expect([deviceA.getItem(id).deletedAt, deviceB.getItem(id).deletedAt]).not.toContain(null);
  },
);

testSharedItem(
  'an invalid record stays on its device and does not block the others',
  async (deviceA, deviceB, id) => {
    const invalidItem = buildItem({ title: 'x'.repeat(141) });

    deviceA.store.dispatch(editRecords({ create: { items: [invalidItem] } }));
    deviceA.store.dispatch(updateItem({ id, title: 'Valid' }));
    await syncAll([deviceA, deviceB]);

    expect(selectFirstRejectedRecord(deviceA.store.getState()).id).toBe(invalidItem.id);
    expect(deviceB.getItem(id).title).toBe('Valid');
  },
);

test('records that fill several pushes and pages all arrive', () =>
  withDevices(async ([deviceA, deviceB]) => {
    deviceA.store.dispatch(editRecords({ create: buildDataset(1_200) }));

    await deviceA.sync();
    await deviceB.sync();

    const { items, steps } = deviceB.store.getState().records;
    expect([items.size, steps.size]).toEqual([1_200, 3_600]);
  }));

test('the default categories of the app are those of a new account', () =>
  withDevices(async ([device]) => {
    const summarize = ({ updatedAt, createdAt: _createdAt, ...fields }) => [
      fields,
      Date.parse(updatedAt),
    ];

    const pulledCategories = selectCategories(device.store.getState());

    expect(pulledCategories.map(summarize)).toEqual(DEFAULT_CATEGORIES.map(summarize));
  }));
