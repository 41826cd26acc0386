import { escapeUTF8 } from 'entities/escape';

import { removeControlCharacters } from '@/lib/export/content/removeControlCharacters';

/** Makes any text safe as the content of an element or a quoted attribute, in XML or HTML. */
export function escapeXml(text: string): string {
  return escapeUTF8(removeControlCharacters(text));
}
