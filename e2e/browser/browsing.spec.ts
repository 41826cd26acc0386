import {
  expect,
  getButton,
  getLivePage,
  launchApp,
  openAddress,
  openTab,
  STORY_ADDRESS,
  test,
} from '@/e2e/support/app';
import { getAddressButton, getRadio, getSiteDeleteButtons } from '@/e2e/support/browser';

test.beforeEach(({ page }) => launchApp(page));

test('a new-window link opens in place, and Back returns from it', async ({ page }) => {
  await openAddress(page, 'example.org');

  await getLivePage(page).getByRole('link', { name: 'Fiction' }).click();
  await expect(getAddressButton(page)).toContainText('serial.example');
  await getButton(page, 'Back').click();

  await expect(getAddressButton(page)).toContainText('example.org');
});

test('History has the title that a single-page site sets after navigating', async ({ page }) => {
  await openAddress(page, 'example.org');

  await getLivePage(page)
    .locator('body')
    .evaluate(() => {
      history.pushState(null, '', '/tides');
      document.title = 'Tide tables';
    });
  await getButton(page, 'Home').click();
  await getButton(page, 'See all').click();

  await expect(getSiteDeleteButtons(page).first()).toHaveAccessibleName('Delete Tide tables');
});

test('every toolbar button is at least 44 wide and on screen at width 320', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openAddress(page, STORY_ADDRESS);

  for (const name of ['Home', 'Back', 'Forward', 'Convert', 'Add Favorite', 'Hide Controls']) {
    await expect(getButton(page, name)).toBeInViewport({ ratio: 1 });
    expect((await getButton(page, name).boundingBox())?.width).toBeGreaterThanOrEqual(44);
  }
});

test('the sample in Settings follows the reader settings', async ({ page }) => {
  await openTab(page, 'Settings');
  await getButton(page, /Reader settings/).click();

  await getRadio(page, 'Sepia').click();

  const sample = page.frameLocator('iframe[title="Sample text"]').locator('html');
  await expect(sample).toHaveCSS('background-color', 'rgb(246, 238, 219)');
});
