import { MIN_ARTICLE_TEXT_LENGTH } from '@/constants/limits';

import { assertTextWithinLimit } from './assertPageWithinLimits';
import { listBlocks } from './blocks/listBlocks';
import { dropInterruptions } from './cleanup/dropInterruptions';
import { dropLeadingDetails } from './cleanup/dropLeadingDetails';
import { dropTrailingPromotions } from './cleanup/dropTrailingPromotions';
import { getBlockText } from './cleanup/blockText';
import type { ConvertedPage } from './ConvertedPage';
import { Endnotes } from './footnotes/Endnotes';
import { findFootnotes } from './footnotes/findFootnotes';
import { findFragmentTargets, FragmentLinks } from './markup/fragmentLinks';
import { MarkupWriter } from './markup/MarkupWriter';
import { readLanguage } from './metadata/readLanguage';
import { readMetadata } from './metadata/readMetadata';
import { findContentRoot } from './selection/findContentRoot';
import { findHeroFigure } from './selection/findHeroFigure';
import { removeBoilerplate } from './selection/removeBoilerplate';
import { removeLinkBlocks } from './selection/removeLinkBlocks';
import { removePrompts } from './selection/removePrompts';
import { removeRepeatedSections } from './selection/removeRepeatedSections';
import { removeTeasers } from './selection/removeTeasers';
import { removeTextBeforeTitle } from './selection/removeTextBeforeTitle';
import { selectSections } from './selection/selectSections';
import { buildPageTree } from './tree/buildPageTree';
import { createNode, type PageNode } from './tree/PageNode';

/** Returns the text of the first blocks that together reach MIN_ARTICLE_TEXT_LENGTH. */
function readOpeningText(blocks: PageNode[]): string {
  let text = '';
  for (let index = 0; index < blocks.length && text.length < MIN_ARTICLE_TEXT_LENGTH; index++) {
    text += getBlockText(blocks[index]);
  }
  return text;
}

/** Runs the steps of docs/conversion.md, or returns `null` when they leave too little text. */
export function convertPrunedPage(document: Document): ConvertedPage | null {
  const { titleHeading, ...metadata } = readMetadata(document);
  const fragmentTargets = findFragmentTargets(document);
  const footnotes = findFootnotes(fragmentTargets);

  let page = buildPageTree(document.body, footnotes.excludedElements, titleHeading);
  page = removeBoilerplate(page);
  page = removeTeasers(page);
  page = removeTextBeforeTitle(page, titleHeading);
  page = removeRepeatedSections(page);
  const root = findContentRoot(page, titleHeading);
  assertTextWithinLimit(root.proseLength);
  const sections = selectSections(page, root, titleHeading)
    .map(removeLinkBlocks)
    .map(removePrompts);
  if (sections.length === 0) return null;

  let blocks = listBlocks(createNode(root.element, 'div', sections));
  blocks = dropInterruptions(blocks);
  blocks = dropLeadingDetails(blocks, metadata);
  blocks = dropTrailingPromotions(blocks, metadata.byline);
  const openingText = readOpeningText(blocks);
  if (openingText.length < MIN_ARTICLE_TEXT_LENGTH) return null;

  const hero = findHeroFigure(page, sections[0], titleHeading, metadata.leadImageUrl);
  const fragmentLinks = new FragmentLinks(fragmentTargets, footnotes.links);
  const writer = new MarkupWriter(fragmentLinks, new Endnotes(footnotes));
  const contentHtml = writer.writeArticle(hero ? [hero, ...blocks] : blocks);
  return { ...metadata, ...readLanguage(root.element, openingText), contentHtml };
}
