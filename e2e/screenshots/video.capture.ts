import type { Page } from '@playwright/test';

import { getButton, launchApp, openAddress } from '@/e2e/support/app';
import { getRadio, openSavedSitesTab } from '@/e2e/support/browser';
import { HLS_ADDRESS, MP4_ADDRESS, playNatively } from '@/e2e/support/video';

import { captureAtAllWidths, captureState } from './captureState';

async function showPage(page: Page, address: string, query = '') {
  await launchApp(page, query);
  await openAddress(page, address);
  await page.getByText('Play natively').waitFor();
}

async function showLongVideo(page: Page) {
  await showPage(page, MP4_ADDRESS, '?history=60');
  await getButton(page, /^Resume at/).click();
  await playNatively(page);
}

async function showHlsVideo(page: Page, buttonName: string | RegExp) {
  await showPage(page, HLS_ADDRESS);
  await playNatively(page);
  await getButton(page, buttonName).click();
}

async function showLandscapeVideo(page: Page) {
  await showLongVideo(page);
  await page.setViewportSize({ width: 844, height: 390 });
}

captureAtAllWidths('video-chip', (page) => showPage(page, MP4_ADDRESS));
captureAtAllWidths('video-resume', (page) => showPage(page, MP4_ADDRESS, '?history=60'));
captureAtAllWidths('video-player', showLongVideo);
captureState('video-player-landscape', showLandscapeVideo);
captureState('video-player-faded', async (page) => {
  await showLandscapeVideo(page);
  await getButton(page, 'Show Controls').waitFor();
});
captureState('video-quality-menu', (page) => showHlsVideo(page, /^Quality/));
captureState('video-speed-menu', (page) => showHlsVideo(page, /^Speed/));
captureState('video-subtitles-menu', (page) => showHlsVideo(page, 'Subtitles'));
captureAtAllWidths('video-player-subtitles', async (page) => {
  await showHlsVideo(page, 'Subtitles');
  await getRadio(page, 'English').click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
});
captureState('video-player-ended', async (page) => {
  await showLongVideo(page);
  await getButton(page, 'Forward 10 minutes').click({ clickCount: 3 });
  await getButton(page, 'Replay').waitFor();
});
captureState('video-player-live', async (page) => {
  await page.route('**/orbits-480.m3u8', (route) =>
    route.request().resourceType() === 'fetch'
      ? route.fulfill({ body: '#EXTM3U\n#EXTINF:6,\n1.ts\n' })
      : route.continue()
  );
  await showPage(page, HLS_ADDRESS);
  await getButton(page, 'Play natively').click();
});

for (const mode of ['stalled', 'failing']) {
  captureState(`video-player-${mode}`, async (page) => {
    await showPage(page, MP4_ADDRESS, `?player=${mode}`);
    await getButton(page, 'Play natively').click();
  });
}

captureAtAllWidths('video-watch-history', async (page) => {
  await launchApp(page, '?history=60');
  await openSavedSitesTab(page, 'Watch History');
});
