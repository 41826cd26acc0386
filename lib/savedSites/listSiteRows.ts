import type { Site } from '@/lib/records/site';
import { splitSearchTerms } from '@/lib/search/splitSearchTerms';
import { foldText } from '@/lib/text/foldText';

export type SiteListRow<T> =
  | { type: 'heading'; key: string; title: string }
  | { type: 'site'; key: string; site: T; isFirst: boolean; isLast: boolean };

/** Returns the sites whose title or URL contains every word of `query`. */
function filterSites<T extends Site>(sites: T[], query: string): T[] {
  const terms = splitSearchTerms(query);
  if (terms.length === 0) return sites;
  return sites.filter(({ title, url }) => {
    const searchText = foldText(`${title} ${url}`);
    return terms.every((term) => searchText.includes(term));
  });
}

/** Groups `sites` by heading, in order of first appearance. */
export function groupSites<T>(sites: T[], getHeading: (site: T) => string): Map<string, T[]> {
  const groups = new Map<string, T[]>();
  for (const site of sites) {
    const heading = getHeading(site);
    const group = groups.get(heading) ?? [];
    group.push(site);
    groups.set(heading, group);
  }
  return groups;
}

/** Flattens the sites that match `query` for a virtualized list, without empty groups. */
export function listSiteRows<T extends Site & { id: string }>(
  groups: Map<string, T[]>,
  query: string
): SiteListRow<T>[] {
  const rows: SiteListRow<T>[] = [];
  for (const [title, group] of groups) {
    const sites = filterSites(group, query);
    if (sites.length > 0) rows.push({ type: 'heading', key: title, title });
    for (const [index, site] of sites.entries()) {
      const isLast = index === sites.length - 1;
      rows.push({ type: 'site', key: site.id, site, isFirst: index === 0, isLast });
    }
  }
  return rows;
}
