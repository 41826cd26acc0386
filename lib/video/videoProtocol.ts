import * as v from 'valibot';

import { MAX_REPORTED_PLAYLIST_COUNT } from '@/constants/video';
import { httpUrlSchema } from '@/lib/records/fields';
import { mediaTimeSchema } from '@/lib/records/playbackPosition';

export const videoReportSchema = v.object({
  type: v.literal('video'),
  /** Identifies one source in one element, for the life of the document. */
  videoId: v.pipe(v.string(), v.maxLength(32)),
  status: v.picklist(['playing', 'paused', 'removed']),
  /** `null` for a source that is not http(s), such as a MediaSource. */
  sourceUrl: v.nullable(httpUrlSchema),
  /** The element's first MP4 or HLS source, which need not be the one that it plays. */
  streamUrl: v.nullable(httpUrlSchema),
  /** For a MediaSource: the HLS playlists that the page requested while setting it up. */
  playlistUrls: v.pipe(v.array(httpUrlSchema), v.maxLength(MAX_REPORTED_PLAYLIST_COUNT)),
  positionSec: mediaTimeSchema,
  /** 0 for a live stream, and until the metadata has loaded. */
  durationSec: mediaTimeSchema,
  isLive: v.boolean(),
});
export type VideoReport = v.InferOutput<typeof videoReportSchema>;

export type VideoCommand =
  | { type: 'report' }
  | { type: 'pause'; videoId: string }
  | { type: 'seek'; videoId: string; positionSec: number; shouldPlay: boolean };

export interface VideoScriptOptions {
  videoCommand: VideoCommand;
  /** `/` for the main frame, `*` for every frame, or the origin of a subframe. */
  targetOrigin: string;
}
