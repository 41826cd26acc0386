import { router, useFocusEffect, useNavigation } from 'expo-router';
import { useCallback, useRef, type RefObject } from 'react';
import type { TextInput } from 'react-native';

import { useScreenShortcuts } from '@/hooks/useShortcuts';

/** Returns the ref of Home's address field, which the address shortcut focuses from any tab. */
export function useAddressShortcut(): RefObject<TextInput | null> {
  const inputRef = useRef<TextInput>(null);
  const isFocusPending = useRef(false);
  const homeScreen = useNavigation();

  useScreenShortcuts(homeScreen.getParent() ?? homeScreen, {
    address() {
      if (homeScreen.isFocused()) return inputRef.current?.focus();
      isFocusPending.current = true;
      router.navigate('/');
    },
  });

  useFocusEffect(
    useCallback(() => {
      if (isFocusPending.current) inputRef.current?.focus();
      isFocusPending.current = false;
    }, [])
  );

  return inputRef;
}
