import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';

import { useBackHandler } from '@/hooks/useBackHandler';
import { useShortcuts } from '@/hooks/useShortcuts';

import type { ReaderHistory } from './useReaderHistory';

/** Makes Android's back button, iOS's edge swipe and the back shortcut act as the Back button. */
export function useReaderBackNavigation(history: ReaderHistory, isEmbedded: boolean): void {
  const screen = useNavigation();

  useShortcuts({ back: history.goBack });
  useBackHandler(history.canGoBack, history.goBack);
  usePreventRemove(history.canGoBack && !isEmbedded, ({ data: { action } }) => {
    // The edge swipe pops. Any other action, such as opening the Browser, proceeds.
    if (action.type === 'POP') history.goBack();
    else screen.dispatch(action);
  });
}
