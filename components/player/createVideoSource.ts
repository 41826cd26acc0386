import type { ReactVideoSource } from 'react-native-video';

import { commonStrings } from '@/constants/strings/common';
import { videoStrings } from '@/constants/strings/video';
import { STREAM_HEADERS } from '@/constants/video';
import { getDisplayHostname } from '@/lib/address/getDisplayHostname';
import { getSiteTitle } from '@/lib/records/site';
import type { PlayerRequest } from '@/lib/video/PlayerRequest';

export function createVideoSource({
  page,
  stream,
  startSec,
  isIncognito,
}: PlayerRequest): ReactVideoSource {
  return {
    uri: stream.url,
    type: stream.format,
    headers: STREAM_HEADERS,
    // In milliseconds. Without it, a live stream starts at its live edge.
    startPosition: startSec > 0 ? Math.round(startSec * 1_000) : undefined,
    // Shown on the lock screen.
    metadata: isIncognito
      ? { title: videoStrings.incognitoTitle, artist: commonStrings.appName }
      : { title: getSiteTitle(page), artist: getDisplayHostname(page.url) },
  };
}
