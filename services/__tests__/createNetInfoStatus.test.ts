import NetInfo from '@react-native-community/netinfo';

import { createNetInfoStatus } from '@/services/native/createNetInfoStatus';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

it('turns off reachability polling', () => {
  createNetInfoStatus();

  const [configuration] = jest.mocked(NetInfo.configure).mock.lastCall!;
  expect(configuration.reachabilityShouldRun?.()).toBe(false);
});

it.each([
  [true, true],
  [null, true],
  [false, false],
])('maps isConnected %s to isOnline %s, whatever the reachability', (isConnected, isOnline) => {
  const listener = jest.fn();
  createNetInfoStatus().addListener(listener);

  const [emitState] = jest.mocked(NetInfo.addEventListener).mock.lastCall!;
  emitState({ isConnected, isInternetReachable: false } as never);

  expect(listener).toHaveBeenCalledWith(isOnline);
});
