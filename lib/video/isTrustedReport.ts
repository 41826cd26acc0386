import { getDomain } from 'tldts';

import { parseHttpUrl } from '@/lib/address/parseHttpUrl';

import type { VideoReport } from './videoProtocol';

function getSite(url: string): string | undefined {
  const hostname = parseHttpUrl(url)?.hostname;
  return hostname && (getDomain(hostname, { allowPrivateDomains: true }) ?? hostname);
}

/** The page's site may report any video; a frame of another site, only one that it serves. */
export function isTrustedReport(report: VideoReport, senderUrl: string, pageUrl: string): boolean {
  const senderSite = getSite(senderUrl);
  if (!senderSite) return false;
  if (senderSite === getSite(pageUrl)) return true;
  const mediaUrls = [report.sourceUrl, report.streamUrl, ...report.playlistUrls];
  return mediaUrls.every((url) => url === null || getSite(url) === senderSite);
}
