import { useBackHandler } from './useBackHandler';
import { useShortcuts } from './useShortcuts';

/** Lets Escape and going back close a layer that is not a modal, such as a search or a selection. */
export function useDismissHandler(isOpen: boolean, onDismiss: () => void): void {
  useBackHandler(isOpen, onDismiss);
  useShortcuts({ escape: onDismiss }, isOpen);
}
