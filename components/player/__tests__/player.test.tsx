import { act, screen } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';

import { KeepAwake } from '@/components/player/KeepAwake';
import { CONTROLS_HIDE_DELAY_MS, PLAYER_LOAD_TIMEOUT_MS } from '@/constants/video';
import { emitMessage, getLiveWebView, openPage } from '@/dev/testing/appActions';
import { advanceTime, pressControl, renderApp, type TestApp } from '@/dev/testing/renderApp';
import {
  createVideoReport,
  LECTURE_TITLE,
  LECTURE_URL,
  listVideoCommands,
  LIVE_PLAYLIST,
  MASTER_URL,
  MP4_URL,
  serveStreams,
  VARIANT_URL,
} from '@/dev/testing/videoFixtures';
import type { VideoReport } from '@/lib/video/videoProtocol';

let app: TestApp;

const getVideoProps = () => screen.getByTestId('native-video').props;
const getPositions = () => app.stores.playbackPositions.getState().positions;
const queryButton = (name: string | RegExp) => screen.queryByRole('button', { name });

function setWindowSize(width: number, height: number) {
  act(() => Dimensions.set({ window: { width, height, scale: 2, fontScale: 1 } }));
}

function reportVideo(overrides?: Partial<VideoReport>) {
  return emitMessage(getLiveWebView(app), createVideoReport(overrides), LECTURE_URL);
}

async function emitVideoEvent(handlerName: string, event?: object) {
  await act(async () => getVideoProps()[handlerName](event));
  await advanceTime(0);
}

async function openPlayer(sourceUrl = MP4_URL) {
  await openPage(app, LECTURE_URL, LECTURE_TITLE);
  await reportVideo({ sourceUrl, positionSec: 180 });
  await pressControl('Play natively');
}

async function startPlayback({ sourceUrl = MP4_URL, duration = 3_600 } = {}) {
  await openPlayer(sourceUrl);
  await emitVideoEvent('onLoad', { duration, textTracks: [] });
  await advanceTime(1_000);
}

beforeEach(async () => {
  setWindowSize(390, 844);
  app = await renderApp();
  serveStreams(app.services.httpClient);
});

it('passes the stream, start position and lock-screen text, and no cache setting', async () => {
  await openPlayer();

  expect(getVideoProps().source).toEqual({
    uri: MP4_URL,
    type: 'mp4',
    headers: { 'User-Agent': 'Pagewren' },
    startPosition: 180_000,
    metadata: { title: LECTURE_TITLE, artist: 'lectures.example' },
  });
});

it('plays in the background until that is turned off', async () => {
  await openPlayer();
  expect(getVideoProps()).toMatchObject({
    playInBackground: true,
    showNotificationControls: true,
    ignoreSilentSwitch: 'ignore',
  });

  await pressControl('Background audio', 'switch');
  expect(getVideoProps()).toMatchObject({
    playInBackground: false,
    showNotificationControls: false,
  });
});

it('pauses the web player, and returns the position to it on closing', async () => {
  await startPlayback();
  await emitVideoEvent('onProgress', { currentTime: 240, playableDuration: 300 });

  await pressControl('Close player');

  expect(listVideoCommands(getLiveWebView(app).injectJavaScript)).toMatchObject([
    { type: 'pause' },
    { type: 'seek', positionSec: 240, shouldPlay: false },
  ]);
  expect(getPositions()).toMatchObject([{ positionSec: 240 }]);
});

it('adds up quick jumps despite a stale progress event', async () => {
  await startPlayback();

  await pressControl('Forward 60 seconds');
  await emitVideoEvent('onProgress', { currentTime: 180, playableDuration: 200 });
  await pressControl('Back 10 seconds');
  await pressControl('Back 10 minutes');

  expect(app.services.videoRef.seek.mock.calls).toEqual([[240], [230], [0]]);
});

it('has no 10-minute jump under one hour', async () => {
  await startPlayback({ duration: 3_599 });

  expect(queryButton('Forward 10 minutes')).toBeNull();
});

it('caps the bit rate at the chosen quality', async () => {
  await startPlayback({ sourceUrl: MASTER_URL });

  await pressControl('Quality: Auto');
  await pressControl('720p', 'radio');

  expect(getVideoProps().maxBitRate).toBe(2_800_000);
});

it('changes the speed', async () => {
  await startPlayback();

  await pressControl('Speed: 1×');
  await pressControl('1.5×', 'radio');

  expect(getVideoProps().rate).toBe(1.5);
});

it.each([
  ['Deutsch', { type: 'language', value: 'de' }],
  ['English CC', { type: 'title', value: 'English CC' }],
])('selects the subtitle track "%s"', async (title, expectedSelection) => {
  await startPlayback();
  await emitVideoEvent('onTextTracks', {
    textTracks: [
      { index: 0, title: 'English', language: 'en' },
      { index: 1, title: 'English CC', language: 'en' },
      { index: 2, title: 'Deutsch', language: 'de' },
    ],
  });

  await pressControl('Subtitles');
  await pressControl(title, 'radio');

  expect(getVideoProps().selectedTextTrack).toEqual(expectedSelection);
});

