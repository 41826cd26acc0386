import { requireNativeModule } from 'expo';
import { Linking, Platform } from 'react-native';

import type { CastService } from '@/lib/services/CastService';

/** AirPlay through modules/air-play on iOS, and the system's screen casting on Android. */
export function createSystemCastService(): CastService {
  return {
    // Android can tell whether it has a cast screen only by opening it.
    isAvailable: () => true,
    showRoutePicker: async () =>
      Platform.OS === 'ios'
        ? requireNativeModule<Pick<CastService, 'showRoutePicker'>>('AirPlay').showRoutePicker()
        : Linking.sendIntent('android.settings.CAST_SETTINGS'),
  };
}
