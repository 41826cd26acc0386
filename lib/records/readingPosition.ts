import * as v from 'valibot';

export const readingPositionSchema = v.object({
  articleId: v.string(),
  /** Offset in the article's text of the first visible character. */
  textOffset: v.number(),
  /** Scrolled fraction, from 0 to 1. */
  progress: v.number(),
});
export type ReadingPosition = v.InferOutput<typeof readingPositionSchema>;
