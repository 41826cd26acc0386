import { useEffect, useState } from 'react';

import { summarizeText } from '@/lib/summary/summarizeText';
import { useServices } from '@/services/ServicesContext';

type SummaryGeneration =
  | { status: 'running'; progress: number }
  | { status: 'succeeded'; text: string }
  | { status: 'failed' };

/** Summarizes `inputText`. Unmounting cancels the model's work. */
export function useSummaryGeneration(inputText: string): SummaryGeneration {
  const { summarizer } = useServices();
  const [generation, setGeneration] = useState<SummaryGeneration>({
    status: 'running',
    progress: 0,
  });

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    const onProgress = (progress: number) => setGeneration({ status: 'running', progress });
    summarizeText(inputText, { summarizer, signal, onProgress }).then(
      (text) => setGeneration({ status: 'succeeded', text }),
      () => {
        if (!signal.aborted) setGeneration({ status: 'failed' });
      }
    );
    return () => controller.abort();
  }, [inputText, summarizer]);

  return generation;
}