it('shows a pause from the lock screen', async () => {
  await startPlayback();

  await emitVideoEvent('onPlaybackStateChanged', { isPlaying: false, isSeeking: false });

  expect(queryButton('Play')).toBeOnTheScreen();
});

it('shows a stall as buffering, not as a pause', async () => {
  await startPlayback();

  await emitVideoEvent('onPlaybackStateChanged', { isPlaying: false, isSeeking: false });
  await emitVideoEvent('onBuffer', { isBuffering: true });

  expect(queryButton('Pause')).toBeBusy();
});

it('deletes the position and offers Replay at the end', async () => {
  await startPlayback();

  await emitVideoEvent('onEnd');
  await pressControl('Replay');

  expect(getPositions()).toEqual([]);
  expect(app.services.videoRef.seek).toHaveBeenCalledWith(0);
});

it('saves no position for a live stream', async () => {
  app.services.httpClient.responses.set(VARIANT_URL, { body: LIVE_PLAYLIST });
  await startPlayback({ sourceUrl: MASTER_URL });

  await emitVideoEvent('onProgress', { currentTime: 240, playableDuration: 300 });
  await pressControl('Close player');

  expect(getPositions()).toEqual([]);
});

it.each([
  ['an Android error', () => emitVideoEvent('onError', { error: { errorCode: '22004' } })],
  ['an iOS error', () => emitVideoEvent('onError', { error: 'Failed' })],
  ['a load timeout', () => advanceTime(PLAYER_LOAD_TIMEOUT_MS)],
])('returns to the web player after %s', async (_name, causeFailure) => {
  await openPlayer();

  await causeFailure();

  expect(screen.getByText('Native playback unavailable.')).toBeOnTheScreen();
  expect(queryButton('Convert')).toBeOnTheScreen();
});

it('stays open when Android falls behind a live window', async () => {
  await startPlayback();

  await emitVideoEvent('onError', { error: { errorCode: '21002' } });

  expect(queryButton('Close player')).toBeOnTheScreen();
});

it('says so when Picture in Picture does not start', async () => {
  await startPlayback();

  await pressControl('Picture in Picture');
  await advanceTime(3_000);

  expect(app.services.videoRef.enterPictureInPicture).toHaveBeenCalled();
  expect(screen.getByText(/Picture in Picture isn't available/)).toBeOnTheScreen();
});

it('says so when the device has no cast screen', async () => {
  jest.spyOn(app.services.castService, 'showRoutePicker').mockRejectedValue(new Error());
  await startPlayback();

  await pressControl('Cast');

  expect(screen.getByText("Casting isn't available on this device.")).toBeOnTheScreen();
});

it('keeps the video mounted when the device rotates', async () => {
  await startPlayback();
  const { source } = getVideoProps();

  setWindowSize(844, 390);

  expect(getVideoProps().source).toBe(source);
});

it('fades the controls in landscape until a tap', async () => {
  await startPlayback();
  setWindowSize(844, 390);

  await advanceTime(CONTROLS_HIDE_DELAY_MS);
  expect(screen.getByTestId('fading-controls')).toHaveStyle({ opacity: 0 });

  await pressControl('Show Controls');
  expect(screen.getByTestId('fading-controls')).toHaveStyle({ opacity: 1 });
});

it('never fades the controls for a screen reader', async () => {
  act(() => app.services.screenReader.setEnabled(true));
  await startPlayback();
  setWindowSize(844, 390);

  await advanceTime(CONTROLS_HIDE_DELAY_MS);

  expect(screen.getByTestId('fading-controls')).toHaveStyle({ opacity: 1 });
});

it('shows the faded controls again after a jump', async () => {
  await startPlayback();
  setWindowSize(844, 390);
  await advanceTime(CONTROLS_HIDE_DELAY_MS);

  await pressControl('Forward 10 seconds');

  expect(screen.getByTestId('fading-controls')).toHaveStyle({ opacity: 1 });
});

it('keeps the screen awake only during playback', async () => {
  await startPlayback();
  expect(screen.UNSAFE_queryAllByType(KeepAwake)).toHaveLength(1);

  await pressControl('Pause');
  expect(screen.UNSAFE_queryAllByType(KeepAwake)).toHaveLength(0);
});

describe('in Incognito', () => {
  beforeEach(async () => {
    await pressControl('Incognito', 'radio');
    await startPlayback();
  });

  it('keeps the title off the lock screen', () => {
    expect(getVideoProps().source.metadata).toEqual({ title: 'Video', artist: 'Pagewren' });
  });

  it('releases the player, and saves nothing, when the session ends', async () => {
    await emitVideoEvent('onProgress', { currentTime: 240, playableDuration: 300 });

    await act(() =>
      app.stores.preferences.getState().updatePreferences({ browsingMode: 'standard' })
    );
    await advanceTime(0);

    expect(screen.queryByTestId('native-video', { includeHiddenElements: true })).toBeNull();
    expect(getPositions()).toEqual([]);
  });
});
