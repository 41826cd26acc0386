export const READING_FILTERS = ['any', 'unread', 'inProgress', 'finished'] as const;
export type ReadingFilter = (typeof READING_FILTERS)[number];
export type ReadingStatus = Exclude<ReadingFilter, 'any'>;

/** Below 1, because readers stop before the footnotes and credits that end many articles. */
const MIN_FINISHED_PROGRESS = 0.95;

/** `progress` is the scrolled fraction, or `undefined` for an article without a position. */
export function getReadingStatus(progress = 0): ReadingStatus {
  if (progress >= MIN_FINISHED_PROGRESS) return 'finished';
  return progress > 0 ? 'inProgress' : 'unread';
}
