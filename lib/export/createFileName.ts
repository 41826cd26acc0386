import sanitizeFileName from 'sanitize-filename';

import { exportStrings } from '@/constants/strings/export';

import { removeControlCharacters } from './content/removeControlCharacters';

const MAX_FILE_NAME_BYTES = 255;
/** Syntax in file URIs and Obsidian's links, and direction overrides that can disguise a name. */
const UNSAFE_CHARACTER = /[#^[\]\u202A-\u202E\u2066-\u2069]/g;

function truncateToBytes(text: string, maxByteLength: number): string {
  const encoder = new TextEncoder();
  let prefix = '';
  let byteLength = 0;
  for (const character of text) {
    // iOS decomposes the names that it stores, which can lengthen them.
    const forms = [character, character.normalize('NFD')];
    byteLength += Math.max(...forms.map((form) => encoder.encode(form).length));
    if (byteLength > maxByteLength) break;
    prefix += character;
  }
  return prefix;
}

/** Returns a name that is valid on iOS, Android, macOS and Windows, and is not a hidden file's. */
export function createFileName(title: string, extension: string): string {
  const line = removeControlCharacters(title.replace(/\s/g, ' ')).replace(UNSAFE_CHARACTER, '');
  const safeTitle = sanitizeFileName(line)
    .replace(/ +/g, ' ')
    .replace(/^[. ]+/, '');
  // Truncating can leave a trailing dot or space, which the second pass removes.
  const stem = sanitizeFileName(
    truncateToBytes(safeTitle, MAX_FILE_NAME_BYTES - `.${extension}`.length)
  );
  return `${stem || exportStrings.document.untitled}.${extension}`;
}
