import { screen } from 'expo-router/testing-library';

import { THEMES } from '@/constants/colors';
import { getLiveWebView, submitAddress } from '@/dev/testing/appActions';
import { pressControl, renderApp, type TestApp } from '@/dev/testing/renderApp';

let app: TestApp;

beforeEach(async () => {
  app = await renderApp();
  await pressControl('Settings', 'tab');
});

it('applies the theme and appearance to other screens', async () => {
  await pressControl('Clay', 'radio');
  await pressControl('Dark', 'radio');

  await pressControl('Home', 'tab');

  expect(screen.getByRole('button', { name: 'Go' })).toHaveStyle({
    backgroundColor: THEMES.clay.dark.accent,
  });
});

it('applies the appearance to native views', async () => {
  await pressControl('Dark', 'radio');

  expect(app.services.appWindow.state.appearance).toBe('dark');
});

it('searches with the chosen engine', async () => {
  await pressControl(/Search engine/);
  await pressControl('Ecosia', 'radio');
  await pressControl('Home', 'tab');

  await submitAddress('low tide');

  expect(getLiveWebView(app).props.source).toEqual({
    uri: 'https://www.ecosia.org/search?q=low%20tide',
  });
});

it('clears website data only after confirmation', async () => {
  const clearStandardData = jest.spyOn(app.services.websiteData, 'clearStandardData');

  await pressControl(/Clear website data/);
  expect(clearStandardData).not.toHaveBeenCalled();

  await pressControl('Clear Data');
  expect(clearStandardData).toHaveBeenCalledTimes(1);
});

it('reports a failure to clear website data', async () => {
  jest.spyOn(app.services.websiteData, 'clearStandardData').mockRejectedValue(new Error('Failed'));

  await pressControl(/Clear website data/);
  await pressControl('Clear Data');

  expect(screen.getByText(/can't be cleared/)).toBeOnTheScreen();
});

it('shows the content-authorization notice', async () => {
  await pressControl(/Using content/);

  expect(screen.getByText(/authorized to access, convert, save, export or play/)).toBeOnTheScreen();
});
