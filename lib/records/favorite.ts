import * as v from 'valibot';

import { timestampSchema } from './fields';
import { siteEntries } from './site';

export const favoriteSchema = v.object({
  ...siteEntries,
  kind: v.picklist(['site', 'watch']),
  createdAt: timestampSchema,
});
export type Favorite = v.InferOutput<typeof favoriteSchema>;
