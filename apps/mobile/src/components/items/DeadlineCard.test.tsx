import { screen } from '@testing-library/react-native';

import { buildItem } from '../../../testing/builders';
import { pressControl } from '../../../testing/renderApp';
import { renderItemDetail } from '../../../testing/renderItemDetail';
import { buildDeadlineFields } from '../../domain/deadlines';

const allDayItem = buildItem(buildDeadlineFields('2027-01-15', null));
const timedItem = buildItem({ ...buildDeadlineFields('2027-01-15', '17:00'), reminder: '1h' });

test('starts a deadline today, with no time and no reminder', async () => {
  const { getItem } = await renderItemDetail(buildItem());

  await pressControl('Has a deadline', 'switch');

  expect(getItem()).toMatchObject({ deadlineDate: '2027-01-10', reminder: 'none' });
});

test('clears the reminder with the deadline', async () => {
  const { getItem } = await renderItemDetail(timedItem);

  await pressControl('Has a deadline', 'switch');

  expect(getItem()).toMatchObject({ deadline: null, deadlineDate: null, reminder: 'none' });
});

test('keeps the time when the day changes', async () => {
  const { getItem } = await renderItemDetail(timedItem);

  await pressControl(/^Date,/);
  await pressControl('Tomorrow', 'radio');

  expect(new Date(getItem().deadline)).toEqual(new Date(2027, 0, 11, 17));
});

test('asks for a time before it turns a reminder on', async () => {
  const { getItem } = await renderItemDetail(allDayItem);

  await pressControl('At time', 'radio');
  await pressControl('Set time');

  expect(getItem()).toMatchObject({
    ...buildDeadlineFields('2027-01-15', '09:00'),
    reminder: 'at',
  });
});

test('leaves the reminder off when no time is given', async () => {
  const { getItem } = await renderItemDetail(allDayItem);

  await pressControl('At time', 'radio');
  await pressControl('Cancel');

  expect(getItem().reminder).toBe('none');
});

test('explains a reminder time that has passed', async () => {
  await renderItemDetail(buildItem(buildDeadlineFields('2027-01-10', '10:30')));

  await pressControl('1 hour before', 'radio');

  expect(screen.getByText(/^Today 09:30 has already passed/)).toBeOnTheScreen();
});

test('clears the not-before date', async () => {
  const { getItem } = await renderItemDetail(buildItem({ postponedUntil: '2027-01-14' }));

  await pressControl('Clear the not-before date');

  expect(getItem().postponedUntil).toBeNull();
});

test('keeps the not-before date when a first deadline is chosen', async () => {
  const { getItem } = await renderItemDetail(buildItem({ postponedUntil: '2027-01-12' }));

  await pressControl('Has a deadline', 'switch');
  await pressControl(/^Date,/);
  await pressControl('In a week', 'radio');

  expect(getItem()).toMatchObject({ deadlineDate: '2027-01-17', postponedUntil: '2027-01-12' });
});

test('sets the not-before date', async () => {
  const { getItem } = await renderItemDetail(buildItem());

  await pressControl('Not before…');
  await pressControl('In a week', 'radio');

  expect(getItem().postponedUntil).toBe('2027-01-17');
});

test('offers no not-before date after the deadline', async () => {
  await renderItemDetail(allDayItem);

  await pressControl('Not before…');

  expect(screen.queryByRole('radio', { name: 'In a week' })).not.toBeOnTheScreen();
});

test('offers no not-before date for an item that is due today', async () => {
  await renderItemDetail(buildItem(buildDeadlineFields('2027-01-10', null)));

  expect(screen.queryByRole('button', { name: 'Not before…' })).not.toBeOnTheScreen();
});
