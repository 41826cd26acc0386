import type { IncomingLinks } from '@/lib/services/IncomingLinks';

/** `launchText` stands for a link that another app launched this one with. */
export function createFakeIncomingLinks(
  launchText: string | null = null
): IncomingLinks & { shareText(text: string): void } {
  const listeners = new Set<(text: string) => void>();
  return {
    shareText: (text) => listeners.forEach((listener) => listener(text)),
    addListener(listener) {
      listeners.add(listener);
      if (launchText) void Promise.resolve(launchText).then(listener);
      return () => void listeners.delete(listener);
    },
  };
}
