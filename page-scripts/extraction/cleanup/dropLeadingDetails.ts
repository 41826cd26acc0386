import type { ExtractedArticle } from '@/lib/article/extractionProtocol';
import { normalizeWords } from '@/page-scripts/extraction/text';
import { HEADING_TAGS, type PageNode } from '@/page-scripts/extraction/tree/PageNode';

import { getBlockText, isMostlyLinks, isRichBlock } from './blockText';

const MAX_DETAIL_LENGTH = 100;
const MAX_DATE_LINE_LENGTH = 60;
const MAX_HEADER_BLOCK_COUNT = 15;
/** Prose past the length of a standfirst means that the text has begun. */
const MAX_HEADER_PROSE_LENGTH = 300;
const SENTENCE_END = /[.!?…。！？”"」]$/;
const DATE_OR_DURATION =
  /\d(?:\w\w)? (?:\S+ )?20\d\d\b|\b20\d\d \d\d? \d|\d ?min(?:ute)?s? read|\d \w+ ago\b/;
const DETAIL_LABEL = /^(?:(?:\w+ )?by|published|(?:last )?updated|author|share|home)(?: on)?$/;

type PrintedMetadata = Pick<ExtractedArticle, 'title' | 'byline' | 'siteName'>;

function isDetail(block: PageNode, [title, byline, siteName]: string[]): boolean {
  if (isRichBlock(block)) return false;
  if (!HEADING_TAGS.has(block.tag) && isMostlyLinks(block) && block.proseLength === 0) return true;
  if (block.textLength > MAX_DETAIL_LENGTH + title.length) return false;

  const text = getBlockText(block);
  const words = normalizeWords(text);
  if (words === '' || words === title || words === siteName) return true;
  if (words.length > MAX_DETAIL_LENGTH || SENTENCE_END.test(text)) return false;
  return (
    (byline !== '' && words.includes(byline)) ||
    DETAIL_LABEL.test(words) ||
    (block.tag === 'p' && words.length <= MAX_DATE_LINE_LENGTH && DATE_OR_DURATION.test(words))
  );
}

/** Drops the title, byline, date and breadcrumbs before the text, as the Reader prints its own. */
export function dropLeadingDetails(
  blocks: PageNode[],
  { title, byline, siteName }: PrintedMetadata
): PageNode[] {
  const printedWords = [title, byline ?? '', siteName ?? ''].map(normalizeWords);
  let proseLength = 0;
  return blocks.filter((block, index) => {
    if (proseLength > MAX_HEADER_PROSE_LENGTH || index >= MAX_HEADER_BLOCK_COUNT) return true;
    if (isDetail(block, printedWords)) return false;
    proseLength += block.proseLength;
    return true;
  });
}
