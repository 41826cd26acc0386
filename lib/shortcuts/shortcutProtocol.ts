import * as v from 'valibot';

import { FORWARDED_SHORTCUTS } from './findShortcut';

/** Reports a shortcut that was pressed inside a web view. A website can forge it. */
export const shortcutMessageSchema = v.object({
  type: v.literal('shortcut'),
  shortcut: v.picklist(FORWARDED_SHORTCUTS),
});
export type ShortcutMessage = v.InferOutput<typeof shortcutMessageSchema>;
