import type { Page } from '@playwright/test';

import { getArticle, getButton, pressDialogButton } from './app';

/** Returns the window coordinates of the start or the end of the last occurrence of `text`. */
async function locateTextEdge(page: Page, text: string, edge: 'start' | 'end') {
  const element = getArticle(page).getByText(text).last();
  const box = (await element.boundingBox())!;
  const offset = await element.evaluate(
    (parent, options) => {
      const node = [...parent.childNodes].find((child) =>
        child.textContent?.includes(options.text)
      )!;
      const range = document.createRange();
      range.setStart(
        node,
        node.textContent!.lastIndexOf(options.text) +
          (options.edge === 'end' ? options.text.length : 0)
      );
      const [caret] = range.getClientRects();
      const origin = parent.getBoundingClientRect();
      return { x: caret.x - origin.x, y: caret.y + caret.height / 2 - origin.y };
    },
    { text, edge }
  );
  return [box.x + offset.x, box.y + offset.y] as const;
}

/** Drags the mouse from the start of `firstText` to the end of `lastText`. */
export async function selectText(page: Page, firstText: string, lastText = firstText) {
  await getArticle(page)
    .getByText(firstText)
    .last()
    .evaluate(async (element) => {
      await document.fonts.ready;
      element.scrollIntoView({ block: 'center' });
    });
  await page.mouse.move(...(await locateTextEdge(page, firstText, 'start')));
  await page.mouse.down();
  await page.mouse.move(...(await locateTextEdge(page, lastText, 'end')), { steps: 4 });
  await page.mouse.up();
}

export async function saveSelectionAsNote(page: Page, comment = '') {
  await getButton(page, 'Save to Notebook').click();
  await page.getByLabel('Comment').fill(comment);
  await pressDialogButton(page, 'Save');
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}
