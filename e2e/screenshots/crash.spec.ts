import { saveWhenShown } from './saveScreenshots';
import { openTab, startApp, test } from '../support/fixtures';

test('A rendering error', async ({ page }) => {
  await startApp(page);
  await page.evaluate(() => {
    Object.defineProperty(Intl.DateTimeFormat.prototype, 'format', {
      get() {
        throw new RangeError('Invalid time value');
      },
    });
  });
  await openTab(page, 'Today');
  await saveWhenShown(page, 'Something went wrong', 'crash');
});
