import type { FakeHttpClient } from '@/dev/fakes/createFakeHttpClient';
import type { VideoReport } from '@/lib/video/videoProtocol';

export const LECTURE_URL = 'https://lectures.example/tides';
export const LECTURE_TITLE = 'Lecture 7';
export const MP4_URL = 'https://cdn.example/v.mp4?id=4&sig=A';
export const MASTER_URL = 'https://cdn.example/master.m3u8';
export const VARIANT_URL = 'https://cdn.example/480.m3u8';
export const LIVE_PLAYLIST = '#EXTM3U\n#EXT-X-TARGETDURATION:6\n#EXTINF:6,\n1.ts\n';
export const MASTER_PLAYLIST = `#EXTM3U
#EXT-X-STREAM-INF:BANDWIDTH=1200000,RESOLUTION=854x480
480.m3u8
#EXT-X-STREAM-INF:BANDWIDTH=2800000,RESOLUTION=1280x720
720.m3u8
#EXT-X-STREAM-INF:BANDWIDTH=5000000,RESOLUTION=1920x1080
1080.m3u8
`;

export function serveStreams({ responses }: FakeHttpClient): void {
  responses.set(MP4_URL, { status: 206, body: '\0\0\0 ftypisom' });
  responses.set(MASTER_URL, { body: MASTER_PLAYLIST });
  responses.set(VARIANT_URL, { body: `${LIVE_PLAYLIST}#EXT-X-ENDLIST\n` });
}

/** Returns the report of a paused, one-hour MP4 at its start. */
export function createVideoReport(overrides: Partial<VideoReport> = {}): VideoReport {
  const { sourceUrl = MP4_URL } = overrides;
  return {
    type: 'video',
    videoId: 'main',
    status: 'paused',
    sourceUrl,
    streamUrl: sourceUrl,
    playlistUrls: [],
    positionSec: 0,
    durationSec: 3_600,
    isLive: false,
    ...overrides,
  };
}

/** Returns the pause and seek commands among the scripts injected into a web view. */
export function listVideoCommands(injectJavaScript: jest.Mock<void, [string]>): object[] {
  return injectJavaScript.mock.calls
    .flatMap(([script]) => /main\((\{"videoCommand".*\})\);/.exec(script)?.[1] ?? [])
    .map((argument) => JSON.parse(argument))
    .map(({ videoCommand, targetOrigin }) => ({ ...videoCommand, targetOrigin }))
    .filter(({ type }) => type !== 'report');
}
