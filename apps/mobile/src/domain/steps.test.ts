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

test.each(['Return Amazon parcel', 'Return your Amazon parcel'])(
  'omits the next step "%s", which differs from the title only in a determiner',
  (text) => {
    expect(describeSteps(item, [buildStep(item, { text })])).toBeNull();
  },
);
