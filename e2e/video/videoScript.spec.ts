import type { Page } from '@playwright/test';

import { expect, test } from '@/e2e/support/app';
import { playUntil, waitForMetadata } from '@/e2e/support/video';
import { livePageScript } from '@/generated/livePageScript';
import { videoScript } from '@/generated/videoScript';
import type { VideoReport } from '@/lib/video/videoProtocol';
import { createScriptCall } from '@/lib/webView/createScriptCall';

const LECTURE_PATH = '/sites/lectures.example/media/tides.mp4';

/** Injects into every frame at document start, with only WebKit's handler, as iOS does. */
async function loadPage(page: Page, html: string) {
  await page.addInitScript(`
    window.reports = [];
    const postMessage = (data) => reports.push(JSON.parse(data));
    window.webkit = { messageHandlers: { ReactNativeWebView: { postMessage } } };
    ${createScriptCall(livePageScript, { isBackground: false })}`);
  await page.goto('/sites/index.html');
  await page.locator('main').evaluate((main, markup) => void (main.innerHTML = markup), html);
}

for (const [name, html] of Object.entries({
  'a muted looping background': `<video muted loop src=${LECTURE_PATH}></video>`,
  'a video in an ad container': `<div class=ima-ad-container><video src=${LECTURE_PATH}></video></div>`,
})) {
  test(`does not report ${name}`, async ({ page }) => {
    await loadPage(page, html);

    await playUntil(page.locator('video'), 60);

    expect(await page.evaluate('reports')).toEqual([]);
  });
}

test('seeks a video in a cross-origin frame', async ({ page }) => {
  const targetOrigin = 'https://embed.example';
  await page.route(`${targetOrigin}/`, (route) =>
    route.fulfill({ contentType: 'text/html', body: '<video src=v.mp4></video>' })
  );
  await page.route(`${targetOrigin}/v.mp4`, (route) =>
    route.fulfill({ path: `dev/public${LECTURE_PATH}`, headers: { 'Accept-Ranges': 'bytes' } })
  );
  await loadPage(page, `<iframe src=${targetOrigin}></iframe>`);
  const video = page.frameLocator('iframe').locator('video');
  await waitForMetadata(video);
  const [{ videoId }] = await page.frames()[1].evaluate<VideoReport[]>('reports');

  const videoCommand = { type: 'seek', videoId, positionSec: 180, shouldPlay: false };
  await page.evaluate(createScriptCall(videoScript, { videoCommand, targetOrigin }));

  await expect(video).toHaveJSProperty('currentTime', 180);
});
