import type { ArticleHeading } from '@/lib/reader/readerProtocol';
import { normalizeTitle } from '@/lib/text/normalizeTitle';

import type { TextIndex } from './TextIndex';

export function listHeadings(index: TextIndex): ArticleHeading[] {
  return [...index.root.querySelectorAll('h1, h2, h3')]
    .map((heading) => ({
      title: normalizeTitle(heading.textContent),
      level: Number(heading.localName.slice(1)),
      textOffset: index.getTextOffset(heading, 0),
    }))
    .filter(({ title }) => title !== '');
}
