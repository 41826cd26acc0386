/** Pressed with Command or Control. Keys are named as in `KeyboardEvent.code`. */
const MODIFIED_KEYS = {
  KeyL: 'address',
  BracketLeft: 'back',
  BracketRight: 'forward',
  KeyR: 'reload',
  KeyE: 'convert',
  KeyF: 'find',
} as const;

const PLAIN_KEYS = {
  Escape: 'escape',
  Space: 'togglePlayback',
  ArrowLeft: 'jumpBack',
  ArrowRight: 'jumpForward',
} as const;

export type Shortcut =
  (typeof MODIFIED_KEYS)[keyof typeof MODIFIED_KEYS] | (typeof PLAIN_KEYS)[keyof typeof PLAIN_KEYS];

/** The shortcuts that a web view passes to the app. It keeps Space and the arrows for scrolling. */
export const FORWARDED_SHORTCUTS: Shortcut[] = [...Object.values(MODIFIED_KEYS), 'escape'];

interface Modifiers {
  metaKey?: boolean;
  ctrlKey?: boolean;
  altKey?: boolean;
  shiftKey?: boolean;
}

export function findShortcut(code: string, modifiers: Modifiers): Shortcut | undefined {
  // AltGr, which types characters on many layouts, is reported as Control with Alt.
  if (modifiers.altKey || modifiers.shiftKey) return undefined;
  const shortcuts: Record<string, Shortcut> =
    modifiers.metaKey || modifiers.ctrlKey ? MODIFIED_KEYS : PLAIN_KEYS;
  return shortcuts[code];
}
