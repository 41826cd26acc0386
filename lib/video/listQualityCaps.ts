import { QUALITY_HEIGHTS } from '@/constants/video';

import type { Variant } from './parsePlaylist';

export interface QualityCap {
  height: number;
  maxBitRate: number;
}

/** Maps each cap that some variant satisfies to the highest bandwidth among those variants. */
export function listQualityCaps(variants: Variant[]): QualityCap[] {
  return QUALITY_HEIGHTS.flatMap((height) => {
    let maxBitRate = 0;
    for (const { attributes } of variants) {
      const size = attributes.RESOLUTION;
      // The shorter side names the quality: 720×1280 is 720p.
      if (size && Math.min(size.width, size.height) <= height)
        maxBitRate = Math.max(maxBitRate, attributes.BANDWIDTH);
    }
    return maxBitRate > 0 ? [{ height, maxBitRate }] : [];
  });
}
