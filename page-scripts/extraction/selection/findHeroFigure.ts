import { isBefore } from '@/page-scripts/extraction/isBefore';
import { readImageSource, type ImageSource } from '@/page-scripts/extraction/markup/images';
import { getNames } from '@/page-scripts/extraction/text';
import {
  createNode,
  findNodes,
  listChildNodes,
  type PageNode,
} from '@/page-scripts/extraction/tree/PageNode';

const MIN_HERO_WIDTH_PX = 400;
const MIN_FILE_STEM_LENGTH = 6;
/** Only the images nearest to the start of the text are considered. */
const MAX_CANDIDATE_COUNT = 6;
const HERO_NAME = /hero|featured|lead|cover|post-image/;
const ORNAMENT_NAME = /logo|icon|avatar|badge|author|rounded-full/;

interface Candidate {
  image: PageNode;
  /** The innermost ancestor of `image` that has text. */
  wrapper: PageNode;
}

/** Returns the part of an image's file name that its resized copies share. */
function getFileStem(url: string): string {
  const [path] = url.split('?');
  return path.slice(path.lastIndexOf('/') + 1).replace(/(?:-\d+x\d+|-scaled)?\.\w+$/, '');
}

function collectImagesBefore(
  parent: PageNode,
  end: Element,
  wrapper: PageNode,
  candidates: Candidate[]
): Candidate[] {
  for (const node of listChildNodes(parent)) {
    if (node.element === end) break;
    if (node.tag === 'img') candidates.push({ image: node, wrapper });
    else if (node.mediaCount > 0)
      collectImagesBefore(node, end, node.textLength > 0 ? node : wrapper, candidates);
    if (node.element.contains(end)) break;
  }
  return candidates;
}

function isPicture(image: Element, { src, width }: ImageSource): boolean {
  const names = `${getFileStem(src)} ${getNames(image)}`.toLowerCase();
  return !(Number(width) < MIN_HERO_WIDTH_PX) && !ORNAMENT_NAME.test(names);
}

function isProminentInHeader(
  image: Element,
  { width }: ImageSource,
  titleHeading: Element
): boolean {
  const isInHeader =
    isBefore(titleHeading, image) || titleHeading.closest('article')?.contains(image);
  if (!isInHeader || image.closest('a')) return false;
  const names = `${getNames(image)} ${getNames(image.parentElement ?? image)}`.toLowerCase();
  return (
    width !== undefined ||
    image.matches('figure *, picture *, [srcset], [width="100%"]') ||
    HERO_NAME.test(names)
  );
}

/**
 * Returns the picture that heads the article from outside `firstSection`, with its caption: the
 * image that the page also offers to social networks, or else a prominent one by the headline.
 */
export function findHeroFigure(
  page: PageNode,
  firstSection: PageNode,
  titleHeading: Element | null,
  leadImageUrl: string | null
): PageNode | null {
  if (page === firstSection) return null;
  const pictures = collectImagesBefore(page, firstSection.element, page, [])
    .slice(-MAX_CANDIDATE_COUNT)
    .flatMap((candidate) => {
      const source = readImageSource(candidate.image.element);
      return source && isPicture(candidate.image.element, source) ? [{ ...candidate, source }] : [];
    });

  const leadStem = getFileStem(leadImageUrl ?? '');
  const hero =
    pictures.find(
      ({ source }) => leadStem.length >= MIN_FILE_STEM_LENGTH && source.src.includes(leadStem)
    ) ??
    pictures.find(
      ({ image, source }) =>
        titleHeading && isProminentInHeader(image.element, source, titleHeading)
    );
  if (!hero) return null;

  const { image, wrapper } = hero;
  const captions =
    wrapper.proseLength > 0 ? [] : findNodes(wrapper, ({ tag }) => tag === 'figcaption');
  return createNode(image.element, 'figure', [image, ...captions.slice(0, 1)]);
}
