import { isSiteLink } from '@/page-scripts/extraction/selection/isSiteLink';
import { createPhraseSet, normalizeWords } from '@/page-scripts/extraction/text';
import { findNodes, HEADING_TAGS, type PageNode } from '@/page-scripts/extraction/tree/PageNode';

import { getBlockText, isMostlyLinks, isRichBlock, SOURCES_LABELS } from './blockText';

const MAX_LABEL_LENGTH = 40;
const MAX_CROSS_LINK_LENGTH = 250;
const INTERFACE_LABELS = createPhraseSet(`
  ad, advert, advertisement, sponsored, anzeige, werbung, publicité, publicidad, publicidade,
  pubblicità, iklan, реклама, 广告, 広告, 광고, article continues below, story continues below,
  continue reading, continue reading below, advertisement continue reading below, show more,
  show less, read more, caption, show caption, hide caption, back to top, table of contents
`);
const CROSS_LINK_LABELS = createPhraseSet(`
  related, related article, related articles, related post, related reading, related story, read,
  read more, read also, read next, also read, also see, see also, see more, recommended, more,
  don t miss, you may also like, you might also like, lesen sie auch, lire aussi, à lire aussi,
  lee también, leia também, leggi anche, baca juga, читайте также
`);
const SLIDE_COUNTER = /^(?:image |photo |slide )?\d+ ?of ?\d+$/;

/** Returns whether `block` is a paragraph that only links to another of the site's pages. */
function isLoneSiteLink(block: PageNode): boolean {
  const isOnlyLinks =
    block.tag === 'p' && block.mediaCount === 0 && block.linkTextLength === block.textLength;
  return isOnlyLinks && findNodes(block, ({ tag }) => tag === 'a').every(isSiteLink);
}

function isInterruption(block: PageNode): boolean {
  if (block.tag !== 'p' && isRichBlock(block)) return false;
  if (isMostlyLinks(block) && block.textLength <= MAX_CROSS_LINK_LENGTH) {
    const [label] = getBlockText(block).split(':');
    if (CROSS_LINK_LABELS.has(normalizeWords(label)) || isLoneSiteLink(block)) return true;
  }
  if (block.textLength > MAX_LABEL_LENGTH) return false;
  const words = normalizeWords(getBlockText(block));
  return INTERFACE_LABELS.has(words) || SLIDE_COUNTER.test(words);
}

/** The notes that stood under such a heading have moved to the end. */
function isEmptyNotesHeading(block: PageNode, nextBlock: PageNode | undefined): boolean {
  return (
    HEADING_TAGS.has(block.tag) &&
    nextBlock?.tag === block.tag &&
    SOURCES_LABELS.has(normalizeWords(getBlockText(block)))
  );
}

/** Drops labels such as "Advertisement" and links such as "Read also: …" between paragraphs. */
export function dropInterruptions(blocks: PageNode[]): PageNode[] {
  return blocks.filter(
    (block, index) => !isInterruption(block) && !isEmptyNotesHeading(block, blocks[index + 1])
  );
}
