import { createHttpClient } from '@/services/createHttpClient';

const URL = 'https://example.org/a.png';
const OPTIONS = { maxBytes: 4, timeoutMs: 1_000 };

function createFetchMock(chunks: number[][], headers: Record<string, string> = {}) {
  const read = async () =>
    chunks.length > 0 ? { value: new Uint8Array(chunks.shift()!) } : { done: true };
  const response = {
    status: 200,
    url: URL,
    headers: new Map(Object.entries(headers)),
    body: { getReader: () => ({ read }) },
  };
  return jest.fn().mockResolvedValue(response);
}

it('sends no cookies and forbids caching', async () => {
  const fetchMock = createFetchMock([]);

  await createHttpClient(fetchMock).fetchBytes(URL, OPTIONS);

  expect(fetchMock.mock.calls[0][1]).toMatchObject({
    credentials: 'omit',
    headers: { 'Cache-Control': 'no-store' },
  });
});

it('returns a body of exactly maxBytes whole', async () => {
  const response = await createHttpClient(
    createFetchMock([
      [1, 2],
      [3, 4],
    ])
  ).fetchBytes(URL, OPTIONS);

  expect(response).toMatchObject({ bytes: new Uint8Array([1, 2, 3, 4]), isTruncated: false });
});

it('aborts the download once the body exceeds maxBytes', async () => {
  const fetchMock = createFetchMock([[1, 2, 3], [4, 5], [6]]);

  const response = await createHttpClient(fetchMock).fetchBytes(URL, OPTIONS);

  expect(response.isTruncated).toBe(true);
  expect(fetchMock.mock.calls[0][1].signal.aborted).toBe(true);
});

it('rejects a body that is shorter than its Content-Length', async () => {
  const client = createHttpClient(createFetchMock([[1, 2]], { 'Content-Length': '4' }));

  await expect(client.fetchBytes(URL, OPTIONS)).rejects.toThrow('Content-Length 4');
});

it('ignores the Content-Length of a compressed body', async () => {
  const headers = { 'Content-Length': '22', 'Content-Encoding': 'gzip' };
  const client = createHttpClient(createFetchMock([[1, 2]], headers));

  expect((await client.fetchBytes(URL, OPTIONS)).bytes).toHaveLength(2);
});

it('aborts a request that exceeds timeoutMs', () => {
  jest.useFakeTimers();
  const fetchMock = jest.fn().mockReturnValue(new Promise(() => {}));
  createHttpClient(fetchMock)
    .fetchBytes(URL, OPTIONS)
    .catch(() => {});

  jest.advanceTimersByTime(OPTIONS.timeoutMs);

  expect(fetchMock.mock.calls[0][1].signal.aborted).toBe(true);
});

it('rejects after timeoutMs although the body stream ignores the abort', async () => {
  jest.useFakeTimers();
  const body = { getReader: () => ({ read: () => new Promise(() => {}) }) };
  const onRejected = jest.fn();
  createHttpClient(jest.fn().mockResolvedValue({ body }))
    .fetchBytes(URL, OPTIONS)
    .catch(onRejected);

  await jest.advanceTimersByTimeAsync(OPTIONS.timeoutMs);

  expect(onRejected).toHaveBeenCalled();
});
