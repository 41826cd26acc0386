import * as v from 'valibot';

import { passageAnchorSchema, type PassageAnchor } from '@/lib/records/note';
import { shortcutMessageSchema } from '@/lib/shortcuts/shortcutProtocol';

export interface Highlight {
  noteId: string;
  anchor: PassageAnchor;
}

/** The look of the Reader's document. Changing it needs no reload. */
export interface ReaderStyle {
  /** Declarations for the root element. */
  variables: string;
  fontFaces: string;
}

/** Messages from the app to the Reader's document. */
export type ReaderCommand =
  | { type: 'setVariables'; variables: string }
  | { type: 'setFontFaces'; fontFaces: string }
  | { type: 'showImage'; url: string; dataUri: string }
  | { type: 'showImageFailure'; url: string; message: string }
  | { type: 'retryImages' }
  | { type: 'scrollToOffset'; textOffset: number }
  | { type: 'setHighlights'; highlights: Highlight[] }
  | { type: 'scrollToHighlight'; noteId: string }
  | { type: 'setSummaries'; summaries: { id: string; text: string }[] }
  | { type: 'clearSelection' }
  | { type: 'closeFootnote' }
  | { type: 'find'; query: string }
  | { type: 'stepMatch'; step: 1 | -1 };

const headingSchema = v.object({ title: v.string(), level: v.number(), textOffset: v.number() });
export type ArticleHeading = v.InferOutput<typeof headingSchema>;

/** Messages from the Reader's document to the app. */
export const readerEventSchema = v.variant('type', [
  v.object({ type: v.literal('ready'), headings: v.array(headingSchema) }),
  v.object({ type: v.literal('position'), textOffset: v.number(), progress: v.number() }),
  v.object({ type: v.literal('controlsVisibility'), isVisible: v.boolean() }),
  v.object({ type: v.literal('footnoteVisibility'), isVisible: v.boolean() }),
  v.object({ type: v.literal('imageRequest'), url: v.string() }),
  v.object({ type: v.literal('imagePress'), url: v.string(), alt: v.string() }),
  v.object({ type: v.literal('linkPress'), url: v.string() }),
  v.object({ type: v.literal('selection'), anchor: v.nullable(passageAnchorSchema) }),
  v.object({ type: v.literal('highlightPress'), noteId: v.string() }),
  v.object({ type: v.literal('highlightNotFound') }),
  v.object({ type: v.literal('summaryPress'), summaryId: v.string() }),
  v.object({ type: v.literal('findResult'), matchCount: v.number(), matchIndex: v.number() }),
  shortcutMessageSchema,
]);
export type ReaderEvent = v.InferOutput<typeof readerEventSchema>;

export interface ReaderScriptOptions {
  articleUrl: string;
  initialTextOffset: number;
}
