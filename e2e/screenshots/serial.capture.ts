import {
  getButton,
  launchApp,
  openTab,
  pressDialogButton,
  returnHome,
  setOnline,
} from '@/e2e/support/app';
import { openSerialSheet } from '@/e2e/support/serial';

import { captureAtAllWidths, captureState } from './captureState';

captureAtAllWidths('serial-form', (page) => openSerialSheet(page));

captureState('serial-running', async (page) => {
  await openSerialSheet(page);
  await pressDialogButton(page, 'Start Saving');
  await page.getByText(/[3-9] chapters saved/).waitFor();
});

captureState('serial-finished', async (page) => {
  await openSerialSheet(page, 28);
  await pressDialogButton(page, 'Start Saving');
  await getButton(page, 'Done').waitFor();
});

captureState('serial-offline-in-library', async (page) => {
  await openSerialSheet(page);
  await pressDialogButton(page, 'Start Saving');
  await page.getByText(/[2-9] chapters saved/).waitFor();
  await pressDialogButton(page, 'Dismiss');
  await returnHome(page);
  await openTab(page, 'Library');
  await setOnline(page, false);
  await getButton(page, 'Done').waitFor();
});

captureState('backup-running', async (page) => {
  await launchApp(page, '?library=4000');
  await openTab(page, 'Settings');
  await getButton(page, /^Back Up Library/).click();
});

captureState('backup-refused', async (page) => {
  await launchApp(page);
  await openTab(page, 'Settings');
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, /^Restore from Backup/).click();
  await (await fileChooser).setFiles('assets/icon.png');
});
