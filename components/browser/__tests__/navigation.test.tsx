import { act, screen } from 'expo-router/testing-library';
import { DeviceEventEmitter, Linking, Platform } from 'react-native';

import { enterAddress, getAddressButton } from '@/dev/testing/addressBarActions';
import {
  emitMessage,
  emitPageEvent,
  failPageLoad,
  finishPageLoad,
  getLiveWebView,
  openPage,
} from '@/dev/testing/appActions';
import { STORY_URL } from '@/dev/testing/fixtures';
import { advanceTime, pressControl, renderApp, type TestApp } from '@/dev/testing/renderApp';
import { VISIT_DELAY_MS } from '@/store/observeVisits';

const OTHER_URL = 'https://other.example/';
const MAIL_URL = 'mailto:desk@example.org';

let app: TestApp;

async function getVisitedUrls() {
  await advanceTime(VISIT_DELAY_MS);
  return app.stores.visits.getState().visits.map(({ url }) => url);
}

/** Resolves whether the app lets the page navigate to `url`. */
async function requestNavigation(url: string) {
  const { onShouldStartLoadWithRequest } = getLiveWebView(app).props;
  return act(async () => onShouldStartLoadWithRequest!({ url } as never));
}

function endWebProcess() {
  return emitPageEvent(
    app,
    Platform.OS === 'ios' ? 'onContentProcessDidTerminate' : 'onRenderProcessGone'
  );
}

beforeEach(async () => {
  jest.clearAllMocks();
  app = await renderApp();
  await openPage(app);
});

describe('a request from the page', () => {
  it('loads a new window in place, under the old hostname until it commits', async () => {
    await emitPageEvent(app, 'onOpenWindow', { targetUrl: OTHER_URL });

    expect(getLiveWebView(app).props.source).toMatchObject({ uri: OTHER_URL });
    expect(getAddressButton()).toHaveAccessibleName(/example\.org/);
  });

  it('opens another app only after confirmation', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);

    expect(await requestNavigation(MAIL_URL)).toBe(false);
    expect(openUrl).not.toHaveBeenCalled();

    await pressControl('Open');
    expect(openUrl).toHaveBeenCalledWith(MAIL_URL);
  });

  it('cannot replace the link that is being confirmed', async () => {
    await requestNavigation(MAIL_URL);
    await requestNavigation('tel:5550100');

    expect(screen.getByText(`example.org wants to open ${MAIL_URL}`)).toBeOnTheScreen();
  });
});

describe('History', () => {
  it('omits a page that redirects', async () => {
    await finishPageLoad(app, OTHER_URL);

    expect(await getVisitedUrls()).toEqual([OTHER_URL]);
  });

  it('omits a reload', async () => {
    await advanceTime(VISIT_DELAY_MS);
    await finishPageLoad(app);

    expect(await getVisitedUrls()).toEqual([STORY_URL]);
  });

  it('omits a load whose error follows its finish event', async () => {
    await failPageLoad(app);

    expect(await getVisitedUrls()).toEqual([]);
  });

  it('records single-page navigation', async () => {
    await advanceTime(VISIT_DELAY_MS);
    const url = `${STORY_URL}/2`;

    await emitPageEvent(app, Platform.OS === 'ios' ? 'onLoad' : 'onLoadStart', { url });

    expect(await getVisitedUrls()).toEqual([url, STORY_URL]);
  });

  it('records a page that the user leaves at once', async () => {
    await pressControl('Home');

    expect(await getVisitedUrls()).toEqual([STORY_URL]);
  });
});

describe('recovery', () => {
  it('reloads a failed page when the network returns', async () => {
    act(() => app.services.networkStatus.setOnline(false));
    await failPageLoad(app);
    expect(screen.getByText('No connection.')).toBeOnTheScreen();

    act(() => app.services.networkStatus.setOnline(true));
    expect(getLiveWebView(app).reload).toHaveBeenCalledTimes(1);
  });

  it('stops restarting a web process that keeps ending', async () => {
    await endWebProcess();
    await endWebProcess();

    expect(screen.getByText("This page can't be opened.")).toBeOnTheScreen();
  });

  it('disables Convert while the previous document is under a typed address', async () => {
    await enterAddress('example.org/next');

    expect(screen.getByRole('button', { name: 'Convert' })).toBeDisabled();
  });

  it("restores the document's address when a load is stopped", async () => {
    await enterAddress(OTHER_URL);

    await pressControl('Stop loading');

    expect(getAddressButton()).toHaveAccessibleName(/example\.org/);
  });
});

