import { saveScreenshots } from './saveScreenshots';
import { toDayKey } from '../../apps/mobile/src/domain/calendar';
import { buildDeadlineFields } from '../../apps/mobile/src/domain/deadlines';
import {
  buildItem,
  buildPickEvent,
  buildPlace,
  buildStep,
} from '../../apps/mobile/testing/builders';
import { openTab, pressButton, startApp, test } from '../support/fixtures';

const HOME_CATEGORY_ID = '00000000-0000-4000-8000-000000000002';
const LONG_TITLE =
  'Write to the residents’ association about the broken gate, the missing recycling bins and the parking permits for visitors over the holidays';

const places = [
  buildPlace({ name: 'Home' }),
  buildPlace({ name: 'Office', lat: 51.52, radiusM: 200 }),
];

test.use({
  permissions: ['geolocation'],
  geolocation: { latitude: 51.5, longitude: -0.12, accuracy: 12 },
});

test('Pick and the timer', async ({ page }) => {
  const dueToday = buildDeadlineFields(toDayKey(new Date()), null);
  const email = buildItem({
    title: 'Email landlord about lease',
    priority: 2,
    categoryId: HOME_CATEGORY_ID,
    ...dueToday,
  });
  const account = await startApp(page);
  await openTab(page, 'Pick');
  await saveScreenshots(page, 'pick-empty');

  await account.pushRecords({
    places,
    steps: [
      buildStep(email, { text: 'Find the lease', done: true }),
      buildStep(email, { text: 'Write and send the email', order: 1 }),
    ],
    items: [
      email,
      buildItem({ title: LONG_TITLE, priority: 1, placeId: places[0].id, estimatedMinutes: 15 }),
      buildItem({ title: 'Send the quarterly report', estimatedMinutes: 45, ...dueToday }),
    ],
  });
  await page.getByRole('radio', { name: 'Low energy' }).click();
  await saveScreenshots(page, 'pick-inputs');
  await pressButton(page, 'Pick for me');
  await saveScreenshots(page, 'pick-result');
  await pressButton(page, 'Time, 15 min');
  await saveScreenshots(page, 'pick-inputs-sheet');
  await pressButton(page, 'Pick again');

  await pressButton(page, 'Do it');
  await page.waitForTimeout(1000);
  await saveScreenshots(page, 'timer-running');
  await pressButton(page, 'Minimize timer');
  await pressButton(page, 'Skip');
  await saveScreenshots(page, 'pick-long-title-and-timer-bar');
  await pressButton(page, 'Skip');
  await saveScreenshots(page, 'pick-all-skipped');

  await pressButton(page, /^Open timer/);
  await page.clock.setSystemTime(Date.now() + 10 * 60_000);
  await saveScreenshots(page, 'timer-finished');
  await pressButton(page, 'Done');
  await saveScreenshots(page, 'pick-last-step');
});

test('Pick with nothing that fits', async ({ page }) => {
  const account = await startApp(page);
  await account.pushRecords({ items: [buildItem({ title: 'Learn Spanish', kind: 'goal' })] });
  await openTab(page, 'Pick');
  await page.getByText('Only goals and ideas so far').waitFor();
  await saveScreenshots(page, 'pick-only-goals');

  await account.pushRecords({
    items: [
      buildItem({ estimatedMinutes: 30 }),
      buildItem({ estimatedMinutes: 30 }),
      buildItem({ energy: 'high' }),
    ],
  });
  await pressButton(page, 'Pick for me');
  await saveScreenshots(page, 'pick-nothing-fits');
});

test('Pick with too little energy at the longest gap', async ({ page }) => {
  const account = await startApp(page, 120);
  await account.pushRecords({ items: [buildItem({ energy: 'high' })] });
  await openTab(page, 'Pick');
  await pressButton(page, 'Pick for me');
  await pressButton(page, 'Widen time');
  await saveScreenshots(page, 'pick-longest-gap');
});

test('Pick at the free limit', async ({ page }) => {
  const account = await startApp(page);
  await account.pushRecords({
    pickEvents: Array.from({ length: 59 }, () => buildPickEvent()),
    items: [buildItem({ title: 'Pay the bill', priority: 1 }), buildItem()],
  });
  await openTab(page, 'Pick');
  await page.getByText(/1 free Pick left/).waitFor();
  await pressButton(page, 'Pick for me');
  await pressButton(page, 'Done');
  await page.getByText('No free Picks left').waitFor();
  await saveScreenshots(page, 'pick-limit');
});

test('Places', async ({ page }) => {
  const account = await startApp(page);
  await pressButton(page, 'Settings');
  await pressButton(page, /^Places/);
  await saveScreenshots(page, 'places-empty');

  await account.pushRecords({
    places,
    items: ['Fix the bathroom tap', 'Descale the kettle', LONG_TITLE].map((title) =>
      buildItem({ title, categoryId: HOME_CATEGORY_ID }),
    ),
  });
  await page.getByText('You’re here').waitFor();
  await saveScreenshots(page, 'places-list');
  await pressButton(page, 'Add place');
  await page.getByLabel('Name').fill('Gym');
  await saveScreenshots(page, 'places-new');
  await pressButton(page, 'Type coordinates');
  await pressButton(page, 'Save place');
  await saveScreenshots(page, 'places-invalid');
  await pressButton(page, 'Close');
  await pressButton(page, 'Discard');
  await pressButton(page, /^Office/);
  await saveScreenshots(page, 'places-edit');
  await pressButton(page, /^Only done here/);
  await page.getByRole('checkbox', { name: /Descale/ }).click();
  await saveScreenshots(page, 'places-items');
});
