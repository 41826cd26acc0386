import type { Page } from '@playwright/test';

import { test } from '@/e2e/support/app';

const ANIMATION_MS = 600;

/** Declares a state to capture as screenshots/<project>/<name>.png, in light and dark. */
export function captureState(
  name: string,
  reachState: (page: Page) => Promise<unknown>,
  tag: string[] = []
) {
  test(name, { tag }, async ({ page }, { project }) => {
    await reachState(page);
    await page.waitForTimeout(ANIMATION_MS);
    await page.screenshot({ path: `screenshots/${project.name}/${name}.png` });
  });
}

/** Like captureState, and also captures at the small phone, tablet and desktop widths. */
export function captureAtAllWidths(name: string, reachState: (page: Page) => Promise<unknown>) {
  captureState(name, reachState, ['@allWidths']);
}