if (Platform.OS === 'ios') {
  describe('a provisional navigation', () => {
    beforeEach(() => emitPageEvent(app, 'onLoadStart', { url: OTHER_URL }));

    it('does not change the hostname', () => {
      expect(getAddressButton()).toHaveAccessibleName(/example\.org/);
    });

    it('changes the hostname when its document starts', async () => {
      await emitMessage(getLiveWebView(app), { type: 'documentStart' }, OTHER_URL);

      expect(getAddressButton()).toHaveAccessibleName(/other\.example/);
    });

    it('is not committed by a message from the previous document', async () => {
      await emitMessage(getLiveWebView(app), { type: 'documentStart' }, STORY_URL);

      expect(getAddressButton()).toHaveAccessibleName(/example\.org/);
    });

    it('is not committed by pushState in the previous document, even when superseded', async () => {
      await emitPageEvent(app, 'onLoadStart', { url: 'https://third.example/' });
      await emitPageEvent(app, 'onLoad', { url: OTHER_URL, loading: true });

      expect(getAddressButton()).toHaveAccessibleName(/example\.org/);
    });

    it('is retried after an error that names the previous document', async () => {
      await failPageLoad(app, STORY_URL);

      await pressControl('Try Again');

      expect(getLiveWebView(app).props.source).toMatchObject({ uri: OTHER_URL });
    });

    it('gives way to the previous document when Back follows its error', async () => {
      await failPageLoad(app, STORY_URL);

      await pressControl('Back');

      expect(getAddressButton()).toHaveAccessibleName(/example\.org/);
      expect(getLiveWebView(app).goBack).not.toHaveBeenCalled();
    });
  });

  it('leaves the edge swipe to the web view only while it has a previous page', async () => {
    const isStackSwipeDisabled = () =>
      screen.UNSAFE_queryAllByProps({ gestureEnabled: false }).length > 0;
    expect(isStackSwipeDisabled()).toBe(false);

    await emitPageEvent(app, 'onLoad', { url: OTHER_URL, canGoBack: true });

    expect(isStackSwipeDisabled()).toBe(true);
    expect(getLiveWebView(app).props.allowsBackForwardNavigationGestures).toBe(true);
  });

  it('reloads the same web view after its process ends', async () => {
    await endWebProcess();

    expect(getLiveWebView(app).reload).toHaveBeenCalledTimes(1);
  });
} else {
  it('keeps the hostname after the finish event of an aborted navigation', async () => {
    await emitPageEvent(app, 'onLoad', { url: OTHER_URL });

    expect(getAddressButton()).toHaveAccessibleName(/example\.org/);
  });

  it('loads the current page in a new web view after its process ends', async () => {
    await finishPageLoad(app, OTHER_URL);
    const previousWebView = getLiveWebView(app);

    await endWebProcess();

    expect(getLiveWebView(app)).not.toBe(previousWebView);
    expect(getLiveWebView(app).props.source).toMatchObject({ uri: OTHER_URL });
  });

  it('sends the back button through page history first', async () => {
    await emitPageEvent(app, 'onLoadStart', { url: OTHER_URL, canGoBack: true });

    act(() => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(getLiveWebView(app).goBack).toHaveBeenCalledTimes(1);
  });
}

it("holds back a page's prompt until the open sheet has closed", async () => {
  await pressControl('Page options');
  await requestNavigation(MAIL_URL);
  expect(screen.queryByText('Open in another app?')).toBeNull();

  await pressControl('Dismiss');

  expect(screen.getByText('Open in another app?')).toBeOnTheScreen();
});
