import { format } from 'date-fns/format';

import { removeControlCharacters } from '@/lib/export/content/removeControlCharacters';

/** A JSON string is also a double-quoted YAML scalar. Obsidian reads an unquoted day as a date. */
function writeValue(value: string | Date): string {
  if (value instanceof Date) return format(value, 'yyyy-MM-dd');
  return JSON.stringify(removeControlCharacters(value).replace(/\s+/g, ' '))
    .replaceAll('<', '\\u003C')
    .replaceAll('](', ']\\u0028');
}

/**
 * Returns YAML front matter with the properties that have a value. Tags and links are escaped for
 * the Markdown viewers that render front matter as text.
 */
export function createFrontMatter(properties: Record<string, string | Date | null>): string {
  const lines = Object.entries(properties).flatMap(([name, value]) =>
    value ? `${name}: ${writeValue(value)}` : []
  );
  return ['---', ...lines, '---'].join('\n');
}
