import type { Page } from '@playwright/test';

import {
  convertAddress,
  getArticle,
  getButton,
  launchApp,
  pressDialogButton,
  setOnline,
  STORY_ADDRESS,
} from '@/e2e/support/app';
import { convertFixture, createParagraphs, openFixture } from '@/e2e/support/fixtureSite';

import { captureAtAllWidths, captureState } from './captureState';

const HEDGE_ADDRESS = 'fieldnotes.example/hedge';

async function openReader(page: Page, address = STORY_ADDRESS) {
  await launchApp(page);
  await convertAddress(page, address);
  await page.getByRole('alert').waitFor({ state: 'hidden' });
}

captureAtAllWidths('reader', (page) => openReader(page));

captureAtAllWidths('reader-settings', async (page) => {
  await openReader(page);
  await getButton(page, 'Reader settings').click();
  await page.getByRole('radio', { name: 'Sepia' }).click();
});

captureState('reader-right-to-left', (page) => openReader(page, 'yam.example'));

captureState('reader-table-and-code', async (page) => {
  await openReader(page, HEDGE_ADDRESS);
  await page.mouse.move(200, 300);
  await page.mouse.wheel(0, 1_080);
});

captureState('reader-footnote', async (page) => {
  await openReader(page, HEDGE_ADDRESS);
  await getArticle(page).getByText('1', { exact: true }).first().click();
});

captureState('reader-image', async (page) => {
  await openReader(page);
  await getArticle(page).getByRole('img').first().click();
});

captureAtAllWidths('reader-raw', async (page) => {
  await openReader(page);
  await page.getByRole('radio').last().click();
});

captureState('reader-menu', async (page) => {
  await openReader(page);
  await getButton(page, 'More').click();
});

captureState('reader-find', async (page) => {
  await openReader(page);
  await getButton(page, 'More').click();
  await pressDialogButton(page, 'Find in Article');
  await page.getByRole('searchbox').fill('pilots');
});

captureAtAllWidths('reader-preview', async (page) => {
  await openReader(page);
  await getArticle(page).getByRole('link', { name: 'lay hedges' }).click();
  await getButton(page, 'Discard').waitFor();
});

captureState('reader-preview-offline', async (page) => {
  await openReader(page);
  await setOnline(page, false);
  await getArticle(page).getByRole('link', { name: 'lay hedges' }).click();
});

captureAtAllWidths('reader-chapters', async (page) => {
  await openReader(page, 'serial.example/chapter?n=12');
  await getButton(page, 'Chapters').click();
});

captureState('reader-preview-chapter', async (page) => {
  await openReader(page, 'serial.example/chapter?n=12');
  await getButton(page, 'Next').click();
  await getButton(page, 'Discard').waitFor();
});

async function followFixtureLink(page: Page, url: string) {
  await convertFixture(
    page,
    `<p>The tables are kept <a href="${url}">elsewhere</a>, in the harbour office.</p>${createParagraphs(4)}`
  );
  await page.getByRole('alert').waitFor({ state: 'hidden' });
  await getArticle(page).getByRole('link').click();
}

captureState('reader-preview-loading', (page) => followFixtureLink(page, 'https://example.org/'));
captureState('reader-preview-unreachable', (page) =>
  followFixtureLink(page, 'https://unreachable.example/')
);

captureState('reader-preview-not-article', async (page) => {
  await followFixtureLink(page, 'https://example.org/');
  await getButton(page, 'Open in Browser').waitFor();
});

captureState('reader-image-missing', (page) =>
  convertFixture(
    page,
    `${createParagraphs(1)}<img src="missing.png" alt="The harbour stairs" width="800" height="380">${createParagraphs(4)}`
  )
);

captureState('reader-replace-dialog', async (page) => {
  await convertFixture(page, createParagraphs(40));
  await openFixture(page, createParagraphs(4));
  await getButton(page, 'Convert').click();
});
