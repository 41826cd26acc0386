import { act, screen } from 'expo-router/testing-library';
import { setBackgroundColorAsync } from 'expo-system-ui';

import { THEMES } from '@/constants/colors';
import { READER_PALETTES } from '@/constants/reader';
import { convertStory, getReaderHtml, getReaderWebView } from '@/dev/testing/appActions';
import { renderApp, type TestApp } from '@/dev/testing/renderApp';

jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn() }));

let app: TestApp;

beforeEach(async () => {
  app = await renderApp();
  await act(async () =>
    app.stores.preferences.getState().updatePreferences({ appearance: 'dark' })
  );
});

it('renders no other theme before the stored one at launch', async () => {
  screen.unmount();
  jest.mocked(setBackgroundColorAsync).mockClear();

  await renderApp(app.services);

  expect(jest.mocked(setBackgroundColorAsync).mock.calls).toEqual([[THEMES.sky.dark.backdrop[0]]]);
});

it("shows the Reader's page colour before and as its document loads", async () => {
  const { page } = READER_PALETTES.black;

  await convertStory(app);

  expect(getReaderWebView(app).props).toMatchObject({
    style: { backgroundColor: 'transparent' },
    containerStyle: { backgroundColor: page },
  });
  expect(getReaderHtml(app)).toContain(`--page-color: ${page}`);
});
