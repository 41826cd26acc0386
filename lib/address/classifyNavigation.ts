/** `external` is a URL for another app, which opens only after the user confirms. */
export type NavigationKind = 'page' | 'inline' | 'external' | 'blocked';

const SCHEME = /^([a-z][a-z\d+.-]*):/i;
/** These run script, read local files, or address this app or any Android component directly. */
const BLOCKED_SCHEMES = [
  'javascript',
  'file',
  'filesystem',
  'content',
  'view-source',
  'intent',
  'android-app',
  'pagewren',
];

/** Classifies a navigation that a page requests. Android does not report `isTopFrame`. */
export function classifyNavigation(url: string, isTopFrame?: boolean): NavigationKind {
  const scheme = SCHEME.exec(url)?.[1].toLowerCase();
  if (!scheme || BLOCKED_SCHEMES.includes(scheme)) return 'blocked';
  if (scheme === 'http' || scheme === 'https') return 'page';
  if (scheme === 'about') return 'inline';
  // In the top frame these would appear under the previous page's hostname.
  if (scheme === 'data' || scheme === 'blob') return isTopFrame ? 'blocked' : 'inline';
  return isTopFrame === false ? 'blocked' : 'external';
}
