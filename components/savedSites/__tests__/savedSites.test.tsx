import { fireEvent, screen } from 'expo-router/testing-library';

import { writeSampleHistory } from '@/dev/samples/sampleHistory';
import { getLiveWebView } from '@/dev/testing/appActions';
import { createTestServices, pressControl, renderApp, type TestApp } from '@/dev/testing/renderApp';

const VISIT_COUNT = 8;

let app: TestApp;

function typeAddress(text: string) {
  fireEvent.changeText(screen.getByLabelText('Address or search'), text);
}

async function openList(name: string) {
  await pressControl('Saved Sites', 'tab');
  await pressControl(name, 'tab');
}

beforeEach(async () => {
  // The first two sample visits are then today's.
  jest.useFakeTimers({ now: new Date(2026, 5, 10, 2) });
  const services = createTestServices();
  await writeSampleHistory(services, VISIT_COUNT);
  app = await renderApp(services);
});

describe('Home', () => {
  async function typeFavoriteName(name: string) {
    fireEvent(screen.getByLabelText('Field Notes'), 'longPress');
    await pressControl('Rename');
    fireEvent.changeText(screen.getByLabelText('Name'), name);
  }

  it('renames a Favorite', async () => {
    await typeFavoriteName(' Hedges ');

    await pressControl('Save');

    expect(screen.getByRole('button', { name: 'Hedges' })).toBeOnTheScreen();
  });

  it('refuses a blank name', async () => {
    await typeFavoriteName(' ');

    await pressControl('Save');

    expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
  });

  it('asks before it discards a typed name', async () => {
    await typeFavoriteName('Hedges');

    await pressControl('Dismiss');

    expect(screen.getByText('Discard the new name?')).toBeOnTheScreen();
  });

  it('removes a Favorite', async () => {
    await pressControl('Edit');
    await pressControl('Edit Field Notes');
    await pressControl('Remove');

    expect(screen.queryByLabelText('Edit Field Notes')).toBeNull();
  });

  it('opens a suggestion', async () => {
    typeAddress('salt road');

    await pressControl(/^The Salt Road/);

    expect(getLiveWebView(app).props.source).toEqual({ uri: 'https://serial.example/' });
  });

  it('suggests visits only in Standard mode', async () => {
    typeAddress('example.org/6');
    expect(screen.getByText(/– Tidewater$/)).toBeOnTheScreen();

    await pressControl('Incognito', 'radio');
    expect(screen.queryByText(/– Tidewater$/)).toBeNull();
  });

  it('shows Recents only in Standard mode', async () => {
    expect(screen.getByText('Recents')).toBeOnTheScreen();

    await pressControl('Incognito', 'radio');
    expect(screen.queryByText('Recents')).toBeNull();
  });
});

describe('Saved Sites', () => {
  it('groups History by day', async () => {
    await pressControl('See all');

    const headings = screen.getAllByRole('heading').map(({ props }) => props.children);
    expect(headings).toEqual(['Saved Sites', 'Today', 'Yesterday']);
  });

  it('lists only watched pages in Watch History', async () => {
    await openList('Watch History');

    expect(screen.getByLabelText(/^Delete /)).toHaveAccessibleName(/Lecture 7/);
  });

  it('has no Watch History in Incognito, even when it was selected', async () => {
    await openList('Watch History');
    await pressControl('Home', 'tab');
    await pressControl('Incognito', 'radio');

    await pressControl('Saved Sites', 'tab');

    expect(screen.queryByRole('tab', { name: 'Watch History' })).toBeNull();
    expect(screen.getByRole('tab', { name: 'Favorites' })).toBeSelected();
  });

  it('filters by the search text', async () => {
    await openList('Favorites');

    fireEvent.changeText(screen.getByLabelText('Search titles and addresses'), 'SERIAL');

    expect(screen.getByLabelText(/^Delete /)).toHaveAccessibleName('Delete The Salt Road');
  });

  it('deletes one visit', async () => {
    await openList('History');

    await pressControl('Delete Tidewater');

    expect(screen.queryByLabelText('Delete Tidewater')).toBeNull();
    expect(app.stores.visits.getState().visits).toHaveLength(VISIT_COUNT - 1);
  });

  it('restores a deleted Favorite on Undo', async () => {
    const { favorites } = app.stores.favorites.getState();
    await openList('Favorites');
    await pressControl('Delete Tidewater');

    await pressControl('Undo');

    expect(app.stores.favorites.getState().favorites).toEqual(favorites);
  });

  it('clears History after confirmation', async () => {
    await openList('History');
    await pressControl('Clear History');

    await pressControl('Clear All');

    expect(app.services.keyValueStorage.items.get('pagewren:visits')).toBe('[]');
  });

  it("reaches Home through the Browser's Home button", async () => {
    await openList('Favorites');
    await pressControl(/^Tidewater/);

    await pressControl('Home');

    expect(screen.getByLabelText('Address or search')).toBeOnTheScreen();
  });
});
