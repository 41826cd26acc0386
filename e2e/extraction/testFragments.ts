import { expect, test } from '@playwright/test';

import { sanitizeArticleHtml } from '@/lib/article/sanitizeArticleHtml';

import { convertFragment, STORY_URL } from './convertPage';

interface FragmentCase {
  title: string;
  html: string;
  expectedHtml: string;
}

/** Declares, for each case, a test that `html` converts to `expectedHtml` and survives sanitizing. */
export function testFragments(cases: FragmentCase[]): void {
  for (const { title, html, expectedHtml } of cases) {
    test(title, async ({ page }) => {
      const convertedHtml = await convertFragment(page, html);

      expect(convertedHtml).toBe(expectedHtml);
      expect(sanitizeArticleHtml(convertedHtml, STORY_URL).replaceAll(' />', '>')).toBe(
        expectedHtml
      );
    });
  }
}
