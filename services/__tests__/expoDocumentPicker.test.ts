import { getDocumentAsync } from 'expo-document-picker';

import { expoDocumentPicker } from '@/services/native/expoDocumentPicker';

const BYTES = new Uint8Array([1, 2, 3]);
const mockFile = { size: 3, bytes: jest.fn(), delete: jest.fn() };

jest.mock('expo-file-system', () => ({ File: jest.fn(() => mockFile) }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

beforeEach(() => {
  jest.clearAllMocks();
  mockFile.bytes.mockResolvedValue(BYTES);
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'file:///cache/DocumentPicker/1.zip', name: 'a.zip', lastModified: 0 }],
  });
});

it('returns a file of exactly maxBytes', async () => {
  expect(await expoDocumentPicker.pickDocument(3)).toEqual({ status: 'picked', bytes: BYTES });
});

it('reports a cancelled picker', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await expoDocumentPicker.pickDocument(3)).toEqual({ status: 'cancelled' });
});

it('refuses a file over maxBytes without reading it', async () => {
  expect(await expoDocumentPicker.pickDocument(2)).toEqual({ status: 'tooLarge' });
  expect(mockFile.bytes).not.toHaveBeenCalled();
});

it('deletes the cached copy even when reading it fails', async () => {
  mockFile.bytes.mockRejectedValue(new Error('Read failed'));

  await expect(expoDocumentPicker.pickDocument(3)).rejects.toThrow('Read failed');

  expect(mockFile.delete).toHaveBeenCalled();
});
