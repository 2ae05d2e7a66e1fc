/** A property test of three sync engines against the real server. */
import { expect, test } from '@playwright/test';
import fc from 'fast-check';

import { NETWORK_MODES, syncAll, withDevices } from './support/device';
import { buildDeletionPatch, editRecords } from '../apps/mobile/src/store/thunks/editRecords';
import { updateItem } from '../apps/mobile/src/store/thunks/items';
import { buildItem } from '../apps/mobile/testing/builders';

const SEED = 20270110;
const RUN_COUNT = 25;
const ONE_YEAR_MS = 365 * 86_400_000;
const CLOCK_ERRORS_MS = [0, 30_000, -30_000, 3_600_000, ONE_YEAR_MS, -ONE_YEAR_MS];

const operationArbitrary = fc.record({
  deviceIndex: fc.nat(2),
  type: fc.constantFrom(
    ...['create', 'edit', 'edit', 'edit', 'delete'],
    ...['sync', 'sync', 'startSync', 'setNetwork', 'setClock', 'restart'],
  ),
  itemIndex: fc.nat(2),
  networkMode: fc.constantFrom(...NETWORK_MODES),
  clockErrorMs: fc.constantFrom(...CLOCK_ERRORS_MS),
});

/** Each device's last write to each item. Every write has a title of its own. */
class WriteLog {
  writeCount = 0;
  writesByItemId = new Map();

  createTitle() {
    this.writeCount += 1;
    return `Write ${this.writeCount}`;
  }

  /** Follows the unpushed items of `device`, so that a corrected stamp replaces the first one. */
  observeDevice(device) {
    const { store } = device;
    store.subscribe(() => {
      if (store !== device.store) return;
      for (const id of store.getState().records.outbox.keys()) {
        const writes = this.writesByItemId.get(id) ?? new Map();
        this.writesByItemId.set(id, writes.set(device, device.getItem(id)));
      }
    });
  }

  /** Returns more than one write in a tie. */
  getNewestWrites(itemId) {
    const writes = [...this.writesByItemId.get(itemId).values()];
    const newestTime = Math.max(...writes.map(({ updatedAt }) => Date.parse(updatedAt)));
    return writes.filter(({ updatedAt }) => Date.parse(updatedAt) === newestTime);
  }
}

async function runOperation(device, writeLog, { type, itemIndex, networkMode, clockErrorMs }) {
  const id = [...device.store.getState().records.items.keys()].sort()[itemIndex];
  const title = writeLog.createTitle();
  if (type === 'create') {
    device.store.dispatch(editRecords({ create: { items: [buildItem({ title })] } }));
  }
  if (type === 'edit' && id) device.store.dispatch(updateItem({ id, title }));
  if (type === 'delete' && id)
    device.store.dispatch(updateItem({ ...buildDeletionPatch(id), title }));
  if (type === 'sync') await device.sync();
  if (type === 'startSync') void device.sync();
  if (type === 'setNetwork') device.networkMode = networkMode;
  if (type === 'setClock') device.clockErrorMs = clockErrorMs;
  if (type === 'restart') {
    await device.restart();
    writeLog.observeDevice(device);
  }
}

function summarizeItem({ title, deletedAt }) {
  return { title, isDeleted: deletedAt !== null };
}

async function checkConvergence(devices, operations) {
  const writeLog = new WriteLog();
  for (const device of devices) {
    writeLog.observeDevice(device);
    await runOperation(device, writeLog, { type: 'create' });
  }
  await syncAll(devices);

  for (const operation of operations) {
    await runOperation(devices[operation.deviceIndex], writeLog, operation);
  }
  await syncAll(devices);

  const { items } = devices[0].store.getState().records;
  for (const { store } of devices) {
    expect(store.getState().records.items).toEqual(items);
    expect(store.getState().records.outbox.size).toBe(0);
  }
  for (const itemId of writeLog.writesByItemId.keys()) {
    const newestWrites = writeLog.getNewestWrites(itemId).map(summarizeItem);
    expect(newestWrites).toContainEqual(summarizeItem(items.get(itemId)));
  }
}

test('three devices converge on the newest write through faults, wrong clocks and restarts', async () => {
  test.setTimeout(600_000);
  const operationsArbitrary = fc.array(operationArbitrary, { minLength: 40, maxLength: 80 });

  await fc.assert(
    fc.asyncProperty(operationsArbitrary, (operations) =>
      withDevices((devices) => checkConvergence(devices, operations)),
    ),
    { seed: SEED, numRuns: RUN_COUNT, endOnFailure: true },
  );
});
