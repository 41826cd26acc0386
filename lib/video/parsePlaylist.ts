import { Parser } from 'm3u8-parser';
import * as v from 'valibot';

import { parseValidItems } from '@/lib/storage/parseValidItems';

const variantSchema = v.object({
  uri: v.string(),
  attributes: v.object({
    BANDWIDTH: v.pipe(v.number(), v.minValue(1), v.maxValue(2 ** 31 - 1)),
    RESOLUTION: v.optional(v.object({ width: v.number(), height: v.number() })),
  }),
});
export type Variant = v.InferOutput<typeof variantSchema>;

export type Playlist = { kind: 'master'; variants: Variant[] } | { kind: 'media'; isLive: boolean };

/** Returns `null` unless `text` is an HLS playlist with a variant or a segment. */
export function parsePlaylist(text: string): Playlist | null {
  if (!text.startsWith('#EXTM3U')) return null;
  const parser = new Parser();
  try {
    parser.push(text);
    parser.end();
  } catch {
    return null;
  }

  const { playlists, segments, endList } = parser.manifest;
  const variants = parseValidItems(variantSchema, playlists);
  if (variants.length > 0) return { kind: 'master', variants };
  return segments.length > 0 ? { kind: 'media', isLive: !endList } : null;
}
