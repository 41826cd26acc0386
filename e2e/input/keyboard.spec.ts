import {
  convertAddress,
  expect,
  getArticle,
  getButton,
  getLibraryRows,
  getLivePage,
  launchApp,
  openAddress,
  STORY_ADDRESS,
  test,
} from '@/e2e/support/app';
import { convertFixture, createParagraphs } from '@/e2e/support/fixtureSite';
import { openSampleLibrary } from '@/e2e/support/library';
import { saveSelectionAsNote, selectText } from '@/e2e/support/selection';
import { getCurrentTime, MP4_ADDRESS, playNatively } from '@/e2e/support/video';

test("the address shortcut focuses Home's field from another tab", async ({ page }) => {
  await openSampleLibrary(page);

  await page.keyboard.press('Control+l');

  await expect(page.getByLabel('Address or search')).toBeFocused();
});

test('a focused website forwards the address shortcut', async ({ page }) => {
  await launchApp(page);
  await openAddress(page, STORY_ADDRESS);
  await getLivePage(page).getByRole('heading', { level: 1 }).click();

  await page.keyboard.press('Meta+l');

  await expect(page.getByLabel('Address', { exact: true })).toBeFocused();
});

test('Escape closes a footnote and returns to its reference', async ({ page }) => {
  await launchApp(page);
  await convertAddress(page, 'fieldnotes.example/hedge');
  const reference = getArticle(page).locator('sup a').first();
  await reference.press('Enter');
  await expect(getArticle(page).getByRole('note')).toBeFocused();

  await page.keyboard.press('Escape');

  await expect(getArticle(page).getByRole('note')).toHaveCount(0);
  await expect(reference).toBeFocused();
});

test('a saved passage is one button, which Enter opens', async ({ page }) => {
  await convertFixture(page, `<p>Red sails <em>at dusk</em> again.</p>${createParagraphs(6)}`);
  await selectText(page, 'sails', 'at dusk');
  await saveSelectionAsNote(page, 'A good omen');

  await getArticle(page).getByRole('button').press('Enter');

  await expect(page.getByLabel('Comment')).toHaveValue('A good omen');
});

test('Space pauses the Player, and the right arrow then jumps ten seconds', async ({ page }) => {
  await launchApp(page);
  await openAddress(page, MP4_ADDRESS);
  await playNatively(page);
  await getButton(page, 'Pause').waitFor();
  await page.keyboard.press('Space');
  await getButton(page, 'Play').waitFor();
  const pausedSec = await getCurrentTime(page.locator('video'));

  await page.keyboard.press('ArrowRight');

  await expect.poll(() => getCurrentTime(page.locator('video'))).toBeGreaterThan(pausedSec + 8);
});

test.describe('a sheet opened with the keyboard', () => {
  test.beforeEach(async ({ page }) => {
    await openSampleLibrary(page);
    await getButton(page, 'Folders').press('Enter');
    await page.getByRole('dialog').waitFor();
  });

  test('keeps the focus', async ({ page }) => {
    const controlCount = await page.getByRole('dialog').getByRole('button').count();

    for (let index = 0; index < controlCount + 2; index++) await page.keyboard.press('Tab');

    await expect(page.getByRole('dialog').locator(':focus')).toHaveCount(1);
  });

  test('returns the focus on Escape', async ({ page }) => {
    await page.keyboard.press('Escape');

    await expect(getButton(page, 'Folders')).toBeFocused();
  });
});

test('only the row under the pointer is tinted', async ({ page }) => {
  await openSampleLibrary(page);
  await getLibraryRows(page).nth(0).hover();

  await getLibraryRows(page).nth(1).hover();

  await expect(getLibraryRows(page).nth(1).getByTestId('state-layer')).toBeVisible();
  await expect(page.getByTestId('state-layer')).toHaveCount(1);
});
