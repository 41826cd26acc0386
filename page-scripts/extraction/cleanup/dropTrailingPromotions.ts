import { normalizeWords } from '@/page-scripts/extraction/text';
import { HEADING_TAGS, type PageNode } from '@/page-scripts/extraction/tree/PageNode';

import { getBlockText, isMostlyLinks, isRichBlock, SOURCES_LABELS } from './blockText';

const MAX_LABEL_LENGTH = 50;
const MAX_NOTICE_LENGTH = 400;

/** The largest share of the text that may be dropped from its end. */
const MAX_DROPPED_SHARE = 0.25;

// These are tested against normalized words.
const CLOSING_HEADING =
  /^(?:(?:related|similar|recent|popular|latest|recommended|more|other) (?:posts?|articles?|stories|news|content|reading|blogs?)(?: .*)?|related|you (?:may|might) (?:also )?(?:like|enjoy)|read (?:next|more)|up next|(?:about|meet) the authors?|share this(?: \w+)?|leave a (?:comment|reply)|was this \w+ helpful|how useful was this \w+)$/;
const APPEAL =
  /\b(?:newsletters?|subscribe|subscription|sign up|follow (?:\S+ ){1,6}(?:on|at)|(?:on|via) (?:twitter|facebook|instagram)|affiliate links?|originally (?:appeared|published))\b/;
const NOTICE =
  /^(?:copyright|(?:additional )?reporting by|filed under|tags|(?:\d+ )?comments?$|share$|pin (?:it|this))\b|all rights reserved|contributed (?:reporting|to this)/;

/** Returns the index of the first block that is within MAX_DROPPED_SHARE of the end. */
function findTailIndex(blocks: PageNode[]): number {
  let remainingLength =
    blocks.reduce((length, block) => length + block.textLength, 0) * MAX_DROPPED_SHARE;
  let index = blocks.length;
  while (index > 1 && blocks[index - 1].textLength <= remainingLength) {
    remainingLength -= blocks[--index].textLength;
  }
  return index;
}

function getLabel(block: PageNode): string {
  return block.textLength <= MAX_LABEL_LENGTH ? normalizeWords(getBlockText(block)) : '';
}

function isPromotion(block: PageNode, byline: string | null): boolean {
  if (isRichBlock(block)) return false;
  if (block.tag === 'hr' || HEADING_TAGS.has(block.tag)) return true;
  if (isMostlyLinks(block) && block.proseLength === 0) return true;
  if (block.textLength > MAX_NOTICE_LENGTH) return false;

  const text = getBlockText(block);
  const words = normalizeWords(text);
  return (
    (text.length <= MAX_LABEL_LENGTH && text.endsWith(':')) ||
    text.startsWith('©') ||
    (byline !== null && words.startsWith(`${normalizeWords(byline)} is `)) ||
    NOTICE.test(words) ||
    (block.linkTextLength > 0 && APPEAL.test(words))
  );
}

/** Drops the links, appeals, notices and empty sections that follow the end of the text. */
export function dropTrailingPromotions(blocks: PageNode[], byline: string | null): PageNode[] {
  const tailIndex = findTailIndex(blocks);
  const tailLabels = blocks.slice(tailIndex).map(getLabel);
  const closingOffset = tailLabels.findIndex(
    (label) => label !== '' && CLOSING_HEADING.test(label)
  );
  const hasSources = tailLabels.some((label) => SOURCES_LABELS.has(label));

  let endIndex = closingOffset === -1 ? blocks.length : tailIndex + closingOffset;
  while (endIndex > tailIndex && isPromotion(blocks[endIndex - 1], byline)) {
    if (hasSources && isMostlyLinks(blocks[endIndex - 1])) break;
    endIndex--;
  }
  return blocks.slice(0, endIndex);
}
