import { parseHttpUrl } from '@/lib/address/parseHttpUrl';

/** Returns the extension of the path of `url`, if it is one that the Native Player takes. */
export function getStreamFormat(url: string): 'mp4' | 'm3u8' | null {
  const path = parseHttpUrl(url)?.pathname.toLowerCase();
  if (path?.endsWith('.mp4')) return 'mp4';
  return path?.endsWith('.m3u8') ? 'm3u8' : null;
}
