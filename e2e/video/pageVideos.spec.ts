import type { Page } from '@playwright/test';

import { expect, getButton, getLivePage, test } from '@/e2e/support/app';
import { openFixture } from '@/e2e/support/fixtureSite';
import {
  getCurrentTime,
  getWebVideo,
  playNatively,
  playUntil,
  reopenAddress,
  waitForMetadata,
} from '@/e2e/support/video';

const MEDIA_PATH = '/sites/lectures.example/media';
const LECTURE_PATH = `${MEDIA_PATH}/tides.mp4`;
const VIDEO_HTML = `<video controls width=300 src=${LECTURE_PATH}></video>`;

function setPageHtml(page: Page, html: string) {
  return getLivePage(page)
    .locator('article')
    .evaluate((article, markup) => void (article.innerHTML = markup), html);
}

async function reopenWith(page: Page, html: string) {
  await reopenAddress(page, 'fixture.example');
  await setPageHtml(page, html);
}

async function swapSource(page: Page, path: string) {
  await getWebVideo(page).evaluate((video: HTMLVideoElement, src) => void (video.src = src), path);
  await waitForMetadata(getWebVideo(page));
}

async function navigateInPage(page: Page, pagePath: string, sourcePath: string) {
  await getWebVideo(page).evaluate((_video, path) => history.pushState(null, '', path), pagePath);
  await swapSource(page, sourcePath);
}

/** Plays the sample HLS stream through a MediaSource, as hls.js does. */
function attachMediaSource(page: Page) {
  return getWebVideo(page).evaluate(async (video: HTMLVideoElement, mediaPath) => {
    const fetchFile = async (name: string) => (await fetch(`${mediaPath}/${name}`)).arrayBuffer();
    const mediaSource = new MediaSource();
    video.src = URL.createObjectURL(mediaSource);
    await new Promise((resolve) => mediaSource.addEventListener('sourceopen', resolve));
    await fetchFile('orbits.m3u8');
    await fetchFile('orbits-480.m3u8');
    const segments = await fetchFile('orbits-480.m4s');
    mediaSource.duration = 760;
    mediaSource.addSourceBuffer('video/mp4; codecs="avc1.640028"').appendBuffer(segments);
  }, MEDIA_PATH);
}

test.beforeEach(({ page }) => openFixture(page, ''));

test.describe('a signed stream played to 3:00', () => {
  const createHtml = (query: string) => `<video width=300 src="${LECTURE_PATH}?${query}"></video>`;

  test.beforeEach(async ({ page }) => {
    await setPageHtml(page, createHtml('id=4&sig=A'));
    await playUntil(getWebVideo(page), 180);
  });

  test('resumes with its new signature', async ({ page }) => {
    await reopenWith(page, createHtml('id=4&sig=B'));

    await getButton(page, 'Resume at 3:00').click();
    await playNatively(page);

    await expect(page.locator('video')).toHaveAttribute('src', /sig=B$/);
    expect(await getCurrentTime(page.locator('video'))).toBeGreaterThanOrEqual(180);
  });

  test('does not prompt for another id', async ({ page }) => {
    await reopenWith(page, createHtml('id=5&sig=B'));

    await getButton(page, 'Play natively').waitFor();

    await expect(page.getByRole('dialog')).toHaveCount(0);
  });
});

test.describe('a video played to 3:00', () => {
  test.beforeEach(async ({ page }) => {
    await setPageHtml(page, VIDEO_HTML);
    await playUntil(getWebVideo(page), 180);
  });

  test('keeps its position when an ad ends in the same element', async ({ page }) => {
    await swapSource(page, `${MEDIA_PATH}/ad.mp4`);
    await playUntil(getWebVideo(page), 14);
    await getWebVideo(page).evaluate((video: HTMLVideoElement) => video.play());
    await expect(getWebVideo(page)).toHaveJSProperty('ended', true);

    await reopenWith(page, VIDEO_HTML);

    await expect(getButton(page, 'Resume at 3:00')).toBeVisible();
  });

  test('seeks only the main video when an ad follows Resume', async ({ page }) => {
    await reopenWith(page, VIDEO_HTML);
    await getWebVideo(page).evaluate((video: HTMLVideoElement, adPath) => {
      video.addEventListener('play', () => (video.src = adPath), { once: true });
    }, `${MEDIA_PATH}/ad.mp4`);

    await getButton(page, 'Resume at 3:00').click();
    await expect(getWebVideo(page)).toHaveJSProperty('duration', 15);
    expect(await getCurrentTime(getWebVideo(page))).toBe(0);

    await swapSource(page, LECTURE_PATH);
    await expect.poll(() => getCurrentTime(getWebVideo(page))).toBeGreaterThanOrEqual(180);
  });

  test('prompts when single-page navigation returns to it', async ({ page }) => {
    await navigateInPage(page, '/next', `${LECTURE_PATH}?id=2`);
    await playUntil(getWebVideo(page), 60);

    await navigateInPage(page, '/', LECTURE_PATH);

    await expect(getButton(page, 'Resume at 3:00')).toBeVisible();
  });

  test('resumes in a same-origin frame', async ({ page }) => {
    await reopenWith(page, `<iframe srcdoc="${VIDEO_HTML}"></iframe>`);

    await getButton(page, 'Resume at 3:00').click();

    const video = getLivePage(page).frameLocator('iframe').locator('video');
    await expect.poll(() => getCurrentTime(video)).toBeGreaterThanOrEqual(180);
  });

  test('resumes when nothing is preloaded', async ({ page }) => {
    await reopenWith(page, `<video preload=none><source src=${LECTURE_PATH}></video>`);

    await getButton(page, 'Resume at 3:00').click();

    await expect.poll(() => getCurrentTime(getWebVideo(page))).toBeGreaterThanOrEqual(180);
  });
});

test('a MediaSource is identified by its master playlist', async ({ page }) => {
  await setPageHtml(page, '<video width=300></video>');
  await attachMediaSource(page);
  await getButton(page, 'Play natively').waitFor();
  await playUntil(getWebVideo(page), 180);

  await reopenWith(page, '<video width=300></video>');
  await attachMediaSource(page);

  await expect(getButton(page, 'Resume at 3:00')).toBeVisible();
});
