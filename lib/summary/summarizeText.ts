import { MAX_SUMMARY_INPUT_LENGTH } from '@/constants/limits';
import type { Summarizer } from '@/lib/services/Summarizer';
import { truncateText } from '@/lib/text/truncateText';

import { estimateTokenCount, splitIntoChunks } from './splitIntoChunks';

/** The model's context of 4,096 tokens also holds the instructions and the answer. */
export const MAX_CHUNK_TOKEN_COUNT = 2_400;
export const MODEL_TIMEOUT_MS = 45_000;

interface Options {
  summarizer: Summarizer;
  signal: AbortSignal;
  /** Receives the completed fraction, from 0 to 1. */
  onProgress?(progress: number): void;
}

async function callModel(text: string, { summarizer, signal }: Options): Promise<string> {
  if (signal.aborted) throw new Error('The summary was cancelled');
  const controller = new AbortController();
  const abortCall = () => controller.abort();
  const timeoutId = setTimeout(abortCall, MODEL_TIMEOUT_MS);
  signal.addEventListener('abort', abortCall);
  try {
    const summary = (await summarizer.summarize(text, controller.signal)).trim();
    if (summary === '')
      throw new Error(`The model returned no text for input of length ${text.length}`);
    return summary;
  } finally {
    clearTimeout(timeoutId);
    signal.removeEventListener('abort', abortCall);
  }
}

/** The model reports a context overflow like any other error, so a failed chunk is halved once. */
async function summarizeChunk(chunk: string, options: Options): Promise<string> {
  try {
    return await callModel(chunk, options);
  } catch (error) {
    const halves = splitIntoChunks(chunk, MAX_CHUNK_TOKEN_COUNT / 2);
    if (halves.length === 1) throw error;
    const summaries: string[] = [];
    for (const half of halves) summaries.push(await callModel(half, options));
    return summaries.join('\n\n');
  }
}

/** Summarizes the first MAX_SUMMARY_INPUT_LENGTH characters: each chunk, then their summaries. */
export async function summarizeText(text: string, options: Options): Promise<string> {
  const inputText = truncateText(text, MAX_SUMMARY_INPUT_LENGTH);
  const chunks = splitIntoChunks(inputText, MAX_CHUNK_TOKEN_COUNT);
  if (chunks.length === 1) return summarizeChunk(chunks[0], options);

  const summaries: string[] = [];
  for (const chunk of chunks) {
    summaries.push(await summarizeChunk(chunk, options));
    options.onProgress?.(summaries.length / (chunks.length + 1));
  }

  const combinedText = summaries.join('\n\n');
  if (estimateTokenCount(combinedText) >= estimateTokenCount(inputText)) {
    throw new Error(
      `Summaries of length ${combinedText.length} do not shorten input of length ${inputText.length}`
    );
  }
  return summarizeText(combinedText, { ...options, onProgress: undefined });
}
