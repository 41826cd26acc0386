import { MAX_REPORTED_PLAYLIST_COUNT } from '@/constants/video';
import { getStreamFormat } from '@/lib/video/getStreamFormat';

let previousSearchMs = -1;

export function findStreamUrl(element: HTMLVideoElement): string | null {
  const alternativeUrls = Array.from(element.querySelectorAll('source'), ({ src }) => src);
  const isSelectedFromSources = alternativeUrls.includes(element.currentSrc);
  const urls = [element.currentSrc, ...(isSelectedFromSources ? alternativeUrls : [])];
  return urls.find(getStreamFormat) ?? null;
}

/** Returns the HLS playlists that the page has requested since the previous call. */
export function takePlaylistUrls(element: HTMLVideoElement): string[] {
  const { performance } = element.ownerDocument.defaultView ?? window;
  const urls = performance
    .getEntriesByType('resource')
    .filter(({ startTime }) => performance.timeOrigin + startTime > previousSearchMs)
    .map(({ name }) => name)
    .filter((url) => getStreamFormat(url) === 'm3u8');
  previousSearchMs = performance.timeOrigin + performance.now();
  const uniqueUrls = [...new Set(urls)];
  return uniqueUrls.length > MAX_REPORTED_PLAYLIST_COUNT ? [] : uniqueUrls;
}
