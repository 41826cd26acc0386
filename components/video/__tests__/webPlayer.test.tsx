import { impactAsync } from 'expo-haptics';

import { emitMessage, getLiveWebView, openPage } from '@/dev/testing/appActions';
import { pressControl, renderApp, type TestApp } from '@/dev/testing/renderApp';
import {
  createVideoReport,
  LECTURE_TITLE,
  LECTURE_URL,
  listVideoCommands,
} from '@/dev/testing/videoFixtures';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
}));

let app: TestApp;

function reportPosition(positionSec: number) {
  const report = createVideoReport({ positionSec, durationSec: 5_400 });
  return emitMessage(getLiveWebView(app), report, LECTURE_URL);
}

beforeEach(async () => {
  app = await renderApp();
  await openPage(app, LECTURE_URL, LECTURE_TITLE);
  await reportPosition(3_735);
});

it('does not render the web view for a position update', async () => {
  const { props } = getLiveWebView(app);

  await reportPosition(200);

  expect(app.stores.playbackPositions.getState().positions).toMatchObject([{ positionSec: 200 }]);
  expect(getLiveWebView(app).props).toBe(props);
});

it('seeks the web player on Resume, with haptic feedback', async () => {
  await pressControl('Home');
  await openPage(app, LECTURE_URL, LECTURE_TITLE);
  await reportPosition(0);

  await pressControl('Resume at 1:02:15');

  expect(listVideoCommands(getLiveWebView(app).injectJavaScript)).toMatchObject([
    { type: 'seek', positionSec: 3_735, shouldPlay: true },
  ]);
  expect(impactAsync).toHaveBeenCalledWith('light');
});

it('adds a page with a video as a Watch Favorite', async () => {
  await pressControl('Add Favorite');

  expect(app.stores.favorites.getState().favorites).toMatchObject([{ kind: 'watch' }]);
});
