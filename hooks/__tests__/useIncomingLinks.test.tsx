import { act, screen } from 'expo-router/testing-library';

import { createFakeIncomingLinks } from '@/dev/fakes/createFakeIncomingLinks';
import { convertStory, finishPageLoad, getLiveWebView } from '@/dev/testing/appActions';
import { createTestServices, renderApp } from '@/dev/testing/renderApp';

const SHARED_URL = 'https://fieldnotes.example/hedge';

it('opens the launch link in the Browser on a cold start', async () => {
  const app = await renderApp({
    ...createTestServices(),
    incomingLinks: createFakeIncomingLinks(SHARED_URL),
  });

  expect(getLiveWebView(app).props.source).toMatchObject({ uri: SHARED_URL });
});

it('records no visit for the launch link when Incognito is remembered', async () => {
  const services = { ...createTestServices(), incomingLinks: createFakeIncomingLinks(SHARED_URL) };
  services.keyValueStorage.items.set('pagewren:preferences', '{"browsingMode":"incognito"}');
  const app = await renderApp(services);

  await finishPageLoad(app, SHARED_URL);
  await act(() => jest.advanceTimersByTimeAsync(5_000));

  expect([...services.keyValueStorage.items.values()].join()).not.toContain(SHARED_URL);
});

it('leaves the Reader for a link that is shared while it is open', async () => {
  const app = await renderApp();
  await convertStory(app);

  await act(async () => app.services.incomingLinks.shareText(`Hedges ${SHARED_URL}`));

  expect(screen).toHavePathname('/browser');
  expect(getLiveWebView(app).props.source).toMatchObject({ uri: SHARED_URL });
});

it('explains a share that has no web link', async () => {
  const app = await renderApp();

  await act(async () => app.services.incomingLinks.shareText('javascript:run()'));

  expect(screen.getByText(/opens only web links/)).toBeOnTheScreen();
});
