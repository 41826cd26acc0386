import { exportStrings } from '@/constants/strings/export';
import { normalizeUrl } from '@/lib/address/normalizeUrl';
import type { Note } from '@/lib/records/note';

import { convertToMarkdown } from './convertToMarkdown';
import { createNotesHtml } from './createNotesHtml';
import { groupItems } from './groupItems';
import { createFrontMatter } from './markdown/createFrontMatter';
import type { ProgressReporter } from './ProgressReporter';
import { escapeXml } from './xhtml/escapeXml';

/** The source with the newest note comes first. */
function groupBySource(notes: Note[]): Note[][] {
  const newestFirst = [...notes].sort(
    (left, right) => Date.parse(right.createdAt) - Date.parse(left.createdAt)
  );
  const distinctUrls = [...new Set(notes.map((note) => note.sourceUrl))];
  const keysByUrl = new Map(distinctUrls.map((url) => [url, normalizeUrl(url)]));
  return [...groupItems(newestFirst, (note) => keysByUrl.get(note.sourceUrl)).values()];
}

function writeSource(notes: Note[]): string {
  const { sourceTitle, sourceUrl } = notes[0];
  const link = `<a href="${escapeXml(sourceUrl)}">${escapeXml(sourceTitle || sourceUrl)}</a>`;
  return convertToMarkdown(`<h2>${link}</h2>${createNotesHtml(notes)}`);
}

/** Returns the notes as one Markdown file, under a linked heading for each source. */
export async function createNotebookMarkdown(
  notes: Note[],
  reportProgress: ProgressReporter
): Promise<string> {
  const title = exportStrings.document.notebook;
  const blocks = [createFrontMatter({ title, exported: new Date() }), `# ${title}`];
  const sources = groupBySource(notes);
  for (const [index, sourceNotes] of sources.entries()) {
    await reportProgress(index / sources.length);
    blocks.push(writeSource(sourceNotes));
  }
  return `${blocks.join('\n\n')}\n`;
}
