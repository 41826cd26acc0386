import { addEventListener, getInitialURL } from 'expo-linking';
import { clearSharedPayloads } from 'expo-sharing';

import { createIncomingLinks } from '@/services/native/createIncomingLinks';

const mockIsFromHistory = jest.fn();

jest.mock('expo', () => ({
  requireOptionalNativeModule: () => ({ isFromHistory: mockIsFromHistory }),
}));
jest.mock('expo-linking', () => ({ addEventListener: jest.fn(), getInitialURL: jest.fn() }));
jest.mock('expo-sharing', () => ({
  getSharedPayloads: () => [{ shareType: 'url', value: 'https://example.org/shared' }],
  clearSharedPayloads: jest.fn(),
}));

async function launchWithUrl(url: string | null) {
  const listener = jest.fn();
  jest.mocked(getInitialURL).mockResolvedValue(url);
  createIncomingLinks().addListener(listener);
  await getInitialURL();
  return listener;
}

beforeEach(() => jest.clearAllMocks());

it('reports the link that launched the app', async () => {
  expect(await launchWithUrl('https://example.org/story')).toHaveBeenCalledWith(
    'https://example.org/story'
  );
});

it('ignores that link when Android relaunches the app from Recents', async () => {
  mockIsFromHistory.mockReturnValueOnce(true);

  expect(await launchWithUrl('https://example.org/story')).not.toHaveBeenCalled();
});

it("ignores other links in the app's own scheme", async () => {
  expect(await launchWithUrl('pagewren://settings')).not.toHaveBeenCalled();
});

it('reports and clears a share that arrives while the app runs', async () => {
  const listener = await launchWithUrl(null);

  jest.mocked(addEventListener).mock.calls[0][1]({ url: 'pagewren://expo-sharing' });

  expect(listener).toHaveBeenCalledWith('https://example.org/shared');
  expect(clearSharedPayloads).toHaveBeenCalled();
});
