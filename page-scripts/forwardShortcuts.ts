import { findShortcut, FORWARDED_SHORTCUTS } from '@/lib/shortcuts/findShortcut';
import type { ShortcutMessage } from '@/lib/shortcuts/shortcutProtocol';

import { postMessageToApp } from './postMessageToApp';

/** Reports the app's keyboard shortcuts, which it cannot observe while a web view has the focus. */
export function forwardShortcuts(): void {
  addEventListener('keydown', (event) => {
    if (event.defaultPrevented || event.repeat || event.isComposing) return;
    const shortcut = findShortcut(event.code, event);
    if (!shortcut || !FORWARDED_SHORTCUTS.includes(shortcut)) return;
    // Escape must still close the page's own dialogs.
    if (shortcut !== 'escape') event.preventDefault();
    postMessageToApp<ShortcutMessage>({ type: 'shortcut', shortcut });
  });
}
