import { useRef, useState } from 'react';

export interface OverlayController {
  isOpen: boolean;
  /** Starts the exit animation. */
  close(): void;
  /** Closes, then runs `action`. iOS cannot present a modal while another is on screen. */
  closeThen(action: () => void): void;
  handleClosed(): void;
}

/**
 * Controls a Sheet or Dialog, which opens when it is mounted. `onClosed` runs after the exit
 * animation and should unmount it.
 */
export function useOverlay(onClosed: () => void): OverlayController {
  const [isOpen, setIsOpen] = useState(true);
  const pendingAction = useRef<(() => void) | null>(null);

  return {
    isOpen,
    close: () => setIsOpen(false),
    closeThen(action) {
      pendingAction.current = action;
      setIsOpen(false);
    },
    handleClosed() {
      onClosed();
      pendingAction.current?.();
    },
  };
}
