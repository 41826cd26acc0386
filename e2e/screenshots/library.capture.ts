import type { Page } from '@playwright/test';

import {
  getArticle,
  getButton,
  getLibraryRows,
  launchApp,
  openTab,
  pressDialogButton,
} from '@/e2e/support/app';
import {
  getPill,
  openRowMenu,
  openSampleLibrary,
  searchLibrary,
  submitNewFolder,
  swipeRow,
} from '@/e2e/support/library';

import { captureAtAllWidths, captureState } from './captureState';

const LONG_FOLDER_NAME = 'Everything worth reading twice about rivers, tides and boats';

function inSampleLibrary(reachState: (page: Page) => Promise<unknown>) {
  return async (page: Page) => {
    await openSampleLibrary(page);
    await reachState(page);
  };
}

async function openSecondArticle(page: Page) {
  await getLibraryRows(page).nth(1).click();
  await getArticle(page).getByRole('article').waitFor();
}

captureState('library-empty', async (page) => {
  await launchApp(page);
  await openTab(page, 'Library');
});

captureState('library-no-folders', async (page) => {
  await launchApp(page);
  await openTab(page, 'Library');
  await getButton(page, 'Folders').click();
});

captureAtAllWidths('library', (page) => openSampleLibrary(page));
captureAtAllWidths('library-open-article', inSampleLibrary(openSecondArticle));

captureState(
  'library-narrowed-window',
  inSampleLibrary(async (page) => {
    await page.setViewportSize({ width: 1280, height: 800 });
    await page.getByText('Choose an article to read.').waitFor();
    await openSecondArticle(page);
    await page.setViewportSize({ width: 390, height: 844 });
  })
);

captureState(
  'library-swipe',
  inSampleLibrary((page) => swipeRow(page, getLibraryRows(page).nth(1)))
);
captureState('library-row-menu', inSampleLibrary(openRowMenu));

for (const action of ['Move', 'Delete']) {
  captureState(
    `library-${action.toLowerCase()}`,
    inSampleLibrary(async (page) => {
      await openRowMenu(page);
      await pressDialogButton(page, action);
      await getButton(page, /^(New Folder|Undo)$/).waitFor();
    })
  );
}

captureAtAllWidths(
  'library-selection',
  inSampleLibrary(async (page) => {
    await getButton(page, 'Select articles').click();
    for (const rowIndex of [0, 1]) await page.getByRole('checkbox').nth(rowIndex).click();
  })
);

captureState(
  'library-filter-menu',
  inSampleLibrary((page) => getButton(page, 'Filter').click())
);

captureState(
  'library-filtered',
  inSampleLibrary(async (page) => {
    await getButton(page, 'Filter').click();
    await page.getByRole('radio', { name: 'In progress' }).click();
  })
);

captureAtAllWidths(
  'library-search',
  inSampleLibrary((page) => searchLibrary(page, 'quiet cafe'))
);

captureState(
  'library-no-results',
  inSampleLibrary(async (page) => {
    await getPill(page, 'Favorites').click();
    await searchLibrary(page, 'zeppelin');
  })
);

captureState('library-indexing', async (page) => {
  await openSampleLibrary(page, 400, '&searchIndex=slow');
  await page.getByText(/^[1-9]\d+ of 400$/).waitFor();
});

captureState('library-index-failed', (page) => openSampleLibrary(page, 24, '&searchIndex=failing'));

captureAtAllWidths(
  'library-folders',
  inSampleLibrary(async (page) => {
    await submitNewFolder(page, LONG_FOLDER_NAME);
    await getButton(page, 'Options for folder Maps').waitFor();
  })
);

captureState(
  'library-folder-menu',
  inSampleLibrary(async (page) => {
    await getButton(page, 'Folders').click();
    await pressDialogButton(page, 'Options for folder Maps');
    await getButton(page, 'Rename').waitFor();
  })
);

captureState(
  'library-folder-name-error',
  inSampleLibrary((page) => submitNewFolder(page, 'maps'))
);

captureState(
  'library-folder-discard',
  inSampleLibrary(async (page) => {
    await submitNewFolder(page, 'maps');
    await pressDialogButton(page, 'Dismiss');
  })
);

captureState(
  'library-empty-folder',
  inSampleLibrary(async (page) => {
    await submitNewFolder(page, 'Recipes');
    await pressDialogButton(page, /^Recipes/);
    await page.getByText('This folder is empty.').waitFor();
  })
);
