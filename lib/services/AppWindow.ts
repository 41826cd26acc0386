import type { Preferences } from '@/lib/records/preferences';

/** How the system presents the app's window. */
export interface AppWindow {
  /** Sets the appearance of native views: keyboards, pickers and web pages. */
  setAppearance(appearance: Preferences['appearance']): void;
  setCoveredInSwitcher(isCovered: boolean): Promise<void>;
}
