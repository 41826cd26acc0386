import { createYieldingReporter } from '@/lib/export/ProgressReporter';

jest.useFakeTimers();

it('passes progress on only once 100 ms have elapsed', async () => {
  const onProgress = jest.fn();
  const reportProgress = createYieldingReporter(new AbortController().signal, onProgress);

  await reportProgress(0.1);
  jest.advanceTimersByTime(100);
  await Promise.all([reportProgress(0.2), jest.runAllTimersAsync()]);

  expect(onProgress.mock.calls).toEqual([[0.2]]);
});

it('rejects when the signal aborts while it yields', async () => {
  const controller = new AbortController();
  const reportProgress = createYieldingReporter(controller.signal, () => {});
  jest.advanceTimersByTime(100);

  const result = reportProgress(0.5);
  controller.abort();
  jest.runAllTimers();

  await expect(result).rejects.toThrow('aborted');
});
