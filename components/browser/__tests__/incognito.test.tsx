import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { createFakeWebsiteData } from '@/dev/fakes/createFakeWebsiteData';
import { writeSampleHistory } from '@/dev/samples/sampleHistory';
import {
  convertStory,
  emitMessage,
  emitReaderEvent,
  finishPageLoad,
  getLiveWebView,
  openPage,
  submitAddress,
} from '@/dev/testing/appActions';
import { readAllFiles } from '@/dev/testing/fileSystemFaults';
import { createParagraphHtml, PNG_BYTES, saveTestArticle, STORY_URL } from '@/dev/testing/fixtures';
import {
  advanceTime,
  createTestServices,
  pressControl,
  renderApp,
  type TestApp,
} from '@/dev/testing/renderApp';
import { createVideoReport, MP4_URL, serveStreams } from '@/dev/testing/videoFixtures';
import type { ReaderTarget } from '@/lib/reader/ReaderTarget';
import { DEFAULT_PREFERENCES } from '@/lib/records/preferences';
import { VISIT_DELAY_MS } from '@/store/observeVisits';

const INCOGNITO_PROPS =
  Platform.OS === 'ios'
    ? { incognito: true }
    : { profile: expect.stringMatching(/^incognito-/), setSupportMultipleWindows: false };

let app: TestApp;

const getProfileName = () => app.stores.incognito.getState().profileName;

function getSessionProps() {
  const {
    incognito,
    profile,
    setSupportMultipleWindows,
    allowsProtectedMedia,
    sharedCookiesEnabled,
  } = getLiveWebView(app).props;
  return {
    incognito,
    profile,
    setSupportMultipleWindows,
    allowsProtectedMedia,
    sharedCookiesEnabled,
  };
}

async function launchInIncognito(services = createTestServices()) {
  await services.keyValueStorage.setItem('pagewren:preferences', '{"browsingMode":"incognito"}');
  app = await renderApp(services);
}

async function openReader(readerTarget: ReaderTarget) {
  await act(async () => {
    app.stores.navigation.setState({ readerTarget });
    router.navigate('/reader');
  });
  await advanceTime(0);
}

async function playInBothPlayers(url: string) {
  await finishPageLoad(app, url);
  for (const status of ['playing', 'paused'] as const)
    await emitMessage(getLiveWebView(app), createVideoReport({ status, positionSec: 180 }), url);
  await pressControl('Play natively');
  fireEvent(screen.getByTestId('native-video'), 'load', { duration: 3_600, textTracks: [] });
  await pressControl('Forward 60 seconds');
  await pressControl('Close player');
}

async function readStorage() {
  const { keyValueStorage, documentFiles, cacheFiles, searchIndex } = app.services;
  const {
    'pagewren:preferences': preferences,
    'pagewren:favorites': favorites,
    ...otherValues
  } = Object.fromEntries(keyValueStorage.items);
  const otherData = {
    otherValues,
    documentFiles: await readAllFiles(documentFiles),
    cacheFiles: await readAllFiles(cacheFiles),
    indexedArticles: await searchIndex.listArticles(),
  };
  return { preferences, favorites, otherData };
}

it('changes no stored byte but the mode and the explicit Favorite', async () => {
  const imageUrl = 'https://example.org/tide.png';
  const services = createTestServices();
  services.httpClient.responses.set(imageUrl, { body: PNG_BYTES });
  serveStreams(services.httpClient);
  await writeSampleHistory(services, 3);
  app = await renderApp(services);
  await act(() => saveTestArticle(app.stores, { url: 'https://example.org/saved' }));
  await advanceTime(60_000);
  const initialStorage = await readStorage();

  await pressControl('Incognito', 'radio');
  await convertStory(app, { contentHtml: `${createParagraphHtml()}<img src="${imageUrl}">` });
  await emitReaderEvent(app, { type: 'imageRequest', url: imageUrl });
  await pressControl('Discard');
  await playInBothPlayers('https://example.org/marker-731');
  await finishPageLoad(app, 'https://kept.example/', 'Kept');
  await advanceTime(VISIT_DELAY_MS);
  await pressControl('Add Favorite');
  await pressControl('Home');
  await advanceTime(60_000);

  const storage = await readStorage();
  expect(services.httpClient.requestedUrls).toEqual([imageUrl, MP4_URL]);
  expect(storage.otherData).toEqual(initialStorage.otherData);
  expect(JSON.parse(storage.preferences)).toEqual({
    ...DEFAULT_PREFERENCES,
    browsingMode: 'incognito',
  });
  expect(JSON.parse(storage.favorites)).toEqual([
    ...JSON.parse(initialStorage.favorites),
    expect.objectContaining({ url: 'https://kept.example/' }),
  ]);
});

