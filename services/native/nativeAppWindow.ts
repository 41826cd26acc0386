import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Appearance, Platform } from 'react-native';

import type { AppWindow } from '@/lib/services/AppWindow';

const MAX_BLUR_INTENSITY = 1;

export const nativeAppWindow: AppWindow = {
  setAppearance: (appearance) =>
    Appearance.setColorScheme(appearance === 'auto' ? 'unspecified' : appearance),

  setCoveredInSwitcher(isCovered) {
    // On Android one window flag controls both the app switcher's image and screenshots.
    if (Platform.OS === 'android')
      return isCovered ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
    return isCovered
      ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
      : disableAppSwitcherProtectionAsync();
  },
};
