import type { Page } from '@playwright/test';

import { TOUCH_TARGET_SIZE } from '@/constants/layout';
import {
  convertAddress,
  expect,
  getArticle,
  getButton,
  getLibraryRows,
  launchApp,
  openAddress,
  openTab,
  pressDialogButton,
  test,
} from '@/e2e/support/app';
import { openSavedSitesTab, typeAddress } from '@/e2e/support/browser';
import { openRowMenu, openSampleLibrary, searchLibrary } from '@/e2e/support/library';
import { selectText } from '@/e2e/support/selection';
import { HLS_ADDRESS, playNatively } from '@/e2e/support/video';

const CONTROL_SELECTOR =
  'button, input, select, textarea, [role="tab"], [role="radio"], [role="checkbox"], [role="switch"], [role="slider"]';

test.use({ viewport: { width: 320, height: 568 } });

/** Asserts that every rendered control has a name, a full touch target and the state of its role. */
async function expectAccessibleControls(page: Page) {
  const controls = await page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll((elements) =>
      elements.map((element) => {
        // The system's switch is centred in its target.
        const target = element.matches('input[role="switch"]')
          ? element.parentElement!.parentElement!
          : element;
        const { width, height } = target.getBoundingClientRect();
        const needsState = ['tab', 'radio', 'checkbox', 'switch'].includes(element.role ?? '');
        return {
          name: element.ariaLabel ?? element.textContent ?? '',
          size: Math.round(Math.min(width, height)),
          lacksState: needsState && !element.matches('input, [aria-checked], [aria-selected]'),
        };
      })
    );

  expect(controls.length).toBeGreaterThan(0);
  expect(
    controls.filter(
      ({ name, size, lacksState }) =>
        !/[\p{L}\p{N}]/u.test(name) || size < TOUCH_TARGET_SIZE || lacksState
    )
  ).toEqual([]);
}

/** Checks the controls after each step. */
async function checkSteps(page: Page, steps: (() => Promise<unknown>)[]) {
  for (const runStep of steps) {
    await runStep();
    await expectAccessibleControls(page);
  }
}

test('the controls of Home, Saved Sites, the Notebook and Settings are accessible', ({ page }) =>
  checkSteps(page, [
    () => launchApp(page, '?library=8&history=20'),
    () => page.getByLabel('Address or search').fill('tide'),
    () => openSavedSitesTab(page, 'Favorites'),
    () => openTab(page, 'History'),
    () => openTab(page, 'Notebook'),
    () => openTab(page, 'Settings'),
  ]));

test('the controls of the Library and its sheets are accessible', ({ page }) =>
  checkSteps(page, [
    () => openSampleLibrary(page),
    () => getLibraryRows(page).first().waitFor(),
    () => openRowMenu(page),
    () => pressDialogButton(page, 'Export'),
    () => page.getByRole('combobox').waitFor(),
    () => pressDialogButton(page, 'Dismiss'),
    () => getButton(page, /^Select/).click(),
    () => getButton(page, 'Done').click(),
    () => searchLibrary(page, 'tide'),
    () => getButton(page, 'Folders').click(),
    () => pressDialogButton(page, 'New Folder'),
    () => page.getByLabel('Folder name').waitFor(),
  ]));

test('the controls of the Reader and its sheets are accessible', ({ page }) =>
  checkSteps(page, [
    () => launchApp(page),
    () => convertAddress(page),
    () => getButton(page, 'Reader settings').click(),
    () => pressDialogButton(page, 'Dismiss'),
    () => getButton(page, 'Chapters').click(),
    () => pressDialogButton(page, 'Dismiss'),
    () => getButton(page, 'More').click(),
    () => pressDialogButton(page, 'Find in Article'),
    () => page.getByRole('searchbox').fill('pilots'),
    () => getButton(page, 'Done').click(),
    () => expect(getArticle(page).locator('mark')).toHaveCount(0),
    () => selectText(page, 'pilots'),
    () => getButton(page, 'Save to Notebook').waitFor(),
    () => getButton(page, 'Save to Notebook').click(),
  ]));

test('the controls of the Browser and the Player are accessible', ({ page }) =>
  checkSteps(page, [
    () => launchApp(page),
    () => openAddress(page, HLS_ADDRESS),
    () => getButton(page, 'Play natively').waitFor(),
    () => typeAddress(page, 'tide'),
    () => getButton(page, 'Cancel').click(),
    () => playNatively(page),
    () => getButton(page, /^Speed/).click(),
  ]));
