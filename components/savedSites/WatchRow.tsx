import { useMemo } from 'react';

import { videoStrings } from '@/constants/strings/video';
import { useAppStore } from '@/hooks/useStores';
import { formatPlaybackTime } from '@/lib/video/formatPlaybackTime';
import { listPagePositions } from '@/store/video/playbackPositionsStore';

import { SiteRow, type SiteRowProps } from './SiteRow';

/** A Watch History row, with the progress of the page's most recently played video. */
export function WatchRow(rowProps: SiteRowProps) {
  const { url } = rowProps.site;
  const positions = useAppStore('playbackPositions', (state) => state.positions);
  const position = useMemo(() => listPagePositions(positions, url).at(0), [positions, url]);
  if (!position) return <SiteRow {...rowProps} />;

  const { positionSec, durationSec } = position;
  return (
    <SiteRow
      {...rowProps}
      detail={videoStrings.progress(
        formatPlaybackTime(positionSec),
        formatPlaybackTime(durationSec)
      )}
      progress={{ label: videoStrings.watched, progress: positionSec / durationSec }}
    />
  );
}
