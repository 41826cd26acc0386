import * as v from 'valibot';

import { articleBodySchema, type ArticleBody } from '@/lib/records/article';
import type { FileSystem } from '@/lib/services/FileSystem';
import { parseJson } from '@/lib/text/parseJson';

import { writeFileAtomically } from './writeFileAtomically';

export const ARTICLES_DIRECTORY = 'library/articles';

interface BodyReference {
  id: string;
  contentHash: string;
}

export function getArticleDirectory(articleId: string): string {
  return `${ARTICLES_DIRECTORY}/${articleId}`;
}

export function getBodyPath({ id, contentHash }: BodyReference): string {
  return `${getArticleDirectory(id)}/${contentHash}.json`;
}

/** Returns the text of a body file. An article's `contentHash` is the digest of this text. */
export function serializeBody({ contentHtml, chapterLinks }: ArticleBody): string {
  return JSON.stringify({ contentHtml, chapterLinks });
}

/** Returns `null` when the body file is missing, unreadable or corrupt. */
export async function readBody(
  fileSystem: FileSystem,
  article: BodyReference
): Promise<ArticleBody | null> {
  const body = await fileSystem.readText(getBodyPath(article)).then(parseJson, () => null);
  return v.is(articleBodySchema, body) ? body : null;
}

/** Writes `body`, unless an intact file with the same `contentHash` exists. */
export async function writeBody(
  fileSystem: FileSystem,
  article: BodyReference,
  body: ArticleBody
): Promise<void> {
  if (await readBody(fileSystem, article)) return;
  await writeFileAtomically(fileSystem, getBodyPath(article), serializeBody(body));
}

/** Deletes every body file of `article` but the current one. */
export async function deleteStaleBodies(
  fileSystem: FileSystem,
  article: BodyReference
): Promise<void> {
  const directory = getArticleDirectory(article.id);
  for (const entry of await fileSystem.listDirectory(directory)) {
    const path = `${directory}/${entry.name}`;
    if (!entry.isDirectory && path !== getBodyPath(article)) await fileSystem.deleteFile(path);
  }
}
