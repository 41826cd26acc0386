import { SiteTile } from '@/components/ui/SiteTile';
import { getDisplayHostname } from '@/lib/address/getDisplayHostname';
import { getSiteTitle, type Site } from '@/lib/records/site';

import { TILE_SIZE, TileRow, type TileRowProps } from './TileRow';

export interface SiteRowProps extends Pick<TileRowProps, 'progress' | 'actions' | 'onPress'> {
  site: Site;
  /** Shown after the hostname. */
  detail?: string;
  isWatch?: boolean;
}

export function SiteRow({ site, detail, isWatch, ...rowProps }: SiteRowProps) {
  const hostname = getDisplayHostname(site.url);
  return (
    <TileRow
      tile={<SiteTile url={site.url} size={TILE_SIZE} icon={isWatch ? 'play' : undefined} />}
      title={getSiteTitle(site)}
      caption={detail ? `${hostname} · ${detail}` : hostname}
      {...rowProps}
    />
  );
}
