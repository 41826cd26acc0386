import * as v from 'valibot';

import { timestampSchema } from './fields';
import { siteEntries } from './site';

export const visitSchema = v.object({
  ...siteEntries,
  visitedAt: timestampSchema,
  isWatch: v.boolean(),
});
export type Visit = v.InferOutput<typeof visitSchema>;
