import { MAX_SUMMARY_INPUT_LENGTH } from '@/constants/limits';
import { estimateTokenCount } from '@/lib/summary/splitIntoChunks';
import {
  MAX_CHUNK_TOKEN_COUNT,
  MODEL_TIMEOUT_MS,
  summarizeText,
} from '@/lib/summary/summarizeText';

const LONG_TEXT = 'The tide comes in.\n'.repeat(1_000);

const summarize = jest.fn<Promise<string>, [string, AbortSignal?]>();
const getModelInputs = () => summarize.mock.calls.map(([text]) => text);

function runSummary(text: string, signal = new AbortController().signal, onProgress?: () => void) {
  return summarizeText(text, {
    summarizer: { isAvailable: () => true, summarize },
    signal,
    onProgress,
  });
}

beforeEach(() => {
  jest.useFakeTimers();
  summarize.mockReset().mockResolvedValue('Short.');
});

it('sends a short text to the model once', async () => {
  await runSummary('The tide comes in.');

  expect(getModelInputs()).toEqual(['The tide comes in.']);
});

it('cuts the input at the limit without splitting a surrogate pair', async () => {
  const keptText = 'a'.repeat(MAX_SUMMARY_INPUT_LENGTH - 1);

  await runSummary(`${keptText}🌊 more`);

  expect(getModelInputs().slice(0, -1).join('')).toBe(keptText);
});

it('keeps every CJK chunk within the context', async () => {
  await runSummary('海辺の町。'.repeat(5_000));

  expect(Math.max(...getModelInputs().map(estimateTokenCount))).toBeLessThanOrEqual(
    MAX_CHUNK_TOKEN_COUNT
  );
});

it('combines the summaries of the chunks in a last call', async () => {
  await runSummary(LONG_TEXT);

  expect(getModelInputs().at(-1)).toBe('Short.\n\nShort.\n\nShort.');
});

it('reports progress after each chunk', async () => {
  const onProgress = jest.fn();

  await runSummary(LONG_TEXT, undefined, onProgress);

  expect(onProgress.mock.calls).toEqual([[0.25], [0.5], [0.75]]);
});

it('retries a failed chunk in halves', async () => {
  summarize.mockRejectedValueOnce(new Error('Context overflow'));

  await expect(runSummary(LONG_TEXT.slice(0, 6_000))).resolves.toBe('Short.\n\nShort.');
});

it('rejects when a half fails too', async () => {
  summarize.mockRejectedValue(new Error('Refused'));

  await expect(runSummary(LONG_TEXT)).rejects.toThrow('Refused');
});

it('rejects an empty answer', async () => {
  summarize.mockResolvedValue(' ');

  await expect(runSummary('The tide comes in.')).rejects.toThrow('no text');
});

it('aborts a model call that exceeds the timeout', () => {
  summarize.mockReturnValue(new Promise(() => {}));
  void runSummary('The tide comes in.');

  jest.advanceTimersByTime(MODEL_TIMEOUT_MS);

  expect(summarize.mock.calls[0][1]?.aborted).toBe(true);
});

it('starts no further call after cancellation', async () => {
  const controller = new AbortController();
  const summary = runSummary(LONG_TEXT, controller.signal);

  controller.abort();

  await expect(summary).rejects.toThrow('cancelled');
  expect(summarize).toHaveBeenCalledTimes(1);
});
