import { getDisplayHostname } from '@/lib/address/getDisplayHostname';

import { httpUrlSchema, idSchema, titleSchema } from './fields';

/** The fields that Favorites and Visits share. */
export const siteEntries = { id: idSchema, url: httpUrlSchema, title: titleSchema };

export interface Site {
  url: string;
  /** Empty when the page has no title. */
  title: string;
}

/** At up to 3 bytes a character, this keeps a list under Android's 2 MB limit for one value. */
const MAX_SITE_LIST_LENGTH = 500_000;

export function getSiteTitle({ url, title }: Site): string {
  return title || getDisplayHostname(url);
}

/** Returns how many leading `sites` fit within `maxCount` and MAX_SITE_LIST_LENGTH. */
export function countStorableSites(sites: Site[], maxCount: number): number {
  let totalLength = 0;
  for (const [index, { url, title }] of sites.entries()) {
    totalLength += url.length + title.length;
    if (index === maxCount || totalLength > MAX_SITE_LIST_LENGTH) return index;
  }
  return sites.length;
}
