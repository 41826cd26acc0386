import { createParagraphHtml, createTestContent } from '@/dev/testing/fixtures';
import { simulateSyncHistory } from '@/dev/testing/simulateSyncHistory';
import { launchDevice, type Device } from '@/dev/testing/syncDevices';
import type { CollectionEntry } from '@/lib/records/collectionEntry';
import { isNewerRecord } from '@/lib/sync/mergeRecords';
import { getLocalEntries } from '@/store/sync/SyncRun';

const HISTORY_COUNT = Number(process.env.SYNC_HISTORY_COUNT ?? 150);
const TIMEOUT_PER_HISTORY_MS = 1_000;

const failingSeeds = { convergence: [] as number[], edits: [] as number[], bodies: [] as number[] };

/** Returns whether `device` has each of `entries`, or a newer version of it. */
function hasEveryEntry(device: Device, entries: CollectionEntry[]): boolean {
  const localEntries = getLocalEntries(device);
  return entries.every(
    (entry) => !isNewerRecord(entry.record, localEntries.get(entry.record.id)?.record)
  );
}

async function hasEveryBody({ articles, library }: Device): Promise<boolean> {
  const contents = await Promise.all(
    articles.getState().records.map(({ id }) => library.getState().readArticleContent(id))
  );
  return contents.every(
    (content) => content?.body.contentHtml === createParagraphHtml(content?.metadata.textLength)
  );
}

beforeAll(async () => {
  jest.useFakeTimers();
  const pageVersions = [1, 2, 3].flatMap((pageNumber) =>
    [600, 700].map((textLength) => ({
      url: `https://example.org/${pageNumber}`,
      contentHtml: createParagraphHtml(textLength + pageNumber),
    }))
  );
  const contents = await Promise.all(pageVersions.map(createTestContent));

  for (let seed = 0; seed < HISTORY_COUNT; seed++) {
    const { devices, confirmedEdits, remote } = await simulateSyncHistory(seed, contents);
    const newDevice = await launchDevice(remote);
    await newDevice.syncNow();
    const allDevices = [...devices, newDevice];
    const allEntries = allDevices.flatMap((device) => [...getLocalEntries(device).values()]);

    if (!allDevices.every((device) => hasEveryEntry(device, allEntries)))
      failingSeeds.convergence.push(seed);
    if (!hasEveryEntry(devices[0], confirmedEdits)) failingSeeds.edits.push(seed);
    if ((await Promise.all(allDevices.map(hasEveryBody))).includes(false))
      failingSeeds.bodies.push(seed);
  }
}, HISTORY_COUNT * TIMEOUT_PER_HISTORY_MS);

it('converges on three devices and on a newly installed fourth', () => {
  expect(failingSeeds.convergence).toEqual([]);
});

it('loses a confirmed edit only to a later version of the same record', () => {
  expect(failingSeeds.edits).toEqual([]);
});

it('ends with the body of every article on every device', () => {
  expect(failingSeeds.bodies).toEqual([]);
});
