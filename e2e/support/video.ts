import type { Locator, Page } from '@playwright/test';

import { expect, getButton, getLivePage, openAddress } from './app';

export const MP4_ADDRESS = 'lectures.example';
export const HLS_ADDRESS = 'lectures.example/two-body';

export function getWebVideo(page: Page) {
  return getLivePage(page).locator('video');
}

export function getCurrentTime(video: Locator) {
  return video.evaluate((element: HTMLVideoElement) => element.currentTime);
}

export async function waitForMetadata(video: Locator) {
  await expect(video).not.toHaveJSProperty('readyState', 0);
}

/** Plays the last moments before `positionSec`, and pauses on reaching it. */
export async function playUntil(video: Locator, positionSec: number) {
  await waitForMetadata(video);
  await video.evaluate(async (element: HTMLVideoElement, targetSec) => {
    const waitForEvent = (type: string) =>
      new Promise((resolve) => element.addEventListener(type, resolve, { once: true }));
    element.currentTime = targetSec - 0.2;
    await element.play();
    // Slow playback keeps a busy machine from overshooting into the next second.
    element.playbackRate = 0.25;
    while (element.currentTime < targetSec) await waitForEvent('timeupdate');
    element.pause();
    await waitForEvent('pause');
  }, positionSec);
}

export async function reopenAddress(page: Page, address: string) {
  await getButton(page, 'Home').click();
  await openAddress(page, address);
}

/** From the Browser, opens the Native Player and waits until it has loaded. */
export async function playNatively(page: Page) {
  await getButton(page, 'Play natively').click();
  await expect(getButton(page, 'Forward 10 seconds')).toBeEnabled();
}
