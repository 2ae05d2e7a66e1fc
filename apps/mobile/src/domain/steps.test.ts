import { describeSteps } from './steps';
import { buildItem, buildStep } from '../../testing/builders';

const item = buildItem({ title: 'Return the amazon parcel' });

test('names the next step', () => {
  const steps = [buildStep(item, { text: 'Print the label' })];

  expect(describeSteps(item, steps)).toBe('Next: Print the label');
});

test('omits a next step that differs from the title only in case', () => {
  const steps = [buildStep(item, { text: 'Return the Amazon parcel' })];

  expect(describeSteps(item, steps)).toBeNull();
});
