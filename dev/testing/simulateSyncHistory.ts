import { createFakeCoreServices } from '@/dev/fakes/createFakeCoreServices';
import { createFakeSyncDirectory } from '@/dev/fakes/createFakeSyncDirectory';
import { createRandom, type Random } from '@/dev/samples/createRandom';
import type { ArticleContent } from '@/lib/records/article';
import type { CollectionEntry } from '@/lib/records/collectionEntry';
import type { SyncDirectory } from '@/lib/services/SyncStore';
import { getLocalEntries, SYNCED_COLLECTIONS } from '@/store/sync/SyncRun';

import { createInterruptedFileSystem } from './fileSystemFaults';
import {
  launchDevice,
  saveTestFolder,
  saveTestNote,
  syncInOrder,
  type Device,
} from './syncDevices';

const DEVICE_COUNT = 3;
const STEP_COUNT = 40;
const DAY_MS = 24 * 60 * 60 * 1_000;
/** Zeros give equal timestamps, and 31 days lets obsolete remote files expire. */
const TIME_STEPS_MS = [0, 0, 0, 1, 1_000, DAY_MS, 31 * DAY_MS];
const CLOCK_SKEWS_MS = [0, 0, -5_000, -3 * DAY_MS, 40 * DAY_MS];

/** Returns a view of `directory` with outages, files that are not listed yet and partial downloads. */
function createUnreliableDirectory(directory: SyncDirectory, random: Random): SyncDirectory {
  /** Fails either before the operation or after it has taken effect. */
  async function runOperation<T>(operation: () => Promise<T>): Promise<T> {
    if (random.nextFraction() < 0.04) throw new Error('Outage before the operation');
    const result = await operation();
    if (random.nextFraction() < 0.04) throw new Error('Outage after the operation');
    return result;
  }

  return {
    isAvailable: () => runOperation(directory.isAvailable),
    listFileNames: async () =>
      (await runOperation(directory.listFileNames)).filter(() => random.nextFraction() > 0.1),
    writeFile: (fileName, text) => runOperation(() => directory.writeFile(fileName, text)),
    deleteFile: (fileName) => runOperation(() => directory.deleteFile(fileName)),
    async readFile(fileName) {
      const text = await runOperation(() => directory.readFile(fileName));
      return random.nextFraction() < 0.15
        ? random.pickItem([null, text?.slice(0, 30) ?? null])
        : text;
    },
  };
}

function runRandomEdit(
  device: Device,
  contents: ArticleContent[],
  { pickItem, nextInteger }: Random
) {
  const pickIds = (name: (typeof SYNCED_COLLECTIONS)[number]) => {
    const ids = device[name].getState().records.map(({ id }) => id);
    return ids.length > 0 ? [pickItem(ids)] : [];
  };
  const folderName = pickItem(['Essays', 'essays', 'Maps']);
  const text = `Text ${nextInteger(0, 999)}`;
  const collection = pickItem(SYNCED_COLLECTIONS);

  return pickItem<() => Promise<unknown>>([
    () => device.library.getState().saveArticle(pickItem(contents)),
    () => device.library.getState().saveArticle(pickItem(contents)),
    () =>
      device.articles
        .getState()
        .updateRecords(pickIds('articles'), { isFavorite: pickItem([true, false]) }),
    () =>
      device.articles
        .getState()
        .updateRecords(pickIds('articles'), { folderId: pickIds('folders')[0] ?? null }),
    () => saveTestFolder(device, folderName),
    () => device.folders.getState().updateRecords(pickIds('folders'), { name: folderName }),
    () => saveTestNote(device, text),
    () => device.notes.getState().updateRecords(pickIds('notes'), { comment: text }),
    () => device.notebook.getState().saveSummary(pickItem(contents).metadata.id, text),
    () => device[collection].getState().deleteRecords(pickIds(collection)),
    () => device[collection].getState().deleteRecords(pickIds(collection)),
  ])();
}

/**
 * Drives three devices through random edits, syncs, clock skew, outages and kills, then lets them
 * sync undisturbed. Requires fake timers. Returns the devices and every edit that was confirmed.
 */
export async function simulateSyncHistory(seed: number, contents: ArticleContent[]) {
  const random = createRandom(seed);
  const remote = createFakeSyncDirectory();
  const createUuid = () =>
    `${random.nextInteger(2 ** 28, 2 ** 32 - 1).toString(16)}-0000-4000-8000-000000000000`;
  const deviceServices = Array.from({ length: DEVICE_COUNT }, () => {
    const services = createFakeCoreServices();
    return { ...services, crypto: { ...services.crypto, createUuid } };
  });

  /** Starts a process that is killed at a random file mutation. */
  async function startProcess(deviceIndex: number) {
    const services = deviceServices[deviceIndex];
    const documentFiles = createInterruptedFileSystem(
      services.documentFiles,
      random.nextInteger(0, 60)
    );
    const device = await launchDevice(createUnreliableDirectory(remote, random), {
      ...services,
      documentFiles,
    });
    return {
      device,
      wasKilled: documentFiles.wasInterrupted,
      clockSkewMs: random.pickItem(CLOCK_SKEWS_MS),
    };
  }

  const processes = await Promise.all(
    deviceServices.map((_services, index) => startProcess(index))
  );
  const confirmedEdits: CollectionEntry[] = [];
  let nowMs = Date.UTC(2026, 0, 1);

  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex++) {
    const deviceIndex = random.nextInteger(0, DEVICE_COUNT - 1);
    const { device, wasKilled, clockSkewMs } = processes[deviceIndex];
    nowMs += random.pickItem(TIME_STEPS_MS);
    jest.setSystemTime(nowMs + clockSkewMs);

    const choice = random.nextFraction();
    if (choice < 0.01) remote.files.clear();
    else if (choice < 0.5) await device.syncNow();
    else {
      const entriesBefore = getLocalEntries(device);
      await runRandomEdit(device, contents, random);
      for (const [id, entry] of getLocalEntries(device)) {
        if (entry.record !== entriesBefore.get(id)?.record) confirmedEdits.push(entry);
      }
    }
    if (wasKilled()) processes[deviceIndex] = await startProcess(deviceIndex);
  }

  const devices = await Promise.all(
    deviceServices.map((services) => launchDevice(remote, services))
  );
  // Merging folders makes new versions, so reaching a fixed point takes several rounds.
  await syncInOrder(...devices, ...devices, ...devices, ...devices);
  return { devices, confirmedEdits, remote };
}
