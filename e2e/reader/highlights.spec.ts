import { expect, getArticle, getButton, openTab, returnHome, test } from '@/e2e/support/app';
import { convertFixture, createParagraphs } from '@/e2e/support/fixtureSite';
import { saveSelectionAsNote, selectText } from '@/e2e/support/selection';

const FILLER_HTML = createParagraphs(4);

test('marks a passage across paragraphs and inline markup', async ({ page }) => {
  await convertFixture(
    page,
    `${FILLER_HTML}<p>Red sails <em>at dusk</em>.</p><p>Blue hulls at dawn.</p>${FILLER_HTML}`
  );
  await selectText(page, 'sails', 'Blue');

  await saveSelectionAsNote(page);

  await expect(getArticle(page).locator('mark')).toHaveText(['sails ', 'at dusk', '.', 'Blue']);
});

test.describe('with the second "boat" marked', () => {
  test.beforeEach(async ({ page }) => {
    await convertFixture(page, `${FILLER_HTML}<p>Red boat. Blue boat.</p>${FILLER_HTML}`);
    await selectText(page, 'boat');
    await saveSelectionAsNote(page, 'The blue one');
  });

  test('opens the note when its mark is tapped', async ({ page }) => {
    await getArticle(page).locator('mark').click();

    await expect(page.getByLabel('Comment')).toHaveValue('The blue one');
  });

  test('keeps the mark on the same word after a new conversion', async ({ page }) => {
    await convertFixture(page, `${FILLER_HTML}<p>New boat. Red boat. Blue boat.</p>${FILLER_HTML}`);

    const textBeforeMark = await getArticle(page)
      .locator('mark')
      .evaluate((mark) => mark.previousSibling?.textContent);
    expect(textBeforeMark).toBe('New boat. Red boat. Blue ');
  });

  test('keeps the note, and says so, when the passage is gone', async ({ page }) => {
    await convertFixture(page, FILLER_HTML + FILLER_HTML);
    await returnHome(page);
    await openTab(page, 'Notebook');

    await getButton(page, 'Open Source').click();

    await expect(page.getByRole('alert')).toContainText('no longer in this article');
  });
});
