import { Zip, ZipDeflate } from 'fflate';

import {
  MAX_BACKUP_ARTICLE_COUNT,
  MAX_BACKUP_BYTES,
  MAX_BACKUP_ENTRY_BYTES,
} from '@/constants/limits';
import { yieldToEventLoop } from '@/lib/async/yieldToEventLoop';
import { concatenateBytes } from '@/lib/bytes/concatenateBytes';
import type { Article, ArticleBody } from '@/lib/records/article';

import { BackupError } from './BackupError';
import { BACKUP_VERSION, getBodyFileName, MANIFEST_NAME, type BackupRecords } from './backupFormat';

/** Bodies are grouped into files of about this many characters, which compress better than single ones. */
const BODY_FILE_LENGTH = 250_000;

interface Options {
  /** An article whose body is missing is backed up without one. */
  readBody(article: Article): Promise<ArticleBody | null>;
  onProgress(progress: number): void;
}

/** Returns the zip. Rejects with a BackupError when the result could not be restored. */
export async function createBackupArchive(
  records: BackupRecords,
  { readBody, onProgress }: Options
): Promise<Uint8Array> {
  const { articles } = records;
  if (articles.length > MAX_BACKUP_ARTICLE_COUNT) throw new BackupError('tooManyArticles');

  const chunks: Uint8Array[] = [];
  let byteLength = 0;
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
    byteLength += chunk.length;
    if (byteLength > MAX_BACKUP_BYTES) throw new BackupError('fileTooLarge');
  });

  function addFile(name: string, json: string) {
    const bytes = new TextEncoder().encode(json);
    if (bytes.length > MAX_BACKUP_ENTRY_BYTES) throw new BackupError('entryTooLarge');
    const file = new ZipDeflate(name, { level: 1 });
    zip.add(file);
    file.push(bytes, true);
  }

  let bodyFileCount = 0;
  let pendingJson = '';
  for (const [index, article] of articles.entries()) {
    const body = await readBody(article);
    if (body) pendingJson += (pendingJson && ',') + JSON.stringify({ articleId: article.id, body });
    if (pendingJson.length < BODY_FILE_LENGTH && index < articles.length - 1) continue;
    addFile(getBodyFileName(bodyFileCount++), `[${pendingJson}]`);
    pendingJson = '';
    onProgress((index + 1) / articles.length);
    await yieldToEventLoop();
  }

  for (const [name, collection] of Object.entries(records))
    addFile(`${name}.json`, JSON.stringify(collection));
  addFile(MANIFEST_NAME, JSON.stringify({ schemaVersion: BACKUP_VERSION, bodyFileCount }));
  zip.end();
  return concatenateBytes(chunks);
}
