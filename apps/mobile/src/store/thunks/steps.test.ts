import { editRecords } from './editRecords';
import { deleteItem, setStepDone } from './items';
import { regenerateSteps, saveSteps } from './steps';
import { buildItem, buildStep } from '../../../testing/builders';
import { createTestStore } from '../../../testing/createTestStore';
import { selectSteps } from '../selectors/records';

const item = buildItem();
const finished = buildStep(item, { text: 'Finished', order: 0, done: true });
const generated = buildStep(item, { text: 'Generated', order: 1 });
const written = buildStep(item, { text: 'Written', order: 2, aiGenerated: false });
const steps = [finished, generated, written];

async function setUp() {
  const { store, services } = await createTestStore({ records: { items: [item], steps } });
  const suggestSteps = jest.fn(async () => ({ steps: [{ text: 'New', minutes: 5 }] }));
  services.api.suggestSteps = suggestSteps;
  const getTexts = () => selectSteps(store.getState(), item.id).map(({ text }) => text);
  return { store, suggestSteps, getTexts };
}

describe('regenerateSteps', () => {
  test('keeps finished and user-written steps', async () => {
    const { store, getTexts } = await setUp();

    await store.dispatch(regenerateSteps(item.id));

    expect(getTexts()).toEqual(['Finished', 'Written', 'New']);
  });

  test('tells the server which steps stay and which go', async () => {
    const { store, suggestSteps } = await setUp();

    await store.dispatch(regenerateSteps(item.id));

    expect(suggestSteps).toHaveBeenCalledWith(
      expect.objectContaining({ keptSteps: ['Finished', 'Written'], replacedSteps: ['Generated'] }),
    );
  });

  test('can be undone', async () => {
    const { store, getTexts } = await setUp();
    const undoEdit = await store.dispatch(regenerateSteps(item.id));

    store.dispatch(editRecords(undoEdit));

    expect(getTexts()).toEqual(['Finished', 'Generated', 'Written']);
  });

  test('keeps a generated step that the user has edited', async () => {
    const { store, getTexts } = await setUp();
    store.dispatch(
      saveSteps(item.id, steps, [finished, { ...generated, text: 'Edited' }, written]),
    );

    await store.dispatch(regenerateSteps(item.id));

    expect(getTexts()).toContain('Edited');
  });

  test('keeps a step that is ticked while the request is in flight', async () => {
    const { store, suggestSteps, getTexts } = await setUp();
    suggestSteps.mockImplementation(async () => {
      store.dispatch(setStepDone(generated.id, true));
      return { steps: [{ text: 'New', minutes: 5 }] };
    });

    await store.dispatch(regenerateSteps(item.id));

    expect(getTexts()).toContain('Generated');
  });

  test('adds nothing to an item that is deleted while the request is in flight', async () => {
    const { store, suggestSteps, getTexts } = await setUp();
    suggestSteps.mockImplementation(async () => {
      store.dispatch(deleteItem(item.id));
      return { steps: [{ text: 'New', minutes: 5 }] };
    });

    await store.dispatch(regenerateSteps(item.id));

    expect(getTexts()).not.toContain('New');
  });

  test('changes nothing when the same steps come back', async () => {
    const { store, suggestSteps } = await setUp();
    suggestSteps.mockResolvedValue({ steps: [{ text: 'Generated', minutes: generated.minutes }] });

    expect(await store.dispatch(regenerateSteps(item.id))).toBeNull();
  });
});

describe('saveSteps', () => {
  test('leaves a step that the user had not seen', async () => {
    const { store, getTexts } = await setUp();

    store.dispatch(saveSteps(item.id, [finished, generated], [generated, finished]));

    expect(getTexts()).toEqual(['Generated', 'Finished', 'Written']);
  });

  test('does not restore a deleted step when its text is saved late', async () => {
    const { store, getTexts } = await setUp();
    store.dispatch(saveSteps(item.id, steps, [finished, generated]));

    store.dispatch(saveSteps(item.id, steps, [finished, generated, { ...written, text: 'Late' }]));

    expect(getTexts()).toEqual(['Finished', 'Generated']);
  });
});
