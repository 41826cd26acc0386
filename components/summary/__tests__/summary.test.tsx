import { act, screen } from 'expo-router/testing-library';

import { createFakeSummarizer, FAKE_SUMMARY } from '@/dev/fakes/createFakeSummarizer';
import { convertStory, emitReaderEvent } from '@/dev/testing/appActions';
import {
  advanceTime,
  createTestServices,
  pressControl,
  renderApp,
  type TestApp,
} from '@/dev/testing/renderApp';
import type { BrowsingMode } from '@/lib/records/preferences';

const PASSAGE = 'The pilots listen';

let app: TestApp;

const getSummaries = () => app.stores.summaries.getState().records;

async function selectPassage(
  summarizerMode: string | null = null,
  browsingMode: BrowsingMode = 'standard'
) {
  app = await renderApp({
    ...createTestServices(),
    summarizer: createFakeSummarizer(summarizerMode),
  });
  await act(() => app.stores.preferences.getState().updatePreferences({ browsingMode }));
  await convertStory(app);
  await emitReaderEvent(app, {
    type: 'selection',
    anchor: { passage: PASSAGE, prefix: '', suffix: '', startOffset: 0 },
  });
  return jest.spyOn(app.services.summarizer, 'summarize');
}

async function summarizeSelection() {
  await pressControl('Summarize');
  await advanceTime(1_000);
}

it('hides Summarize when the device has no model', async () => {
  await selectPassage('unavailable');

  expect(screen.getByRole('button', { name: 'Copy' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Summarize' })).toBeNull();
});

it('summarizes only the selection', async () => {
  const summarize = await selectPassage();

  await summarizeSelection();

  expect(summarize.mock.calls[0][0]).toBe(PASSAGE);
});

it('summarizes the whole text from the menu', async () => {
  const summarize = await selectPassage();
  await pressControl('More');

  await pressControl('Summarize Article');

  expect(summarize.mock.calls[0][0]).toHaveLength(800);
});

it('stores nothing on Close', async () => {
  await selectPassage();
  await summarizeSelection();

  await pressControl('Close');

  expect(getSummaries()).toEqual([]);
});

it('cancels the model on Close', async () => {
  const summarize = await selectPassage('slow');
  await summarizeSelection();

  await pressControl('Close');

  expect(summarize.mock.calls[0][1]?.aborted).toBe(true);
});

it('stores the summary on Save', async () => {
  await selectPassage();
  await summarizeSelection();

  await pressControl('Save');

  expect(getSummaries()).toMatchObject([{ text: FAKE_SUMMARY }]);
});

it('saves the article of a preview together with its summary', async () => {
  await selectPassage(null, 'incognito');
  await summarizeSelection();

  await pressControl('Save Summary and Article');

  expect(getSummaries()).toMatchObject([
    { articleId: app.stores.articles.getState().records[0].id },
  ]);
});

it('deletes a saved summary', async () => {
  await selectPassage();
  await summarizeSelection();
  await pressControl('Save');
  await emitReaderEvent(app, { type: 'summaryPress', summaryId: getSummaries()[0].id });

  await pressControl('Delete');

  expect(getSummaries()).toEqual([]);
});

it('reports a model error', async () => {
  await selectPassage('failing');

  await summarizeSelection();

  expect(screen.getByText('Summary unavailable on this device.')).toBeOnTheScreen();
});
