import { launchStores } from '@/dev/testing/fixtures';
import {
  createVideoReport,
  LECTURE_URL,
  listVideoCommands,
  LIVE_PLAYLIST,
  MASTER_URL,
  serveStreams,
  VARIANT_URL,
} from '@/dev/testing/videoFixtures';
import type { VideoReport } from '@/lib/video/videoProtocol';
import { createPageStore, type PageStore } from '@/store/pageStore';
import { createPageVideoStore, type PageVideoStore } from '@/store/video/pageVideoStore';

const NEXT_URL = 'https://lectures.example/orbits';
const AD = { videoId: 'ad', sourceUrl: 'https://ads.example/ad.mp4', durationSec: 30 };
const injectJavaScript = jest.fn<void, [string]>();

let app: Awaited<ReturnType<typeof launchStores>>;
let pageStore: PageStore;
let videoStore: PageVideoStore;
let closeBrowser: () => void;

const getPositions = () => app.stores.playbackPositions.getState().positions;
const getOfferedSec = () => videoStore.getState().resumeOffer?.positionSec;

function navigateTo(url: string) {
  pageStore
    .getState()
    .handleCommit({ url, title: 'Tides', loading: false, canGoBack: false, canGoForward: false });
}

function openBrowser() {
  injectJavaScript.mockClear();
  pageStore = createPageStore(LECTURE_URL, app.services.crypto);
  pageStore.getState().attachWebView({ injectJavaScript } as never);
  videoStore = createPageVideoStore(pageStore, app.services.httpClient, app.stores);
  closeBrowser = videoStore.getState().observePage();
  navigateTo(LECTURE_URL);
}

