import type { Page } from '@playwright/test';

import {
  getButton,
  getLivePage,
  launchApp,
  openAddress,
  openTab,
  pressDialogButton,
  STORY_ADDRESS,
} from '@/e2e/support/app';
import {
  getRadio,
  getSiteDeleteButtons,
  openSavedSitesTab,
  typeAddress,
} from '@/e2e/support/browser';

import { captureAtAllWidths, captureState } from './captureState';

const SAMPLE_HISTORY = '?history=60';

async function showBrowser(page: Page, address = STORY_ADDRESS) {
  await launchApp(page, SAMPLE_HISTORY);
  await openAddress(page, address);
}

async function showIncognitoHome(page: Page, query = '') {
  await launchApp(page, query);
  await getRadio(page, 'Incognito').click();
}

async function showFavoriteMenu(page: Page) {
  await launchApp(page, SAMPLE_HISTORY);
  await getButton(page, 'Edit').click();
  await getButton(page, 'Edit Field Notes').click();
}

async function showSavedSites(page: Page, tabName: string, query = SAMPLE_HISTORY) {
  await launchApp(page, query);
  await openSavedSitesTab(page, tabName);
}

async function showSettings(page: Page) {
  await launchApp(page);
  await openTab(page, 'Settings');
}

captureState('home-empty', (page) => launchApp(page));
captureAtAllWidths('home-filled', (page) => launchApp(page, SAMPLE_HISTORY));
captureState('home-incognito', (page) => showIncognitoHome(page, SAMPLE_HISTORY));
captureState('home-incognito-empty', (page) => showIncognitoHome(page));
captureState('home-incognito-unsupported', (page) => launchApp(page, '?incognito=unsupported'));
captureState('home-favorite-menu', showFavoriteMenu);

captureState('home-favorite-rename', async (page) => {
  await showFavoriteMenu(page);
  await pressDialogButton(page, 'Rename');
  await page.getByLabel('Name', { exact: true }).waitFor();
});

captureState('home-suggestions', async (page) => {
  await launchApp(page, SAMPLE_HISTORY);
  await page.getByLabel('Address or search').fill('tide');
});

captureAtAllWidths('browser-page', (page) => showBrowser(page));
captureState('browser-error', (page) => showBrowser(page, 'unreachable.example'));

captureState('browser-loading', async (page) => {
  await launchApp(page);
  await page.route('**/sites/**', () => {});
  await page.getByLabel('Address or search').fill(STORY_ADDRESS);
  await getButton(page, 'Go').click();
});

captureState('browser-offline', async (page) => {
  await launchApp(page, '?offline');
  await openAddress(page, STORY_ADDRESS);
});

captureAtAllWidths('browser-incognito-http', async (page) => {
  await showIncognitoHome(page);
  await openAddress(page, 'http://fieldnotes.example/hedge');
  await getButton(page, 'Add Favorite').click();
});

captureState('browser-incognito-unsupported', async (page) => {
  await showIncognitoHome(page);
  await launchApp(page, '?incognito=unsupported');
  await openAddress(page, STORY_ADDRESS);
});

captureAtAllWidths('browser-editing', async (page) => {
  await showBrowser(page);
  await typeAddress(page, 'field');
});

captureState('browser-menu', async (page) => {
  await showBrowser(page);
  await getButton(page, 'Page options').click();
});

captureState('browser-hidden-controls', async (page) => {
  await showBrowser(page);
  await getButton(page, 'Hide Controls').click();
});

captureState('browser-external-link', async (page) => {
  await showBrowser(page, 'example.org');
  await getLivePage(page).getByRole('link', { name: 'Subscribe' }).click();
});

for (const tabName of ['Favorites', 'History', 'Watch History']) {
  const stateName = `sites-${tabName.toLowerCase().replace(' ', '-')}`;
  captureAtAllWidths(stateName, (page) => showSavedSites(page, tabName));
  captureState(`${stateName}-empty`, (page) => showSavedSites(page, tabName, ''));
}

captureState('sites-no-results', async (page) => {
  await showSavedSites(page, 'History');
  await page.getByRole('searchbox').fill('zeppelin');
});

captureState('sites-deleted', async (page) => {
  await showSavedSites(page, 'History');
  await getSiteDeleteButtons(page).first().click();
});

captureState('sites-clear-history', async (page) => {
  await showSavedSites(page, 'History');
  await getButton(page, 'Clear History').click();
});

captureAtAllWidths('settings-main', showSettings);

captureState('settings-clay-theme', async (page) => {
  await showSettings(page);
  await getRadio(page, 'Clay').click();
});

for (const rowTitle of [
  'Reader settings',
  'Search engine',
  'Clear website data',
  'Privacy',
  'Using content',
]) {
  captureState(`settings-${rowTitle.toLowerCase().replaceAll(' ', '-')}`, async (page) => {
    await showSettings(page);
    await getButton(page, new RegExp(rowTitle)).click();
  });
}
