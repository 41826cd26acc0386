import { act, renderRouter, screen } from 'expo-router/testing-library';

import { LivePage } from '@/components/browser/LivePage';
import { emitPageEvent, finishPageLoad, getLiveWebView } from '@/dev/testing/appActions';
import { STORY_URL } from '@/dev/testing/fixtures';
import { createTestServices, pressControl, type TestApp } from '@/dev/testing/renderApp';
import { StoresContext } from '@/hooks/useStores';
import type { BrowsingMode } from '@/lib/records/preferences';
import { ServicesContext } from '@/services/ServicesContext';
import { createStores } from '@/store/createStores';
import { createPageStore } from '@/store/pageStore';

let app: TestApp;

function setMode(browsingMode: BrowsingMode) {
  return act(() => app.stores.preferences.getState().updatePreferences({ browsingMode }));
}

async function renderPage({ isBackground = false } = {}) {
  const pageStore = createPageStore(STORY_URL, app.services.crypto);
  renderRouter({
    index: () => (
      <ServicesContext value={app.services}>
        <StoresContext value={app.stores}>
          <LivePage pageStore={pageStore} isBackground={isBackground} />
        </StoresContext>
      </ServicesContext>
    ),
  });
  await finishPageLoad(app);
}

beforeEach(async () => {
  const services = createTestServices();
  app = { services, stores: createStores(services) };
  await app.stores.incognito.getState().prepareProfiles();
});

it('lets a page play video but not capture media or leave the app', async () => {
  await renderPage();

  expect(getLiveWebView(app).props).toMatchObject({
    allowsFullscreenVideo: true,
    allowsInlineMediaPlayback: true,
    allowsLinkPreview: false,
    mediaCapturePermissionGrantType: 'deny',
    originWhitelist: ['*'],
  });
});

describe('a background page', () => {
  beforeEach(() => renderPage({ isBackground: true }));

  it('cannot start playback', () => {
    expect(getLiveWebView(app).props).toMatchObject({
      mediaPlaybackRequiresUserAction: true,
      allowsFullscreenVideo: false,
      injectedJavaScriptBeforeContentLoaded: expect.stringContaining('"isBackground":true'),
    });
  });

  it('cannot open a window', async () => {
    await emitPageEvent(app, 'onOpenWindow', { targetUrl: 'https://ads.example/' });

    expect(getLiveWebView(app).props.source).toEqual({ uri: STORY_URL });
  });

  it('cannot prompt for another app', async () => {
    await emitPageEvent(app, 'onOpenWindow', { targetUrl: 'tel:5550100' });

    expect(screen.queryByText('Open in another app?')).toBeNull();
  });
});

describe('a page that outlives its Incognito session', () => {
  beforeEach(async () => {
    await setMode('incognito');
    await renderPage();
    await setMode('standard');
  });

  it('closes instead of loading in Standard mode', () => {
    expect(app.services.mountedWebViews).toEqual([]);
  });

  it('opens again on request', async () => {
    await pressControl('Open Again');

    expect(getLiveWebView(app).props.source).toMatchObject({ uri: STORY_URL });
    expect(screen.queryByText("This page can't be opened.")).toBeNull();
  });
});
