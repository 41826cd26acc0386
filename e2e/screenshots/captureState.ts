import type { Metadata, Page } from '@playwright/test';

import { test } from '@/e2e/support/app';

const ANIMATION_MS = 600;

/** Applies the safe area and the system text size that a project's metadata names. */
async function emulateDevice(page: Page, { insets, fontScale }: Metadata) {
  if (insets) {
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  }
  if (fontScale) {
    await page.addInitScript((scale) => {
      if (window === top)
        history.replaceState(null, '', `${location.search || '?'}&fontScale=${scale}`);
    }, fontScale);
  }
}

/** Declares a state to capture as screenshots/<project>/<name>.png, in light and dark. */
export function captureState(
  name: string,
  reachState: (page: Page) => Promise<unknown>,
  tag: string[] = []
) {
  test(name, { tag }, async ({ page }, { project }) => {
    await emulateDevice(page, project.metadata);
    await reachState(page);
    await page.waitForTimeout(ANIMATION_MS);
    await page.screenshot({ path: `screenshots/${project.name}/${name}.png` });
  });
}

/** Like captureState, and also captures at the small phone, tablet and desktop widths. */
export function captureAtAllWidths(name: string, reachState: (page: Page) => Promise<unknown>) {
  captureState(name, reachState, ['@allWidths']);
}
