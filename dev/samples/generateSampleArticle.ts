import { createArticleId } from '@/lib/article/createArticleId';
import { estimateReadingMinutes } from '@/lib/article/estimateReadingMinutes';
import type { ArticleContent } from '@/lib/records/article';
import type { CryptoProvider } from '@/lib/services/CryptoProvider';
import { serializeBody } from '@/lib/storage/articleBodyFiles';

import { createRandom } from './createRandom';
import { generateName, TEXT_GENERATORS } from './sampleText';

const SITES = [
  { siteName: 'Tidewater', hostname: 'tidewater.example' },
  { siteName: 'Field Notes', hostname: 'fieldnotes.example' },
  { siteName: 'The Long Way', hostname: 'longway.example' },
  { siteName: 'Workbench', hostname: 'workbench.example' },
];
const PARAGRAPHS_PER_SECTION = 6;
const JAPANESE_ARTICLE_INTERVAL = 50;

/** Returns the same article for the same index: 2,000 to 20,000 characters, about 6,000 on average. */
export async function generateSampleArticle(
  articleIndex: number,
  crypto: CryptoProvider
): Promise<ArticleContent> {
  const random = createRandom(articleIndex);
  const { siteName, hostname } = SITES[articleIndex % SITES.length];
  const url = `https://${hostname}/articles/${articleIndex}`;
  const leadImageUrl = articleIndex % 7 === 6 ? null : `${url}/lead.svg`;

  const language = (articleIndex + 1) % JAPANESE_ARTICLE_INTERVAL === 0 ? 'ja' : 'en';
  const { generateParagraph, generateTitle } = TEXT_GENERATORS[language];
  const paragraphCount = 5 + Math.floor(random.nextFraction() ** 3 * 45);
  const paragraphs = Array.from({ length: paragraphCount }, () => generateParagraph(random));
  const blocks = paragraphs.map((paragraph, index) => {
    const startsSection = index > 0 && index % PARAGRAPHS_PER_SECTION === 0;
    return `${startsSection ? `<h2>${generateTitle(random)}</h2>` : ''}<p>${paragraph}</p>`;
  });
  if (leadImageUrl)
    blocks.unshift(
      `<figure><img src="${leadImageUrl}" alt="Hills under a low sun" width="800" height="400" /></figure>`
    );

  const text = paragraphs.join('\n');
  const body = { contentHtml: blocks.join(''), chapterLinks: [] };
  return {
    body,
    metadata: {
      id: await createArticleId(url, crypto),
      url,
      title: generateTitle(random),
      byline: articleIndex % 5 === 4 ? null : `${generateName(random)} desk`,
      siteName,
      language,
      textDirection: 'ltr',
      publishedAt: null,
      leadImageUrl,
      readingMinutes: estimateReadingMinutes(text),
      textLength: text.length,
      contentHash: await crypto.computeDigest(serializeBody(body)),
    },
  };
}
