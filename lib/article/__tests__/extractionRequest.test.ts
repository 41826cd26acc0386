import { createExtractedArticle } from '@/dev/testing/fixtures';
import { createExtractionRequest } from '@/lib/article/extractionRequest';

function answerRequest(chunks: string[]) {
  const request = createExtractionRequest('request-1');
  chunks.forEach((chunk, index) => {
    request.handleMessage({
      type: 'extraction',
      requestId: 'request-1',
      chunk,
      isLast: index === chunks.length - 1,
    });
  });
  return request.result;
}

it('joins a response that arrives in chunks', async () => {
  const article = createExtractedArticle();
  const text = JSON.stringify({ article });

  await expect(answerRequest([text.slice(0, 40), text.slice(40)])).resolves.toEqual(article);
});

it.each(['not json', '{"article":{"title":7}}', '{"failure":"unknown"}'])(
  'rejects the response %s',
  async (text) => {
    await expect(answerRequest([text])).rejects.toMatchObject({ reason: 'invalidResponse' });
  }
);

it('rejects a response that keeps growing', async () => {
  const chunks = Array(16).fill('x'.repeat(1_000_000));

  await expect(answerRequest(chunks)).rejects.toMatchObject({ reason: 'contentTooLong' });
});
