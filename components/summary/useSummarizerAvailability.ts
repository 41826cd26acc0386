import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/services/ServicesContext';

function subscribeToAppState(onChange: () => void) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Checked again on returning to the app, as the user can turn the model on or off in Settings. */
export function useSummarizerAvailability(): boolean {
  return useSyncExternalStore(subscribeToAppState, useServices().summarizer.isAvailable);
}
