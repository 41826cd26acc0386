import type { Visit } from '@/lib/records/visit';

/** Returns the latest visit of each of the last `maxCount` pages. `visits` is newest first. */
export function listRecentVisits(visits: Visit[], maxCount: number): Visit[] {
  const recentVisits: Visit[] = [];
  for (const visit of visits) {
    if (recentVisits.length === maxCount) break;
    if (!recentVisits.some(({ url }) => url === visit.url)) recentVisits.push(visit);
  }
  return recentVisits;
}
