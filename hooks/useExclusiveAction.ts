import { useRef, useState } from 'react';

/** Wraps `action` so that a double tap runs it once. Also returns whether it is running. */
export function useExclusiveAction(
  action: () => Promise<unknown>
): [runAction: () => Promise<void>, isRunning: boolean] {
  const [isRunning, setIsRunning] = useState(false);
  // A second tap can arrive before `isRunning` has rendered.
  const isLocked = useRef(false);

  async function runAction() {
    if (isLocked.current) return;
    isLocked.current = true;
    setIsRunning(true);
    await action().finally(() => {
      isLocked.current = false;
      setIsRunning(false);
    });
  }

  return [runAction, isRunning];
}
