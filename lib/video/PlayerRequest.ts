import type { Site } from '@/lib/records/site';

import type { Stream } from './probeStream';

/** A video that the Browser hands to the Native Player. */
export interface PlayerRequest {
  page: Site;
  /** `null` when no position may be stored. */
  videoKey: string | null;
  stream: Stream;
  startSec: number;
  isIncognito: boolean;
  /** Called once, when the player closes for any reason. */
  onClose(positionSec: number): void;
}
