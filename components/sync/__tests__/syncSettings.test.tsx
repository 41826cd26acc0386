import { act, screen } from 'expo-router/testing-library';
import { AppState } from 'react-native';

import { createFakeSyncDirectory } from '@/dev/fakes/createFakeSyncDirectory';
import { openPage } from '@/dev/testing/appActions';
import { advanceTime, createTestServices, pressControl, renderApp } from '@/dev/testing/renderApp';
import { saveTestNote } from '@/dev/testing/syncDevices';
import type { SyncKind } from '@/lib/services/SyncStore';
import { createBatchSyncStore } from '@/lib/sync/createBatchSyncStore';
import { CHANGE_DELAY_MS, MIN_RETRY_DELAY_MS } from '@/store/sync/scheduleSync';

/** Launches with one note, opens Settings and turns sync on. */
async function enableSync(mode: string | null = null, kind: SyncKind = 'cloud') {
  const remote = createFakeSyncDirectory(mode);
  const services = createTestServices();
  const app = await renderApp({
    ...services,
    syncStore: createBatchSyncStore(kind, remote, services.crypto),
  });
  await act(() => saveTestNote(app.stores, 'Tides'));
  await pressControl('Settings', 'tab');
  await pressControl(/^(iCloud sync|Android backup)$/, 'switch');
  return { app, remote };
}

it('shows the time of the last sync', async () => {
  await enableSync();

  expect(screen.getByText(/^Last synced: Today, \d+:\d\d [AP]M$/)).toBeOnTheScreen();
});

it('calls it backup, and never synced, on Android', async () => {
  await enableSync(null, 'backup');

  expect(screen.getByText(/^Included in your Android backup/)).toBeOnTheScreen();
  expect(screen.queryByText(/synced/i)).toBeNull();
});

it('shows a spinner and still saves while sync is slow', async () => {
  const { app } = await enableSync('slow');

  await act(() => saveTestNote(app.stores, 'Hedges'));

  expect(screen.getByLabelText('Syncing')).toBeOnTheScreen();
  expect(app.stores.notes.getState().records).toHaveLength(2);
});

it.each([
  ['unreachable', /can't be reached\. 1 change is waiting/],
  ['refusing', /isn't accepting changes\. 1 change is waiting/],
  ['signedOut', /Sign in to iCloud/],
  ['full', /outgrown Android's backup/],
])('explains the pause when the account is %s', async (mode, expectedText) => {
  await enableSync(mode);

  expect(screen.getByText('Sync paused.')).toBeOnTheScreen();
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it.each([
  ['Retry', () => pressControl('Retry')],
  ['the retry delay', () => advanceTime(MIN_RETRY_DELAY_MS)],
])('resumes after %s', async (_trigger, runTrigger) => {
  const { remote } = await enableSync('unreachable');
  remote.mode = null;

  await runTrigger();

  expect(screen.queryByText('Sync paused.')).toBeNull();
});

it('resumes when the app returns to the foreground', async () => {
  const addEventListener = jest.mocked(AppState.addEventListener).mockClear();
  const { remote } = await enableSync('signedOut');
  remote.mode = null;

  act(() => addEventListener.mock.calls.forEach(([, listener]) => listener('active')));
  await advanceTime(0);

  expect(remote.files.size).toBe(1);
});

it('uploads an offline change when the network returns', async () => {
  const { app, remote } = await enableSync();
  await act(async () => app.services.networkStatus.setOnline(false));
  await act(() => saveTestNote(app.stores, 'Hedges'));
  await advanceTime(CHANGE_DELAY_MS);
  expect(screen.getByText(/You're offline\. 1 change is waiting/)).toBeOnTheScreen();

  await act(async () => app.services.networkStatus.setOnline(true));
  await advanceTime(0);

  expect([...remote.files.values()].join()).toContain('Hedges');
});

it('never uploads visits or Favorites', async () => {
  const { app, remote } = await enableSync();
  await pressControl('Home', 'tab');
  await openPage(app, 'https://private.example/');
  await pressControl('Add Favorite');

  await act(() => app.stores.sync.getState().syncNow());

  expect([...remote.files.values()].join()).not.toContain('private.example');
});
