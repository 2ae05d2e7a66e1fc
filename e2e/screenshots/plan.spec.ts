import type { Page } from '@playwright/test';

import { saveWhenShown } from './saveScreenshots';
import { buildDailyPlan, buildItem, buildStep } from '../../apps/mobile/testing/builders';
import { expect, openTab, pressButton, startApp, test } from '../support/fixtures';
import { findTimezoneAtHour } from '../support/timezones';

const HOUR_MS = 3_600_000;
const LONG_TITLE =
  'Write to the council about the broken streetlight on the corner by the school, and ask when the pavement outside number forty will be fixed!';

const TASKS = [
  {
    title: 'Pay the electricity bill',
    step: 'Pay it online',
    minutes: 5,
    category: 'Money',
    dueInHours: -20,
  },
  {
    title: 'Quarterly report',
    step: 'Outline the sections',
    minutes: 30,
    category: 'Work',
    dueInHours: 8,
  },
  {
    title: 'Email landlord about lease',
    step: 'Write and send the email',
    minutes: 10,
    category: 'Home',
  },
  {
    title: 'Buy a present for Mum',
    step: 'Shortlist three ideas',
    minutes: 15,
    category: 'People',
  },
  { title: LONG_TITLE, minutes: 20, category: 'Errands' },
];

/** Opens Plan as a free user who has `tasks`. */
async function openPlanWith(page: Page, tasks = TASKS) {
  const account = await startApp(page);
  const { categories } = await account.pullRecords();
  const items = tasks.map(({ title, minutes, category, dueInHours }, index) =>
    buildItem({
      title,
      estimatedMinutes: minutes,
      priority: Math.min(index + 1, 4),
      categoryId: categories.find(({ name }) => name === category).id,
      deadline: dueInHours ? new Date(Date.now() + dueInHours * HOUR_MS).toISOString() : null,
    }),
  );
  const steps = tasks.flatMap(({ step, minutes }, index) =>
    step
      ? [step, 'Check the result'].map((text, order) =>
          buildStep(items[index], { text, minutes, order }),
        )
      : [],
  );
  await account.pushRecords({ items, steps });
  await openTab(page, 'Plan');
  const updateItems = (changedItems, changes) =>
    account.pushRecords({
      items: changedItems.map((item) => ({
        ...item,
        ...changes,
        updatedAt: new Date().toISOString(),
      })),
    });
  return { account, items, updateItems };
}

test.describe('in the morning', () => {
  test.use({ timezoneId: findTimezoneAtHour(9) });

  test('Plan: from the upgrade card to all done', async ({ page, context }) => {
    const { account, items, updateItems } = await openPlanWith(page);
    await saveWhenShown(page, 'Wake up to a plan', 'plan-free');

    await account.grantPro();
    await page.getByRole('checkbox', { name: 'Done: Pay it online' }).click();
    await expect(page.getByRole('button', { name: 'Undo' })).toBeHidden();
    await saveWhenShown(page, '1/5', 'plan-timeline');

    await updateItems([items[2]], {
      postponedUntil: new Date(Date.now() + 72 * HOUR_MS).toISOString().slice(0, 10),
    });
    await pressButton(page, 'Start timer: Outline the sections');
    await page.goto('/plan');
    await saveWhenShown(page, /^Postponed/, 'plan-timer-and-postponed');

    await updateItems(items, { status: 'done' });
    await saveWhenShown(page, 'All done for today', 'plan-all-done');

    await updateItems(items, { status: 'open' });
    await expect(page.getByText('1/5')).toBeVisible();
    await context.setOffline(true);
    await saveWhenShown(page, /needs a connection/, 'plan-offline-stored');
    await context.setOffline(false);

    for (const count of [3, 2, 1]) await pressButton(page, `Regenerate · ${count} left today`);
    await saveWhenShown(page, /More tomorrow/, 'plan-no-regenerations');

    const expiresAt = new Date(Date.now() - 48 * HOUR_MS).toISOString();
    await account.sendRequest('/dev/entitlement', { pro: true, expiresAt });
    await saveWhenShown(page, /^Pro ended/, 'plan-expired');
  });

  test('Plan: generating, failed and offline', async ({ page, context }) => {
    const { account } = await openPlanWith(page);
    const heldRoute = new Promise((resolve) => void page.route('**/ai/plan', resolve));
    await account.grantPro();
    await saveWhenShown(page, 'Planning your day', 'plan-generating');

    await (await heldRoute).fulfill({ status: 502, json: { code: 'planning_failed' } });
    await saveWhenShown(page, 'No plan yet', 'plan-failed');

    await context.setOffline(true);
    await saveWhenShown(page, 'You’re offline', 'plan-offline');
  });

  test('Plan: no items and too few', async ({ page }) => {
    const { account } = await openPlanWith(page, []);
    await account.grantPro();
    await saveWhenShown(page, 'Nothing to plan yet', 'plan-empty');

    await account.pushRecords({ items: [buildItem(), buildItem({ title: 'Text Sam' })] });
    await saveWhenShown(page, 'That’s all there is to plan', 'plan-too-few');
  });
});

test.describe('before the morning time', () => {
  test.use({ timezoneId: findTimezoneAtHour(5) });

  test('Plan: waiting', async ({ page }) => {
    const { account } = await openPlanWith(page);
    await account.grantPro();
    await saveWhenShown(page, /^Your plan comes at/, 'plan-before-morning');
  });
});

test.describe('late in the evening, on a 12-hour clock', () => {
  const timezoneId = findTimezoneAtHour(21);
  test.use({ timezoneId, locale: 'en-US' });

  test('Plan: a short plan', async ({ page }) => {
    const { account } = await openPlanWith(page);
    await account.grantPro();
    await saveWhenShown(page, 'The day is nearly over', 'plan-evening');
  });

  test('Plan: nothing fits before midnight', async ({ page }) => {
    const { account } = await openPlanWith(page);
    const date = new Date().toLocaleDateString('sv', { timeZone: timezoneId });
    const json = buildDailyPlan({ date, isDayNearlyOver: true });
    await page.route('**/ai/plan', (route) => route.fulfill({ json }));
    await account.grantPro();
    await saveWhenShown(page, 'The day is nearly over', 'plan-day-over');
  });
});
