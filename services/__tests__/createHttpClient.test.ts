import { createHttpClient } from '@/services/createHttpClient';

const URL = 'https://example.org/a.png';
const OPTIONS = { maxBytes: 4, timeoutMs: 1_000 };

function createFetchMock(chunks: number[][]) {
  const read = async () =>
    chunks.length > 0 ? { value: new Uint8Array(chunks.shift()!) } : { done: true };
  const response = {
    status: 200,
    url: URL,
    headers: new Map(),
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

it('aborts a request that exceeds timeoutMs', () => {
  jest.useFakeTimers();
  const fetchMock = jest.fn().mockReturnValue(new Promise(() => {}));
  void createHttpClient(fetchMock).fetchBytes(URL, OPTIONS);

  jest.advanceTimersByTime(OPTIONS.timeoutMs);

  expect(fetchMock.mock.calls[0][1].signal.aborted).toBe(true);
});
