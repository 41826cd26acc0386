import type { Page } from '@playwright/test';

import {
  expect,
  getArticle,
  getButton,
  launchApp,
  openSavedArticle,
  test,
} from '@/e2e/support/app';
import { convertFixture, createParagraphs, FIXTURE_TITLE } from '@/e2e/support/fixtureSite';
import { setTextSize } from '@/e2e/support/reader';

/** Just below the header. */
const TOP_Y = 66;

const getParagraph = (page: Page) => getArticle(page).getByText('Paragraph 40.');

async function expectParagraphAtTop(page: Page) {
  await expect
    .poll(async () => Math.abs((await getParagraph(page).boundingBox())!.y - TOP_Y))
    .toBeLessThan(8);
}

test.beforeEach(async ({ page }) => {
  await convertFixture(page, createParagraphs(80));
  await getParagraph(page).evaluate(async (paragraph, topY) => {
    await document.fonts.ready;
    scrollBy(0, paragraph.getBoundingClientRect().top - topY);
  }, TOP_Y);
  await page.waitForFunction(() =>
    /"textOffset":[1-9]/.test(localStorage.getItem('pagewren:readingPositions') ?? '')
  );
});

for (const textSize of [12, 24]) {
  test(`keeps the paragraph at the top when the text size becomes ${textSize}`, async ({
    page,
  }) => {
    await getButton(page, 'Reader settings').click();

    await setTextSize(page, textSize);

    await expectParagraphAtTop(page);
  });
}

test('reopens at the same paragraph after a new text size and a kill', async ({ page }) => {
  await getButton(page, 'Reader settings').click();
  await setTextSize(page, 24);

  await launchApp(page);
  await openSavedArticle(page, FIXTURE_TITLE);

  await expectParagraphAtTop(page);
});

test('keeps the paragraph at the top after a rotation', async ({ page }) => {
  await page.setViewportSize({ width: 844, height: 390 });

  await expectParagraphAtTop(page);
});

test('hides the controls on scrolling down and shows them on scrolling up', async ({ page }) => {
  await page.mouse.move(200, 400);

  await page.mouse.wheel(0, 300);
  await expect(getButton(page, 'Reader settings')).not.toBeInViewport();

  await page.mouse.wheel(0, -100);
  await expect(getButton(page, 'Reader settings')).toBeInViewport();
});
