import type { Page } from '@playwright/test';

import {
  convertAddress,
  getArticle,
  getButton,
  launchApp,
  openTab,
  pressDialogButton,
} from '@/e2e/support/app';
import { saveSelectionAsNote, selectText } from '@/e2e/support/selection';

import { captureAtAllWidths, captureState } from './captureState';

async function openNotebook(page: Page, query = '?library=24') {
  await launchApp(page, query);
  await openTab(page, 'Notebook');
}

async function selectPassage(page: Page, query = '') {
  await launchApp(page, query);
  await convertAddress(page);
  await page.getByRole('alert').waitFor({ state: 'hidden' });
  await selectText(page, 'A table tells', 'has allowed.');
}

async function summarizePassage(page: Page, query = '') {
  await selectPassage(page, query);
  await getButton(page, 'Summarize').click();
}

async function typeComment(page: Page, comment: string) {
  await selectPassage(page);
  await getButton(page, 'Save to Notebook').click();
  await page.getByLabel('Comment').fill(comment);
}

captureState('notebook-empty', (page) => openNotebook(page, ''));
captureAtAllWidths('notebook', (page) => openNotebook(page));

captureState('notebook-no-results', async (page) => {
  await openNotebook(page);
  await page.getByRole('searchbox').fill('zeppelin');
});

captureState('notebook-menu', async (page) => {
  await openNotebook(page);
  await getButton(page, 'Note options').first().click();
});

captureState('notebook-undo', async (page) => {
  await openNotebook(page);
  await getButton(page, 'Note options').first().click();
  await pressDialogButton(page, 'Delete');
});

captureAtAllWidths('note-selection', (page) => selectPassage(page));
captureAtAllWidths('note-comment', (page) =>
  typeComment(page, 'Good opening for the essay on models and local knowledge.')
);
captureState('note-too-long', (page) => typeComment(page, 'A very long thought. '.repeat(250)));

captureState('note-discard', async (page) => {
  await typeComment(page, 'Half a thought');
  await pressDialogButton(page, 'Dismiss');
});

captureState('note-highlight', async (page) => {
  await selectPassage(page);
  await saveSelectionAsNote(page);
});

captureState('summary', (page) => summarizePassage(page));
captureState('summary-loading', (page) => summarizePassage(page, '?summarizer=slow'));
captureState('summary-error', (page) => summarizePassage(page, '?summarizer=failing'));

captureState('summary-saved', async (page) => {
  await summarizePassage(page);
  await pressDialogButton(page, 'Save');
  await getArticle(page).getByRole('button').click();
  await page.getByRole('alert').waitFor({ state: 'hidden' });
});