async function reportVideo(overrides?: Partial<VideoReport>, url = LECTURE_URL) {
  pageStore.getState().handleMessage({ data: JSON.stringify(createVideoReport(overrides)), url });
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(async () => {
  jest.useFakeTimers();
  app = await launchStores();
  serveStreams(app.services.httpClient);
  openBrowser();
});

it('saves every 5 seconds during playback', async () => {
  const savedTimes: number[] = [];
  app.stores.playbackPositions.subscribe(({ positions }) =>
    savedTimes.push(positions[0].positionSec)
  );

  for (let positionSec = 1; positionSec <= 16; positionSec++) {
    await jest.advanceTimersByTimeAsync(1_000);
    await reportVideo({ status: 'playing', positionSec });
  }

  expect(savedTimes).toEqual([5, 10, 15]);
});

it.each([
  ['closing the Browser', () => closeBrowser()],
  ['following a link', () => navigateTo(NEXT_URL)],
])('saves the latest position on %s', async (_name, leavePage) => {
  await reportVideo({ status: 'playing', positionSec: 182 });

  leavePage();
  await jest.advanceTimersByTimeAsync(0);

  expect(getPositions()).toMatchObject([{ pageUrl: LECTURE_URL, positionSec: 182 }]);
});

it('adds a page to Watch History only once its video plays', async () => {
  await reportVideo();
  expect(app.stores.visits.getState().visits).toEqual([]);

  await reportVideo({ status: 'playing' });
  expect(app.stores.visits.getState().visits).toMatchObject([{ url: LECTURE_URL, isWatch: true }]);
});

it('keeps a video with its page when it plays on through single-page navigations', async () => {
  await reportVideo({ status: 'playing', positionSec: 100 });
  navigateTo(NEXT_URL);
  navigateTo(`${NEXT_URL}?tab=notes`);

  await reportVideo({ positionSec: 130 });

  expect(getPositions()).toMatchObject([{ pageUrl: LECTURE_URL, positionSec: 130 }]);
});

it('saves nothing for a MediaSource without a playlist', async () => {
  await reportVideo({ sourceUrl: null, positionSec: 180 });

  expect(getPositions()).toEqual([]);
});

it('keeps no position for a live stream that reports a finite duration', async () => {
  app.services.httpClient.responses.set(VARIANT_URL, { body: LIVE_PLAYLIST });

  await reportVideo({ sourceUrl: MASTER_URL, positionSec: 180 });
  await reportVideo({ sourceUrl: MASTER_URL, positionSec: 190 });

  expect(getPositions()).toEqual([]);
});

it('identifies a MediaSource by its master playlist', async () => {
  const report = { sourceUrl: null, playlistUrls: [VARIANT_URL, MASTER_URL] };
  await reportVideo(report);

  await reportVideo({ ...report, positionSec: 180 });

  expect(getPositions()).toMatchObject([{ videoKey: `${LECTURE_URL} ${MASTER_URL}` }]);
});

it("addresses commands for an embedded player's video to that origin alone", async () => {
  await reportVideo({}, 'https://embed.cdn.example/4');

  videoStore.getState().startHandover();

  expect(listVideoCommands(injectJavaScript)).toMatchObject([
    { type: 'pause', targetOrigin: 'https://embed.cdn.example' },
  ]);
});

it('saves nothing from an Incognito page that closes after a switch to Standard', async () => {
  const { updatePreferences } = app.stores.preferences.getState();
  await updatePreferences({ browsingMode: 'incognito' });
  openBrowser();
  await reportVideo({ status: 'playing', positionSec: 180 });

  await updatePreferences({ browsingMode: 'standard' });
  closeBrowser();
  await jest.advanceTimersByTimeAsync(0);

  expect(getPositions()).toEqual([]);
});

it('stays with the longer of two videos that play together', async () => {
  for (let index = 0; index < 3; index++) {
    await reportVideo({ status: 'playing' });
    await reportVideo({ ...AD, durationSec: 90, status: 'playing' });
  }

  expect(app.services.httpClient.requestedUrls).toHaveLength(1);
});

describe('with 3:00 saved', () => {
  beforeEach(async () => {
    await reportVideo({ positionSec: 180 });
    closeBrowser();
    openBrowser();
  });

  it('offers the position once for each opening', async () => {
    await reportVideo();
    expect(getOfferedSec()).toBe(180);
    videoStore.getState().dismissOffer();

    await reportVideo({ status: 'removed' });
    await reportVideo();

    expect(getOfferedSec()).toBeUndefined();
  });

  it('offers the position again after a reload', async () => {
    await reportVideo();
    videoStore.getState().resumeVideo();

    pageStore.getState().handleMessage({ data: '{"type":"documentStart"}', url: LECTURE_URL });
    await reportVideo({ videoId: 'reloaded' });

    expect(getOfferedSec()).toBe(180);
  });

  it('prefers the video that has a position to a longer one', async () => {
    await reportVideo({ videoId: 'other', sourceUrl: MASTER_URL, durationSec: 7_200 });

    await reportVideo();

    expect(getOfferedSec()).toBe(180);
  });

  it('pauses a video that starts behind the prompt, and keeps the position', async () => {
    await reportVideo({ status: 'playing', positionSec: 6 });
    await reportVideo({ positionSec: 7 });

    expect(listVideoCommands(injectJavaScript)).toMatchObject([{ type: 'pause' }]);
    expect(getPositions()).toMatchObject([{ positionSec: 180 }]);
  });

  it('keeps the prompt open when another video starts', async () => {
    await reportVideo();

    await reportVideo({ ...AD, status: 'playing' });

    expect(getOfferedSec()).toBe(180);
  });

  it('deletes the position on Start Over', async () => {
    await reportVideo();

    videoStore.getState().restartVideo();
    await jest.advanceTimersByTimeAsync(0);

    expect(getPositions()).toEqual([]);
  });

  it.each<[string, Partial<VideoReport>, string]>([
    ['an ad', { ...AD, positionSec: 12 }, LECTURE_URL],
    ['a live stream', { isLive: true, durationSec: 0, positionSec: 60 }, LECTURE_URL],
    ['a non-finite time', { positionSec: Infinity }, LECTURE_URL],
    ["a frame that reports another site's video", { positionSec: 3_600 }, 'https://ads.example/'],
  ])('neither prompts nor saves for %s', async (_name, report, senderUrl) => {
    await reportVideo(report, senderUrl);

    expect(getOfferedSec()).toBeUndefined();
    expect(getPositions()).toMatchObject([{ positionSec: 180 }]);
  });
});

it('stops writing during a flood of reports', async () => {
  async function sendFlood() {
    for (let index = 0; index < 200; index++) await reportVideo({ positionSec: 10 + index });
  }
  await sendFlood();
  const setItem = jest.spyOn(app.services.keyValueStorage, 'setItem');

  await jest.advanceTimersByTimeAsync(5_000);
  await sendFlood();

  expect(setItem).not.toHaveBeenCalled();
});
