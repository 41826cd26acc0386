import { setStringAsync } from 'expo-clipboard';
import { fireEvent, screen } from 'expo-router/testing-library';
import { Platform, Share } from 'react-native';

import { enterAddress, getAddressButton } from '@/dev/testing/addressBarActions';
import { finishPageLoad, getLiveWebView, openPage } from '@/dev/testing/appActions';
import { STORY_TITLE, STORY_URL } from '@/dev/testing/fixtures';
import { pressControl, renderApp, type TestApp } from '@/dev/testing/renderApp';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

let app: TestApp;

beforeEach(async () => {
  app = await renderApp();
  await openPage(app);
});

describe('the toolbar', () => {
  it('adds the page to Favorites', async () => {
    await pressControl('Add Favorite');

    expect(app.stores.favorites.getState().favorites).toMatchObject([
      { url: STORY_URL, title: STORY_TITLE, kind: 'site' },
    ]);
  });

  it('removes the page from Favorites', async () => {
    await pressControl('Add Favorite');

    await pressControl('Remove Favorite');

    expect(app.stores.favorites.getState().favorites).toEqual([]);
  });

  it('hides, and comes back from the handle', async () => {
    await pressControl('Hide Controls');
    expect(screen.queryByRole('button', { name: 'Convert' })).toBeNull();

    await pressControl('Show Controls');
    expect(getAddressButton()).toBeOnTheScreen();
  });

  it('comes back from the top edge', async () => {
    await pressControl('Hide Controls');

    fireEvent.press(screen.getByTestId('top-edge'));

    expect(getAddressButton()).toBeOnTheScreen();
  });

  it('marks an http page', async () => {
    await finishPageLoad(app, 'http://other.example/');

    expect(screen.getByText('Not secure')).toBeOnTheScreen();
  });

  it('shows the hostname and not the user name before it', async () => {
    await finishPageLoad(app, 'https://example.org@other.example/');

    expect(getAddressButton()).toHaveAccessibleName('Edit address: other.example');
  });

  it('copies the address', async () => {
    await pressControl('Page options');
    await pressControl('Copy Address');

    expect(setStringAsync).toHaveBeenCalledWith(STORY_URL);
  });

  it('shares the address', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

    await pressControl('Page options');
    await pressControl('Share Address');

    expect(share).toHaveBeenCalledWith({ [Platform.OS === 'ios' ? 'url' : 'message']: STORY_URL });
  });

  it.each([
    ['javascript:x()', 'javascript%3Ax()'],
    ['tide \uD83C', 'tide%20%EF%BF%BD'],
  ])('searches for %j', async (text, expectedQuery) => {
    await enterAddress(text);

    expect(getLiveWebView(app).props.source).toMatchObject({
      uri: `https://duckduckgo.com/?q=${expectedQuery}`,
    });
  });
});
