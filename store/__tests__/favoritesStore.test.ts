import { MAX_FAVORITE_COUNT, MAX_TITLE_LENGTH, MAX_URL_LENGTH } from '@/constants/limits';
import { createFakeCoreServices } from '@/dev/fakes/createFakeCoreServices';
import { generateSampleFavorites } from '@/dev/samples/sampleHistory';
import { getToastMessage } from '@/dev/testing/fixtures';
import { createStores } from '@/store/createStores';

const PAGE = { url: 'https://example.org/story', title: 'Story', kind: 'site' } as const;
const [SAMPLE_FAVORITE] = generateSampleFavorites(createFakeCoreServices().crypto);

async function launchWithFavorites(storedFavorites: unknown[] = []) {
  const services = createFakeCoreServices();
  await services.keyValueStorage.setItem('pagewren:favorites', JSON.stringify(storedFavorites));
  const stores = createStores(services);
  const { addFavorite, loadFavorites } = stores.favorites.getState();
  await loadFavorites();
  return {
    services,
    stores,
    addFavorite,
    getFavorites: () => stores.favorites.getState().favorites,
  };
}

it('adds a page once, whatever the form of its URL', async () => {
  const { addFavorite, getFavorites } = await launchWithFavorites();

  await Promise.all([addFavorite(PAGE), addFavorite({ ...PAGE, url: `${PAGE.url}?utm_source=x` })]);

  expect(getFavorites()).toMatchObject([PAGE]);
});

it('truncates a long title', async () => {
  const { addFavorite, getFavorites } = await launchWithFavorites();

  await addFavorite({ ...PAGE, title: 'a'.repeat(100_000) });

  expect(getFavorites()[0].title).toHaveLength(MAX_TITLE_LENGTH);
});

it('refuses a URL past the length limit', async () => {
  const { addFavorite, stores } = await launchWithFavorites();

  expect(await addFavorite({ ...PAGE, url: PAGE.url.padEnd(MAX_URL_LENGTH + 1, 'a') })).toBe(false);
  expect(getToastMessage(stores)).toContain('8,192 characters');
});

it('refuses a Favorite past the count limit', async () => {
  const { addFavorite, stores } = await launchWithFavorites(
    Array(MAX_FAVORITE_COUNT).fill(SAMPLE_FAVORITE)
  );

  expect(await addFavorite(PAGE)).toBe(false);
  expect(getToastMessage(stores)).toContain('full at 1,000 sites');
});

it('reports a failed write', async () => {
  const { addFavorite, services, stores } = await launchWithFavorites();
  jest.spyOn(services.keyValueStorage, 'setItem').mockRejectedValue(new Error('Disk full'));

  expect(await addFavorite(PAGE)).toBe(false);
  expect(getToastMessage(stores)).toContain("can't be saved");
});

it('loses only the corrupt Favorites', async () => {
  const { getFavorites } = await launchWithFavorites([{ id: 7 }, SAMPLE_FAVORITE]);

  expect(getFavorites()).toEqual([SAMPLE_FAVORITE]);
});
