import { setStringAsync } from 'expo-clipboard';

import { commonStrings } from '@/constants/strings/common';

import { useStores } from './useStores';

/** Returns a function that puts text on the clipboard and confirms it with a toast. */
export function useCopyText(): (text: string) => Promise<void> {
  const { toast } = useStores();

  return async (text) => {
    await setStringAsync(text);
    toast.getState().showToast({ message: commonStrings.copied, tone: 'success' });
  };
}
