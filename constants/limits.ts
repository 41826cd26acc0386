export const BYTES_PER_MEGABYTE = 1_000_000;

export const MAX_URL_LENGTH = 8_192;
export const MAX_TITLE_LENGTH = 300;

export const MAX_PAGE_ELEMENT_COUNT = 200_000;
export const MAX_PAGE_DEPTH = 512;
export const MIN_ARTICLE_TEXT_LENGTH = 500;
export const MAX_CONTENT_HTML_LENGTH = 5_000_000;
export const MAX_CHAPTER_LINK_COUNT = 5_000;

export const MAX_IMAGE_BYTES = 15 * BYTES_PER_MEGABYTE;
export const MAX_ARTICLE_IMAGE_BYTES = 100 * BYTES_PER_MEGABYTE;

export const MAX_FOLDER_NAME_LENGTH = 60;
export const MAX_SEARCH_QUERY_LENGTH = 200;
export const MAX_NOTE_TEXT_LENGTH = 5_000;
export const MAX_SUMMARY_INPUT_LENGTH = 20_000;

export const MAX_FAVORITE_COUNT = 1_000;
export const MAX_VISIT_COUNT = 1_000;
export const MAX_PLAYBACK_POSITION_COUNT = 1_000;
export const MAX_READING_POSITION_COUNT = 10_000;

// An export is built in memory, and HTML holds its images as one base64 string.
export const MAX_EXPORT_BOOK_BYTES = 120 * BYTES_PER_MEGABYTE;
export const MAX_EXPORT_PAGE_BYTES = 30 * BYTES_PER_MEGABYTE;

export const MAX_BACKUP_ARTICLE_COUNT = 50_000;
export const MAX_BACKUP_BYTES = 200 * BYTES_PER_MEGABYTE;
export const MAX_BACKUP_ENTRY_BYTES = 50 * BYTES_PER_MEGABYTE;
