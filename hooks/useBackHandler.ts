import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

import { useShortcuts } from './useShortcuts';

/**
 * While `isEnabled` and the screen is focused, Android's back button and the back shortcut call
 * `onBack`. The most recently enabled handler takes precedence.
 */
export function useBackHandler(isEnabled: boolean, onBack: () => void): void {
  const screen = useNavigation();
  useShortcuts({ back: onBack }, isEnabled);

  // Subscribing again at each focus would order the handlers by tree position instead.
  const handleBackPress = useEffectEvent(() => {
    if (!screen.isFocused()) return false;
    onBack();
    return true;
  });

  useEffect(() => {
    if (Platform.OS !== 'android' || !isEnabled) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, [isEnabled]);
}
