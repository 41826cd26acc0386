import { createFakeHttpClient, type FakeHttpClient } from '@/dev/fakes/createFakeHttpClient';
import {
  LIVE_PLAYLIST,
  MASTER_PLAYLIST,
  MASTER_URL,
  MP4_URL,
  serveStreams,
  VARIANT_URL,
} from '@/dev/testing/videoFixtures';
import { findMasterPlaylist, probeStream } from '@/lib/video/probeStream';

let httpClient: FakeHttpClient;

beforeEach(() => {
  httpClient = createFakeHttpClient();
  serveStreams(httpClient);
});

it('reads only the first 16 bytes of an MP4', async () => {
  const fetchBytes = jest.spyOn(httpClient, 'fetchBytes');

  expect(await probeStream(httpClient, MP4_URL)).toMatchObject({ format: 'mp4' });
  expect(fetchBytes.mock.calls).toMatchObject([
    [MP4_URL, { headers: { Range: 'bytes=0-15' }, maxBytes: 16 }],
  ]);
});

it('requests nothing when only the query ends in .mp4', async () => {
  await probeStream(httpClient, 'https://cdn.example/play?file=v.mp4');

  expect(httpClient.requestedUrls).toEqual([]);
});

it.each([
  ['HTML', { body: '<!doctype html>' }],
  ['a refusal', { status: 403, body: '\0\0\0 ftypisom' }],
])('rejects an MP4 address that answers with %s', async (_name, response) => {
  httpClient.responses.set(MP4_URL, response);

  expect(await probeStream(httpClient, MP4_URL)).toBeNull();
});

it.each([
  '<html>',
  '#EXTM3U',
  '#EXTM3U\n#EXT-X-STREAM-INF:BANDWIDTH=x\n480.m3u8',
  '#EXTM3U\n#EXT-X-STREAM-INF:BANDWIDTH=1\nmaster.m3u8',
  '#EXTM3U\n#EXT-X-STREAM-INF:BANDWIDTH=1\nmissing.m3u8',
])('rejects the playlist %j', async (body) => {
  httpClient.responses.set(MASTER_URL, { body });

  expect(await probeStream(httpClient, MASTER_URL)).toBeNull();
});

it("maps each quality cap to its variant's bandwidth", async () => {
  expect((await probeStream(httpClient, MASTER_URL))?.qualityCaps).toEqual([
    { height: 1080, maxBitRate: 5_000_000 },
    { height: 720, maxBitRate: 2_800_000 },
    { height: 480, maxBitRate: 1_200_000 },
  ]);
});

it('treats a playlist without an end as live', async () => {
  httpClient.responses.set(VARIANT_URL, { body: LIVE_PLAYLIST });

  expect(await probeStream(httpClient, MASTER_URL)).toMatchObject({ isLive: true });
});

it('finds no master playlist on a page that has two', async () => {
  const otherUrl = 'https://cdn.example/other.m3u8';
  httpClient.responses.set(otherUrl, { body: MASTER_PLAYLIST });

  expect(await findMasterPlaylist(httpClient, [MASTER_URL, otherUrl])).toBeNull();
});
