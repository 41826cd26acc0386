import type { Summarizer } from '@/lib/services/Summarizer';

export const FAKE_SUMMARY =
  'River pilots treat the tide table as a first draft and finish it by watching water, birds and moored boats. They mark the channel with willow poles, because a pole in the wrong place falls over.';

const RESPONSE_DELAY_MS = { default: 400, slow: 30_000 };

/** `mode` is `failing`, `unavailable` or `slow`; any other value gives a working summarizer. */
export function createFakeSummarizer(mode: string | null = null): Summarizer {
  return {
    isAvailable: () => mode !== 'unavailable',
    async summarize(_text, signal) {
      await new Promise((resolve, reject) => {
        setTimeout(resolve, RESPONSE_DELAY_MS[mode === 'slow' ? 'slow' : 'default']);
        signal?.addEventListener('abort', () => reject(new Error('The summary was cancelled')));
      });
      if (mode === 'failing') throw new Error('The summarizer is in mode "failing"');
      return FAKE_SUMMARY;
    },
  };
}
