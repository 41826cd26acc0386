import * as v from 'valibot';

import { MAX_MEDIA_TIME_SEC } from '@/constants/video';

import { httpUrlSchema, timestampSchema } from './fields';

export const mediaTimeSchema = v.pipe(v.number(), v.minValue(0), v.maxValue(MAX_MEDIA_TIME_SEC));

export const playbackPositionSchema = v.object({
  videoKey: v.string(),
  pageUrl: httpUrlSchema,
  positionSec: mediaTimeSchema,
  durationSec: mediaTimeSchema,
  updatedAt: timestampSchema,
});
export type PlaybackPosition = v.InferOutput<typeof playbackPositionSchema>;
