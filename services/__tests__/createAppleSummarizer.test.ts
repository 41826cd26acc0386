import { EventEmitter } from 'node:events';
import { TurboModuleRegistry } from 'react-native';

import { createAppleSummarizer } from '@/services/native/createAppleSummarizer';

const streamId = 'stream-1';

function createLinkedSummarizer() {
  const events = new EventEmitter();
  const createEmitter = (name: string) => (listener: () => void) => {
    events.on(name, listener);
    return { remove: () => events.off(name, listener) };
  };
  const model = {
    isAvailable: jest.fn(() => true),
    generateStream: jest.fn(() => streamId),
    cancelStream: jest.fn(),
    onStreamUpdate: createEmitter('update'),
    onStreamComplete: createEmitter('complete'),
    onStreamError: createEmitter('failure'),
  };
  jest.spyOn(TurboModuleRegistry, 'get').mockReturnValueOnce(model as never);
  return { summarizer: createAppleSummarizer(), model, events };
}

it('is unavailable when the native module is not linked', () => {
  jest.spyOn(TurboModuleRegistry, 'get').mockReturnValueOnce(null);

  expect(createAppleSummarizer().isAvailable()).toBe(false);
});

it('asks the module for its availability each time', () => {
  const { summarizer, model } = createLinkedSummarizer();
  model.isAvailable.mockReturnValueOnce(false);

  expect([summarizer.isAvailable(), summarizer.isAvailable()]).toEqual([false, true]);
});

it('sends the text as the last message, with the user role', () => {
  const { summarizer, model } = createLinkedSummarizer();

  void summarizer.summarize('Tides');

  expect(model.generateStream).toHaveBeenCalledWith(
    [expect.objectContaining({ role: 'system' }), { role: 'user', content: 'Tides' }],
    { maxTokens: 400 }
  );
});

it('resolves with the last cumulative update of its own stream', async () => {
  const { summarizer, events } = createLinkedSummarizer();
  const summary = summarizer.summarize('Tides');

  events.emit('update', { streamId, content: 'The tide' });
  events.emit('update', { streamId, content: 'The tide turns.' });
  events.emit('update', { streamId: 'stream-2', content: 'Unrelated' });
  events.emit('complete', { streamId });

  await expect(summary).resolves.toBe('The tide turns.');
});

it('rejects on a stream error', async () => {
  const { summarizer, events } = createLinkedSummarizer();
  const summary = summarizer.summarize('Tides');

  events.emit('failure', { streamId, error: 'Apple Intelligence model is not available' });

  await expect(summary).rejects.toThrow('not available');
});

it('rejects when the module throws, as it does before iOS 26', async () => {
  const { summarizer, model } = createLinkedSummarizer();
  model.generateStream.mockImplementation(() => {
    throw new Error('Unsupported OS');
  });

  await expect(summarizer.summarize('Tides')).rejects.toThrow('Unsupported OS');
});

it('cancels the native stream when the signal aborts', async () => {
  const { summarizer, model } = createLinkedSummarizer();
  const controller = new AbortController();
  const summary = summarizer.summarize('Tides', controller.signal);

  controller.abort();

  await expect(summary).rejects.toThrow('cancelled');
  expect(model.cancelStream).toHaveBeenCalledWith(streamId);
});

it('removes its listeners when the stream ends', async () => {
  const { summarizer, events } = createLinkedSummarizer();
  const summary = summarizer.summarize('Tides');

  events.emit('complete', { streamId });
  await summary;

  expect(events.eventNames()).toEqual([]);
});
