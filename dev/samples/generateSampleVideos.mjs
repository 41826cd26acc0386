// Writes the videos of lectures.example from its poster. Needs ffmpeg with libx264 and librsvg.
import { execFileSync } from 'node:child_process';
import { mkdirSync, writeFileSync } from 'node:fs';

const SITE_DIRECTORY = 'dev/public/sites/lectures.example';
const OUTPUT_DIRECTORY = `${SITE_DIRECTORY}/media`;
const HLS_DURATION_SEC = 760;
const VARIANTS = [
  { width: 854, height: 480, bandwidth: 1_200_000 },
  { width: 1280, height: 720, bandwidth: 2_800_000 },
  { width: 1920, height: 1080, bandwidth: 5_000_000 },
];

function encodeVideo(fileName, { width, height, durationSec, frameRate }, outputOptions) {
  const options =
    `-y -loglevel error -framerate ${frameRate} -i ${SITE_DIRECTORY}/poster.svg ` +
    `-vf scale=${width}:${height},format=yuv420p,loop=-1:1 -t ${durationSec} ` +
    `-c:v libx264 -profile:v high -level 4.0 -preset veryfast -crf 34 -bf 0 -g 95 ${outputOptions}`;
  execFileSync('ffmpeg', [...options.split(' '), `${OUTPUT_DIRECTORY}/${fileName}`]);
}

function writeLines(fileName, lines) {
  writeFileSync(`${OUTPUT_DIRECTORY}/${fileName}`, `${lines.join('\n')}\n`);
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

const MP4_OPTIONS = '-movflags +faststart';
encodeVideo('tides.mp4', { ...VARIANTS[0], durationSec: 5_400, frameRate: 0.5 }, MP4_OPTIONS);
encodeVideo('ad.mp4', { width: 320, height: 180, durationSec: 15, frameRate: 1 }, MP4_OPTIONS);

for (const variant of VARIANTS) {
  encodeVideo(
    `orbits-${variant.height}.m3u8`,
    { ...variant, durationSec: HLS_DURATION_SEC, frameRate: 0.5 },
    '-hls_time 190 -hls_playlist_type vod -hls_segment_type fmp4 -hls_flags single_file'
  );
}

writeLines('orbits.m3u8', [
  '#EXTM3U',
  '#EXT-X-MEDIA:TYPE=SUBTITLES,GROUP-ID="text",NAME="English",LANGUAGE="en",URI="subtitles.m3u8"',
  ...VARIANTS.flatMap(({ width, height, bandwidth }) => [
    `#EXT-X-STREAM-INF:BANDWIDTH=${bandwidth},RESOLUTION=${width}x${height},CODECS="avc1.640028",SUBTITLES="text"`,
    `orbits-${height}.m3u8`,
  ]),
]);
writeLines('subtitles.m3u8', [
  '#EXTM3U',
  `#EXT-X-TARGETDURATION:${HLS_DURATION_SEC}`,
  `#EXTINF:${HLS_DURATION_SEC},`,
  'subtitles.vtt',
  '#EXT-X-ENDLIST',
]);
writeLines('subtitles.vtt', [
  'WEBVTT',
  '',
  '00:00.000 --> 12:40.000',
  'Both bodies orbit their common centre of mass.',
]);
