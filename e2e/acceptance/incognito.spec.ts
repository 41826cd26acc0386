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
import {
  getAddressButton,
  getRadio,
  getSiteDeleteButtons,
  openSavedSitesTab,
  typeAddress,
} from '@/e2e/support/browser';

test.beforeEach(async ({ page }) => {
  await launchApp(page);
  await getRadio(page, 'Incognito').click();
  await openAddress(page, STORY_ADDRESS);
});

test('check 5: Incognito keeps the Favorite and neither visit', async ({ page }) => {
  await typeAddress(page, 'fieldnotes.example');
  await page.keyboard.press('Enter');
  await expect(getLivePage(page).getByText('Field Notes').first()).toBeVisible();
  await getButton(page, 'Add Favorite').click();
  await getButton(page, 'Home').click();
  await getRadio(page, 'Standard').click();

  await openSavedSitesTab(page, 'History');
  await expect(page.getByText('No history yet.')).toBeVisible();
  await openTab(page, 'Favorites');
  await expect(getSiteDeleteButtons(page)).toHaveAccessibleName('Delete Field Notes');
});

test('check 6: a relaunch keeps Incognito and loads no page', async ({ page }) => {
  await page.reload();

  await expect(getRadio(page, 'Incognito')).toBeChecked();
  await expect(page.getByText('Type an address to begin.')).toBeVisible();
  await expect(getAddressButton(page)).toHaveCount(0);
  await expect(page.locator('iframe')).toHaveCount(0);
});