it('uses the default website data in Standard mode', async () => {
  app = await renderApp();

  await openPage(app);

  expect(getSessionProps()).toEqual({ allowsProtectedMedia: true });
});

it('loads no page until stale profiles are deleted', async () => {
  const services = createTestServices();
  services.websiteData.deleteStaleProfiles = () =>
    new Promise((resolve) => setTimeout(resolve, 500));
  await launchInIncognito(services);

  await submitAddress(STORY_URL);
  expect(services.mountedWebViews).toHaveLength(0);

  await advanceTime(500);
  expect(services.mountedWebViews).toHaveLength(1);
});

describe('in Incognito', () => {
  beforeEach(() => launchInIncognito());

  it('isolates the Browser', async () => {
    await openPage(app);

    expect(getSessionProps()).toEqual(INCOGNITO_PROPS);
  });

  it('isolates the Raw view of a saved article', async () => {
    await act(() => saveTestArticle(app.stores));
    await openReader({ kind: 'saved', articleId: app.stores.articles.getState().records[0].id });

    await pressControl('Raw', 'radio');

    expect(getSessionProps()).toEqual(INCOGNITO_PROPS);
  });

  it('isolates the page that loads for a preview', async () => {
    await openReader({ kind: 'link', url: STORY_URL });

    expect(getSessionProps()).toEqual(INCOGNITO_PROPS);
  });

  it('keeps the session while the Reader is open', async () => {
    const profileName = getProfileName();

    await convertStory(app);

    expect(getProfileName()).toBe(profileName);
  });

  it('clears the profile on returning to Home', async () => {
    const clearProfile = jest.spyOn(app.services.websiteData, 'clearProfile');
    await openPage(app);
    const profileName = getProfileName();

    await pressControl('Home');

    expect(clearProfile.mock.calls).toEqual([[profileName]]);
    expect(getProfileName()).not.toBe(profileName);
  });

  it('clears the profile on switching to Standard', async () => {
    const clearProfile = jest.spyOn(app.services.websiteData, 'clearProfile');
    const profileName = getProfileName();

    await pressControl('Standard', 'radio');

    expect(clearProfile.mock.calls).toEqual([[profileName]]);
  });

  it('drops the address and the preview from memory when the session ends', async () => {
    await convertStory(app);
    await pressControl('Discard');

    await pressControl('Home');

    expect(app.stores.navigation.getState()).toMatchObject({
      browserRequest: null,
      readerTarget: null,
    });
  });

  it('covers the app switcher until the mode is Standard', async () => {
    expect(app.services.appWindow.state.isCovered).toBe(true);

    await pressControl('Standard', 'radio');

    expect(app.services.appWindow.state.isCovered).toBe(false);
  });
});

describe('when the web view has no profiles', () => {
  const createServices = () => ({
    ...createTestServices(),
    websiteData: createFakeWebsiteData(false),
  });

  it('disables Incognito and says why', async () => {
    await renderApp(createServices());

    expect(screen.getByRole('radio', { name: 'Incognito' })).toBeDisabled();
    expect(screen.getByText(/newer Android System WebView/)).toBeOnTheScreen();
  });

  it('loads nothing while Incognito is the remembered mode', async () => {
    await launchInIncognito(createServices());

    await submitAddress(STORY_URL);

    expect(app.services.mountedWebViews).toEqual([]);
    expect(screen.getByText("Incognito isn't available.")).toBeOnTheScreen();
  });
});
