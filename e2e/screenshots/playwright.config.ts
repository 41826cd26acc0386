import { defineConfig } from '@playwright/test';

import baseConfig from '@/playwright.config';

const PHONE_VIEWPORT = { width: 390, height: 844 };
/** The last of iOS's accessibility text sizes. */
const LARGEST_FONT_SCALE = 3.571;
const OTHER_VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 834, height: 1112 },
  { width: 1280, height: 800 },
];

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testMatch: '*.capture.ts',
  globalSetup: '../support/buildBundle.ts',
  projects: [
    ...(['light', 'dark'] as const).map((colorScheme) => ({
      name: colorScheme,
      use: { colorScheme, viewport: PHONE_VIEWPORT, deviceScaleFactor: 2 },
    })),
    ...OTHER_VIEWPORTS.map((viewport) => ({
      name: `width-${viewport.width}`,
      grep: /@allWidths/,
      use: { viewport },
    })),
    {
      name: 'largest-text',
      metadata: { fontScale: LARGEST_FONT_SCALE, insets: { top: 59, bottom: 34 } },
      use: { viewport: PHONE_VIEWPORT },
    },
    {
      name: 'landscape',
      grep: /@allWidths/,
      metadata: { insets: { left: 59, right: 59, bottom: 21 } },
      use: { viewport: { width: 844, height: 390 } },
    },
  ],
});
