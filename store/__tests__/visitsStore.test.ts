import { MAX_TITLE_LENGTH, MAX_URL_LENGTH, MAX_VISIT_COUNT } from '@/constants/limits';
import { createFakeCoreServices, type FakeCoreServices } from '@/dev/fakes/createFakeCoreServices';
import { generateSampleVisits } from '@/dev/samples/sampleHistory';
import { createStores, type Stores } from '@/store/createStores';
import { loadStartupData } from '@/store/startStores';

const PAGE = { url: 'https://example.org/story', title: 'Story' };
const STORAGE_KEY = 'pagewren:visits';

let services: FakeCoreServices;
let stores: Stores;

const getState = () => stores.visits.getState();

async function launchWithVisits(storedVisits: unknown[]) {
  services.keyValueStorage.items.set(STORAGE_KEY, JSON.stringify(storedVisits));
  stores = createStores(services);
  await loadStartupData(stores);
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(2026, 5, 10, 12) });
  services = createFakeCoreServices();
  await launchWithVisits([]);
});

it('keeps one visit for a page that is opened twice in a day', async () => {
  await getState().recordVisit(PAGE);
  await getState().recordVisit({ url: `${PAGE.url}#end`, title: 'New title' });

  expect(getState().visits).toMatchObject([{ title: 'New title' }]);
});

it('adds another visit on the next day', async () => {
  await getState().recordVisit(PAGE);
  jest.setSystemTime(new Date(2026, 5, 11, 0, 1));
  await getState().recordVisit(PAGE);

  expect(getState().visits).toHaveLength(2);
});

it('keeps a watched page in Watch History when it is opened again', async () => {
  await getState().recordVisit({ ...PAGE, isWatch: true });
  await getState().recordVisit(PAGE);

  expect(getState().visits).toMatchObject([{ isWatch: true }]);
});

it('records nothing in Incognito', async () => {
  await stores.preferences.getState().updatePreferences({ browsingMode: 'incognito' });

  await getState().recordVisit(PAGE);

  expect(services.keyValueStorage.items.get(STORAGE_KEY)).toBe('[]');
});

it('prunes the oldest visit past the limit', async () => {
  const visits = generateSampleVisits(services.crypto, MAX_VISIT_COUNT);
  await launchWithVisits(visits);

  await getState().recordVisit(PAGE);

  expect(getState().visits).toMatchObject([PAGE, ...visits.slice(0, -1)]);
});

it('stores under 2 MB when every title and URL has the maximum length', async () => {
  const longPage = {
    url: PAGE.url.padEnd(MAX_URL_LENGTH, '海'),
    title: '海'.repeat(MAX_TITLE_LENGTH),
  };
  const visits = generateSampleVisits(services.crypto, MAX_VISIT_COUNT);
  await launchWithVisits(visits.map((visit) => ({ ...visit, ...longPage })));

  await getState().recordVisit(PAGE);

  expect(Buffer.byteLength(services.keyValueStorage.items.get(STORAGE_KEY)!)).toBeLessThan(2e6);
});

it('does not record a URL past the length limit', async () => {
  await getState().recordVisit({ ...PAGE, url: PAGE.url.padEnd(MAX_URL_LENGTH + 1, 'a') });

  expect(getState().visits).toEqual([]);
});

it('loses only the corrupt visits', async () => {
  const [visit] = generateSampleVisits(services.crypto, 1);

  await launchWithVisits([null, { ...visit, url: 'javascript:x()' }, visit]);

  expect(getState().visits).toEqual([visit]);
});

it('restores a deleted visit to its index on Undo', async () => {
  const visits = generateSampleVisits(services.crypto, 3);
  await launchWithVisits(visits);
  await getState().deleteVisit(visits[1]);

  stores.toast.getState().runToastAction();
  await jest.runAllTimersAsync();

  expect(getState().visits).toEqual(visits);
});
