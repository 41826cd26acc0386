// Usage: npx tsx scripts/checkEpubs.ts
// Builds the fixture books and validates each with Debian's EPUBCheck, which needs Java.
import * as fc from 'fast-check';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { SAMPLE_IMAGE_FILES, SAMPLE_IMAGES_HTML } from '@/dev/samples/sampleImageFiles';
import { createTestBook, createTestChapter, FOOTNOTE_HTML } from '@/dev/testing/exportFixtures';
import { createMalformedHtmlArbitrary } from '@/dev/testing/malformedHtml';
import { typesetFormulas } from '@/lib/article/typesetFormulas';
import { buildEpub } from '@/lib/export/buildEpub';

const EPUBCHECK_JAR = process.env.EPUBCHECK_JAR ?? '/usr/share/java/epubcheck.jar';
const SAMPLE_PAGES = ['example.org/story', 'fieldnotes.example/hedge', 'yam.example/index'];
const UNSAFE_TITLE = 'Salt & <Ice>\n"low"\u0000\u001B\uD800';
const TEX = String.raw`\sum_{k=1}^n \binom{n}{k}\,\hat{x} = \sqrt[3]{\left(\begin{matrix}a\\b\end{matrix}\right)}`;

const contents = [
  typesetFormulas(`<math display="block" alttext="${TEX}"><mtext>${TEX}</mtext></math>`),
  FOOTNOTE_HTML,
  SAMPLE_IMAGES_HTML,
  '<p>Area <script type="math/tex">r^2</script></p>',
  ...SAMPLE_PAGES.map((page) => readFileSync(`dev/public/sites/${page}.html`, 'utf8')),
  ...fc.sample(createMalformedHtmlArbitrary(), { seed: 1, numRuns: 200 }),
];

const BOOKS = {
  article: createTestBook({
    title: UNSAFE_TITLE,
    language: 'he',
    textDirection: 'rtl',
    chapters: [
      createTestChapter({
        title: UNSAFE_TITLE,
        byline: UNSAFE_TITLE,
        contentHtml: '<h2>גאות</h2>a&nbsp;b<br><img src="x.webp"><h2>שפל</h2>',
      }),
    ],
  }),
  folder: createTestBook({
    language: null,
    chapters: contents.map((contentHtml) => createTestChapter({ contentHtml })),
    images: SAMPLE_IMAGE_FILES,
  }),
};

async function main() {
  const outputDirectory = mkdtempSync(join(tmpdir(), 'pagewren-epub-'));
  try {
    for (const [name, book] of Object.entries(BOOKS)) {
      const path = join(outputDirectory, `${name}.epub`);
      writeFileSync(path, await buildEpub(book));
      execFileSync('java', ['-jar', EPUBCHECK_JAR, '--failonwarnings', path], { stdio: 'inherit' });
    }
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

void main();
