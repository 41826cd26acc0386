import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';

import { useTheme } from '@/hooks/useTheme';

/** Keeps the status and navigation bar icons legible over the current theme. */
export function SystemBars() {
  const iconStyle = useTheme().colorScheme === 'dark' ? 'light' : 'dark';
  return (
    <>
      <StatusBar style={iconStyle} />
      <NavigationBar style={iconStyle} />
    </>
  );
}
