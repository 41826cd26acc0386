import * as screenCapture from 'expo-screen-capture';
import { Appearance, Platform } from 'react-native';

import { nativeAppWindow } from '@/services/native/nativeAppWindow';

jest.mock('expo-screen-capture', () => ({
  allowScreenCaptureAsync: jest.fn(),
  disableAppSwitcherProtectionAsync: jest.fn(),
  enableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
}));

const isIos = Platform.OS === 'ios';

it.each([
  [true, isIos ? 'enableAppSwitcherProtectionAsync' : 'preventScreenCaptureAsync'],
  [false, isIos ? 'disableAppSwitcherProtectionAsync' : 'allowScreenCaptureAsync'],
] as const)('setCoveredInSwitcher(%s) calls %s', async (isCovered, functionName) => {
  await nativeAppWindow.setCoveredInSwitcher(isCovered);

  expect(jest.mocked(screenCapture)[functionName]).toHaveBeenCalledTimes(1);
});

it('returns native views to the system appearance for Auto', () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  nativeAppWindow.setAppearance('auto');

  expect(setColorScheme).toHaveBeenCalledWith('unspecified');
});
