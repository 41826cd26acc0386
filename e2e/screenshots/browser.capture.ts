import { launchApp, openAddress, STORY_ADDRESS } from '@/e2e/support/app';

import { captureAtAllWidths, captureState } from './captureState';

captureState('home-empty', (page) => launchApp(page));

captureAtAllWidths('browser', async (page) => {
  await launchApp(page);
  await openAddress(page, STORY_ADDRESS);
});

captureState('browser-offline', async (page) => {
  await launchApp(page, '?offline');
  await openAddress(page, STORY_ADDRESS);
});
