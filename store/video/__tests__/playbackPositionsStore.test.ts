import { MAX_PLAYBACK_POSITION_COUNT } from '@/constants/limits';
import { launchStores } from '@/dev/testing/fixtures';
import { LECTURE_URL } from '@/dev/testing/videoFixtures';

let app: Awaited<ReturnType<typeof launchStores>>;

const getState = () => app.stores.playbackPositions.getState();
const listSavedTimes = () => getState().positions.map(({ positionSec }) => positionSec);

function savePosition(positionSec: number, videoKey = 'key') {
  return getState().savePosition({ videoKey, pageUrl: LECTURE_URL, positionSec, durationSec: 600 });
}

async function deleteWatchVisit() {
  const { recordVisit, deleteVisit } = app.stores.visits.getState();
  await recordVisit({ url: `${LECTURE_URL}#notes`, title: '', isWatch: true });
  await deleteVisit(app.stores.visits.getState().visits[0]);
}

beforeEach(async () => {
  app = await launchStores();
  await savePosition(180);
});

it.each([5, 589.9])('saves a position of %d s in 600 s', async (positionSec) => {
  await savePosition(positionSec);

  expect(listSavedTimes()).toEqual([positionSec]);
});

it.each([4.9, 590, -1, NaN, Infinity])(
  'ignores a position of %d s in 600 s',
  async (positionSec) => {
    await savePosition(positionSec);

    expect(listSavedTimes()).toEqual([180]);
  }
);

it('deletes the position of a finished video', async () => {
  await savePosition(600);

  expect(listSavedTimes()).toEqual([]);
});

it('keeps a position across a relaunch', async () => {
  app = await launchStores(app.services);

  expect(listSavedTimes()).toEqual([180]);
});

it('prunes the oldest position at the limit', async () => {
  for (let index = 0; index < MAX_PLAYBACK_POSITION_COUNT; index++)
    await savePosition(60, `key-${index}`);

  expect(listSavedTimes()).toEqual(Array(MAX_PLAYBACK_POSITION_COUNT).fill(60));
});

it('clears the positions with History', async () => {
  await app.stores.visits.getState().clearVisits();

  expect(app.services.keyValueStorage.items.get('pagewren:playbackPositions')).toBe('[]');
});

it('deletes a position with its Watch History row', async () => {
  await deleteWatchVisit();

  expect(listSavedTimes()).toEqual([]);
});

it('restores the position when the deletion is undone', async () => {
  await deleteWatchVisit();

  await app.stores.toast.getState().toast?.action?.onPress();

  expect(listSavedTimes()).toEqual([180]);
});
