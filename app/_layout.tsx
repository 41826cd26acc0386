import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { useIncognitoProtection } from '@/components/browser/useIncognitoProtection';
import { SerialPageLoader } from '@/components/serial/SerialPageLoader';
import { RootStack } from '@/components/ui/RootStack';
import { SystemBars } from '@/components/ui/SystemBars';
import { ThemeProvider } from '@/components/ui/ThemeProvider';
import { ToastHost } from '@/components/ui/ToastHost';
import { useAppFonts } from '@/components/ui/useAppFonts';
import { useToastLifecycle } from '@/components/ui/useToastLifecycle';
import { useForegroundSync } from '@/hooks/useForegroundSync';
import { useHardwareKeyboard } from '@/hooks/useHardwareKeyboard';
import { useStores } from '@/hooks/useStores';
import { loadStartupData, startBackgroundWork } from '@/store/startStores';

export { CrashScreen as ErrorBoundary } from '@/components/ui/CrashScreen';

void preventAutoHideAsync();

export default function RootLayout() {
  const stores = useStores();
  const [isDataLoaded, setIsDataLoaded] = useState(false);
  const isReady = useAppFonts() && isDataLoaded;
  useIncognitoProtection();
  useToastLifecycle();
  useForegroundSync();
  useHardwareKeyboard();

  useEffect(() => {
    void loadStartupData(stores).then(() => setIsDataLoaded(true));
  }, [stores]);

  useEffect(() => {
    if (!isReady) return;
    void hideAsync();
    void startBackgroundWork(stores);
  }, [isReady, stores]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeProvider>
          <SystemBars />
          <SerialPageLoader />
          <RootStack />
          <ToastHost />
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
