import { BYTES_PER_MEGABYTE } from '@/constants/limits';
import { STREAM_HEADERS } from '@/constants/video';
import { parseHttpUrl } from '@/lib/address/parseHttpUrl';
import type { HttpClient } from '@/lib/services/HttpClient';

import { getStreamFormat } from './getStreamFormat';
import { listQualityCaps, type QualityCap } from './listQualityCaps';
import { parsePlaylist } from './parsePlaylist';

const TIMEOUT_MS = 10_000;
const MAX_PLAYLIST_BYTES = 2 * BYTES_PER_MEGABYTE;
const MP4_HEADER_BYTES = 16;

export interface Stream {
  url: string;
  format: 'mp4' | 'm3u8';
  isLive: boolean;
  /** Empty when there are no variants to choose between. */
  qualityCaps: QualityCap[];
}

async function fetchPrefix(httpClient: HttpClient, url: string, maxBytes: number, headers = {}) {
  const options = { headers: { ...STREAM_HEADERS, ...headers }, maxBytes, timeoutMs: TIMEOUT_MS };
  const response = await httpClient.fetchBytes(url, options).catch(() => null);
  return response && [200, 206].includes(response.status) ? response : null;
}

async function fetchPlaylist(httpClient: HttpClient, url: string) {
  const response = await fetchPrefix(httpClient, url, MAX_PLAYLIST_BYTES);
  if (!response || response.isTruncated) return null;
  const playlist = parsePlaylist(new TextDecoder().decode(response.bytes));
  return playlist && { ...playlist, url: response.url };
}

async function probeMp4(httpClient: HttpClient, url: string): Promise<Stream | null> {
  const headers = { Range: `bytes=0-${MP4_HEADER_BYTES - 1}` };
  const response = await fetchPrefix(httpClient, url, MP4_HEADER_BYTES, headers);
  const firstBoxType = response && new TextDecoder().decode(response.bytes.slice(4, 8));
  return firstBoxType === 'ftyp' ? { url, format: 'mp4', isLive: false, qualityCaps: [] } : null;
}

async function probeHls(httpClient: HttpClient, url: string): Promise<Stream | null> {
  let playlist = await fetchPlaylist(httpClient, url);
  let qualityCaps: QualityCap[] = [];
  if (playlist?.kind === 'master') {
    if (playlist.variants.length > 1) qualityCaps = listQualityCaps(playlist.variants);
    const variantUrl = parseHttpUrl(playlist.variants[0].uri, playlist.url);
    playlist = variantUrl && (await fetchPlaylist(httpClient, variantUrl.href));
  }
  if (playlist?.kind !== 'media') return null;
  return { url, format: 'm3u8', isLive: playlist.isLive, qualityCaps };
}

/** Resolves `null` unless `url` answers as MP4 or HLS without cookies. Reads no media samples. */
export async function probeStream(httpClient: HttpClient, url: string): Promise<Stream | null> {
  const format = getStreamFormat(url);
  if (!format) return null;
  return format === 'mp4' ? probeMp4(httpClient, url) : probeHls(httpClient, url);
}

/** Resolves the only playlist of `urls`, or the only master among several; otherwise `null`. */
export async function findMasterPlaylist(
  httpClient: HttpClient,
  urls: string[]
): Promise<string | null> {
  if (urls.length === 1) return urls[0];
  const playlists = await Promise.all(urls.map((url) => fetchPlaylist(httpClient, url)));
  const masterUrls = urls.filter((_url, index) => playlists[index]?.kind === 'master');
  return masterUrls.length === 1 ? masterUrls[0] : null;
}
