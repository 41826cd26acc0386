import { render } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import { createSystemCastService } from '@/services/native/createSystemCastService';
import { NativeVideo } from '@/services/native/NativeVideo';

const mockModules = {
  AirPlay: { showRoutePicker: jest.fn() },
  WebsiteData: { clearPlayerCookies: jest.fn() },
};
jest.mock('expo', () => ({ requireNativeModule: (name: 'AirPlay') => mockModules[name] }));
jest.mock('react-native-video', () => ({ Video: () => null }));

const isIos = Platform.OS === 'ios';

it('opens AirPlay on iOS and the cast screen on Android', async () => {
  const sendIntent = jest.spyOn(Linking, 'sendIntent').mockResolvedValue();

  await createSystemCastService().showRoutePicker();

  expect(mockModules.AirPlay.showRoutePicker).toHaveBeenCalledTimes(isIos ? 1 : 0);
  expect(sendIntent.mock.calls).toEqual(isIos ? [] : [['android.settings.CAST_SETTINGS']]);
});

it("clears the player's cookies before and after playback, on iOS only", () => {
  render(<NativeVideo />).unmount();

  expect(mockModules.WebsiteData.clearPlayerCookies).toHaveBeenCalledTimes(isIos ? 2 : 0);
});
