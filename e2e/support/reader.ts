import { expect, type Page } from '@playwright/test';

import { TEXT_SIZE_RANGE } from '@/constants/reader';

import { getArticle } from './app';

/** With the reader settings open, taps the text size slider at `textSize`. */
export async function setTextSize(page: Page, textSize: number) {
  const slider = page.getByRole('slider', { name: 'Text size' });
  await slider.hover();
  const { width, height } = (await slider.boundingBox())!;
  const fraction = (textSize - TEXT_SIZE_RANGE.min) / (TEXT_SIZE_RANGE.max - TEXT_SIZE_RANGE.min);
  await slider.click({ position: { x: width * fraction, y: height / 2 } });
  await expect(getArticle(page).locator('body')).toHaveCSS('font-size', `${textSize}px`);
}
