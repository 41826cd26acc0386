import { exportStrings } from '@/constants/strings/export';
import type { Note } from '@/lib/records/note';

import type { Annotations } from './createAnnotationLookup';
import { splitParagraphs } from './text/inlineText';
import { escapeXml } from './xhtml/escapeXml';

function createParagraphsHtml(text: string): string {
  return splitParagraphs(text)
    .map((lines) => `<p dir="auto">${lines.map(escapeXml).join('<br>')}</p>`)
    .join('');
}

/** Returns each passage as a quotation followed by its comment, in the order of the article. */
export function createNotesHtml(notes: Note[]): string {
  return [...notes]
    .sort((left, right) => left.startOffset - right.startOffset)
    .map(
      ({ passage, comment }) =>
        `<blockquote>${createParagraphsHtml(passage)}</blockquote>${createParagraphsHtml(comment)}`
    )
    .join('');
}

function createSectionHtml(heading: string, contentHtml: string): string {
  return contentHtml && `<section><h2 lang="en">${heading}</h2>${contentHtml}</section>`;
}

export function createAnnotationsHtml({ notes, summaries }: Annotations): string {
  const strings = exportStrings.document;
  const summariesHtml = summaries.map(({ text }) => createParagraphsHtml(text)).join('<hr>');
  return (
    createSectionHtml(strings.notes, createNotesHtml(notes)) +
    createSectionHtml(strings.summaries(summaries.length), summariesHtml)
  );
}
