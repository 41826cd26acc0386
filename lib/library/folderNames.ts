import * as v from 'valibot';

import { libraryStrings } from '@/constants/strings/library';
import { folderNameSchema, type Folder } from '@/lib/records/folder';
import { normalizeTitle } from '@/lib/text/normalizeTitle';

/** Returns `input` as it is stored: trimmed, on one line and in Unicode form NFC. */
export function normalizeFolderName(input: string): string {
  return normalizeTitle(input).normalize('NFC');
}

/** Returns the folder named `input`, in any letter case. */
export function findFolderByName(folders: Folder[], input: string): Folder | undefined {
  const lowercaseName = normalizeFolderName(input).toLowerCase();
  return folders.find(({ name }) => normalizeFolderName(name).toLowerCase() === lowercaseName);
}

/** Returns the message to show at the name field, or `undefined` when `input` is valid. */
export function getFolderNameError(input: string, otherFolders: Folder[]): string | undefined {
  if (findFolderByName(otherFolders, input)) return libraryStrings.folders.nameErrors.duplicate;
  return v.safeParse(folderNameSchema, normalizeFolderName(input)).issues?.[0].message;
}

export function sortFoldersByName(folders: Folder[]): Folder[] {
  const collator = new Intl.Collator(undefined, { numeric: true });
  return [...folders].sort((left, right) => collator.compare(left.name, right.name));
}
