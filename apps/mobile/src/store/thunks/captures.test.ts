import { saveCaptureUnsorted, saveProposals } from './captures';
import {
  buildCapture,
  buildItem,
  buildProposal,
  buildSortResult,
  buildStep,
} from '../../../testing/builders';
import { createTestStore } from '../../../testing/createTestStore';
import { EPOCH } from '../../domain/timestamps';
import { selectCaptureEntry } from '../selectors/captures';
import { selectItem, selectItems, selectSteps } from '../selectors/records';
import { proposalEdited } from '../slices/sortingSlice';
import { syncNow } from '../sync/syncNow';

const capture = buildCapture({ state: 'sorting' });
const project = buildProposal({ kind: 'project', title: 'Plan garden' });
const task = buildProposal({ title: 'Buy seeds', parentId: project.id });

async function startReview() {
  const sortResults = [buildSortResult(capture, [project, task])];
  const { store, services } = await createTestStore({
    records: { captures: [capture], sortResults },
  });
  return {
    store,
    account: services.api.account,
    editProposal: ({ id }, edit) =>
      store.dispatch(proposalEdited({ captureId: capture.id, proposalId: id, edit })),
    saveAll: () => store.dispatch(saveProposals(capture.id)),
    getTitles: () => selectItems(store.getState()).map(({ title }) => title),
  };
}

/** What the worker writes for a pending capture. */
function buildWorkerRecords() {
  return {
    captures: [{ ...capture, state: 'sorted' as const }],
    items: [project, task].map(({ id, title }) =>
      buildItem({ id, title, captureId: capture.id, updatedAt: EPOCH }),
    ),
    steps: [project, task].flatMap((proposal) =>
      proposal.steps.map((step) => buildStep(proposal, { ...step, updatedAt: EPOCH })),
    ),
  };
}

test('saves each proposal as an open item of the capture', async () => {
  const { store, saveAll } = await startReview();

  saveAll();

  expect(selectItem(store.getState(), task.id)).toMatchObject({
    title: 'Buy seeds',
    parentId: project.id,
    captureId: capture.id,
    status: 'open',
    reminder: 'none',
  });
});

test('saves edited steps in their order, and marks only the new one as user-written', async () => {
  const { store, editProposal, saveAll } = await startReview();
  editProposal(task, { steps: [{ id: 'new', text: 'Make a list', minutes: 5 }, ...task.steps] });

  saveAll();

  expect(selectSteps(store.getState(), task.id)).toMatchObject([
    { text: 'Make a list', aiGenerated: false },
    { text: 'Fill the watering can', aiGenerated: true },
  ]);
});

test.each([
  ['removed', { isRemoved: true }],
  ['turned into a task', { kind: 'task' }],
])('unlinks the child of a parent that was %s', async (_change, edit) => {
  const { store, editProposal, saveAll } = await startReview();
  editProposal(project, edit);

  saveAll();

  expect(selectItem(store.getState(), task.id)?.parentId).toBeNull();
});

describe('while the worker sorts the same capture', () => {
  test('the edited review stays ready to save', async () => {
    const { store, account, editProposal } = await startReview();
    editProposal(task, { title: 'Buy tomato seeds' });

    account.storeRecords(buildWorkerRecords());
    await store.dispatch(syncNow());

    expect(selectCaptureEntry(store.getState(), capture.id)?.status).toBe('ready');
  });

  test.each([
    ['already pulled', true],
    ['not yet pulled', false],
  ])('edits and removals win over its items, %s, and none is doubled', async (_, isPulled) => {
    const { store, account, editProposal, saveAll, getTitles } = await startReview();
    editProposal(task, { title: 'Buy tomato seeds' });
    editProposal(project, { isRemoved: true });
    account.storeRecords(buildWorkerRecords());
    if (isPulled) await store.dispatch(syncNow());

    saveAll();
    await store.dispatch(syncNow());

    expect(getTitles()).toEqual(['Buy tomato seeds']);
  });
});

test('a field that another device changed after saving stays when this review did not touch it', async () => {
  const { store, account, editProposal, saveAll } = await startReview();
  editProposal(task, { priority: 1 });
  account.storeRecords({ items: [buildItem({ id: task.id, title: 'Buy basil seeds' })] });
  await store.dispatch(syncNow());

  saveAll();

  expect(selectItem(store.getState(), task.id)).toMatchObject({
    title: 'Buy basil seeds',
    priority: 1,
  });
});

describe('a capture that is saved without sorting', () => {
  const pendingCapture = { ...capture, state: 'pending', rawText: 'garden\nseeds' };

  async function saveAndSync(serverRecords) {
    const { store, services } = await createTestStore({ records: { captures: [pendingCapture] } });
    store.dispatch(saveCaptureUnsorted(capture.id));
    services.api.account.storeRecords(serverRecords);
    await store.dispatch(syncNow());
    await jest.advanceTimersByTimeAsync(0);
    return selectItems(store.getState());
  }

  test('is not doubled by the items that the worker saved meanwhile', async () => {
    const items = await saveAndSync(buildWorkerRecords());

    expect(items.map(({ title }) => title)).toEqual(['garden', 'seeds']);
  });

  test('leaves a worker’s item whose step was ticked on another device', async () => {
    const records = buildWorkerRecords();
    const tickedStep = buildStep(task, { ...task.steps[0], done: true });

    const items = await saveAndSync({ ...records, steps: [tickedStep] });

    expect(items.map(({ title }) => title)).toEqual(['garden', 'seeds', 'Buy seeds']);
  });

  test('does not undo an earlier edit of a worker’s item that syncs later', async () => {
    const records = buildWorkerRecords();
    const offlineEdit = { ...records.items[1], notes: 'Basil', updatedAt: '2027-01-10T09:00:00Z' };
    const { store, services } = await createTestStore({ records: { captures: [pendingCapture] } });
    store.dispatch(saveCaptureUnsorted(capture.id));
    services.api.account.storeRecords(records);
    await jest.advanceTimersByTimeAsync(1_000);

    services.api.account.applyPush({ items: [offlineEdit] });
    await store.dispatch(syncNow());

    expect(selectItem(store.getState(), task.id)?.notes).toBe('Basil');
  });

  test('on two devices gives its items once', async () => {
    const itemsOfOtherDevice = await saveAndSync({});

    const items = await saveAndSync({ items: itemsOfOtherDevice });

    expect(items).toHaveLength(2);
  });
});
