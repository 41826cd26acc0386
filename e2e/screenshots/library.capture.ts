import { launchApp, openTab } from '@/e2e/support/app';

import { captureAtAllWidths, captureState } from './captureState';

captureState('library-empty', async (page) => {
  await launchApp(page);
  await openTab(page, 'Library');
});

captureAtAllWidths('library', async (page) => {
  await launchApp(page, '?library=24');
  await openTab(page, 'Library');
});
