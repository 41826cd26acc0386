import {
  expect,
  getButton,
  getLivePage,
  launchApp,
  openAddress,
  STORY_ADDRESS,
  STORY_TITLE,
  test,
} from '@/e2e/support/app';
import { openSavedSitesTab, typeAddress } from '@/e2e/support/browser';
import {
  getCurrentTime,
  getWebVideo,
  HLS_ADDRESS,
  MP4_ADDRESS,
  playNatively,
  playUntil,
  reopenAddress,
} from '@/e2e/support/video';

test.beforeEach(({ page }) => launchApp(page));

for (const [format, address] of Object.entries({ MP4: MP4_ADDRESS, HLS: HLS_ADDRESS })) {
  test.describe(`${format} played to 3:00 and reopened`, () => {
    test.beforeEach(async ({ page }) => {
      await openAddress(page, address);
      await playUntil(getWebVideo(page), 180);
      await reopenAddress(page, address);
    });

    test('check 7: the prompt offers 3:00, and Start Over begins at 0:00', async ({ page }) => {
      await expect(getButton(page, 'Resume at 3:00')).toBeVisible();

      await getButton(page, 'Start Over').click();

      await expect.poll(() => getCurrentTime(getWebVideo(page))).toBeGreaterThan(0);
      expect(
        await getWebVideo(page).evaluate((video: HTMLVideoElement) => video.played.start(0))
      ).toBe(0);
    });

    test('check 7: Resume continues from 3:00', async ({ page }) => {
      await getButton(page, 'Resume at 3:00').click();

      await expect.poll(() => getCurrentTime(getWebVideo(page))).toBeGreaterThan(181);
    });
  });
}

test('check 8: an MP4 plays natively, with Picture in Picture and jumps', async ({ page }) => {
  await openAddress(page, MP4_ADDRESS);

  await playNatively(page);

  await expect(getButton(page, 'Picture in Picture')).toBeVisible();
  await expect(getButton(page, /^(Back|Forward) \d+/)).toHaveText([
    '−60',
    '−10',
    '+10',
    '+60',
    '−10 min',
    '+10 min',
  ]);
  await expect.poll(() => getCurrentTime(page.locator('video'))).toBeGreaterThan(0);
});

test('check 8: a page without a stream has no chip', async ({ page }) => {
  await openAddress(page, MP4_ADDRESS);
  await getButton(page, 'Play natively').waitFor();

  await typeAddress(page, STORY_ADDRESS);
  await page.keyboard.press('Enter');
  await getLivePage(page).getByRole('heading', { name: STORY_TITLE }).waitFor();

  await expect(getButton(page, 'Play natively')).toHaveCount(0);
});

test('the web player picks up where the Native Player was scrubbed to', async ({ page }) => {
  await openAddress(page, HLS_ADDRESS);
  await playNatively(page);

  await page.getByRole('slider', { name: 'Playback position' }).click();
  await getButton(page, 'Close player').click();

  await expect.poll(() => getCurrentTime(getWebVideo(page))).toBeGreaterThan(360);
  await expect(getWebVideo(page)).toHaveJSProperty('paused', true);
});

test('Watch History shows the progress', async ({ page }) => {
  await openAddress(page, MP4_ADDRESS);
  await playUntil(getWebVideo(page), 3_735);
  await getButton(page, 'Home').click();

  await openSavedSitesTab(page, 'Watch History');

  await expect(page.getByText('lectures.example · 1:02:15 of 1:30:00')).toBeVisible();
});
