import { getSiteDomain } from '@/lib/address/getSiteDomain';

import type { VideoReport } from './videoProtocol';

/** The page's site may report any video; a frame of another site, only one that it serves. */
export function isTrustedReport(report: VideoReport, senderUrl: string, pageUrl: string): boolean {
  const senderSite = getSiteDomain(senderUrl);
  if (!senderSite) return false;
  if (senderSite === getSiteDomain(pageUrl)) return true;
  const mediaUrls = [report.sourceUrl, report.streamUrl, ...report.playlistUrls];
  return mediaUrls.every((url) => url === null || getSiteDomain(url) === senderSite);
}
