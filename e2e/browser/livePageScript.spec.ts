import type { Page } from '@playwright/test';

import { expect, test } from '@/e2e/support/app';
import { livePageScript } from '@/generated/livePageScript';
import { createScriptCall } from '@/lib/webView/createScriptCall';

function injectScript(page: Page, isBackground: boolean) {
  return page.evaluate(createScriptCall(livePageScript, { isBackground }));
}

async function countOpenedDialogs(page: Page): Promise<number> {
  let dialogCount = 0;
  page.on('dialog', (dialog) => {
    dialogCount++;
    void dialog.dismiss();
  });
  await page.evaluate('alert("a"); confirm("b"); prompt("c")');
  return dialogCount;
}

test.beforeEach(({ page }) =>
  page.setContent(`<title>Tides</title><video></video><script>
    var messages = [];
    var ReactNativeWebView = { postMessage: (data) => messages.push(JSON.parse(data)) };
  </script>`)
);

test('reports the document once when it is injected twice', async ({ page }) => {
  await injectScript(page, false);
  await injectScript(page, false);

  expect(await page.evaluate('messages')).toEqual([
    { type: 'documentStart' },
    { type: 'title', title: 'Tides' },
  ]);
});

test('a visible page keeps its dialogs', async ({ page }) => {
  await injectScript(page, false);

  expect(await countOpenedDialogs(page)).toBe(3);
});

test('a background page opens no dialog', async ({ page }) => {
  await injectScript(page, true);

  expect(await countOpenedDialogs(page)).toBe(0);
});

test('a background page cannot play media', async ({ page }) => {
  await injectScript(page, true);

  await page.evaluate('document.querySelector("video").play().catch(() => {})');

  await expect(page.locator('video')).toHaveJSProperty('paused', true);
  await expect(page.locator('video')).toHaveJSProperty('muted', true);
});
