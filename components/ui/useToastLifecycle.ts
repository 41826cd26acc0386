import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { DURATION_MS } from '@/constants/motion';
import { commonStrings } from '@/constants/strings/common';
import { useStores } from '@/hooks/useStores';
import { useServices } from '@/services/ServicesContext';
import type { Toast } from '@/store/toastStore';

function getDurationMs({ action, tone }: Toast, isScreenReaderEnabled: boolean): number {
  if (action && isScreenReaderEnabled) return DURATION_MS.screenReaderActionToast;
  return action || tone === 'error' ? DURATION_MS.longToast : DURATION_MS.toast;
}

/** Announces each toast and expires it. Called once, at the root. */
export function useToastLifecycle(): void {
  const toastStore = useStores().toast;
  const { screenReader } = useServices();

  useEffect(() => {
    let timeoutId: ReturnType<typeof setTimeout> | undefined;

    const unsubscribe = toastStore.subscribe(({ toast, expireToast }, previous) => {
      if (toast === previous.toast) return;
      clearTimeout(timeoutId);
      if (!toast) return;

      AccessibilityInfo.announceForAccessibility(
        toast.action
          ? commonStrings.toastWithAction(toast.message, toast.action.label)
          : toast.message
      );
      if (toast.tone === 'success') void notificationAsync(NotificationFeedbackType.Success);
      timeoutId = setTimeout(expireToast, getDurationMs(toast, screenReader.isEnabled()));
    });

    return () => {
      clearTimeout(timeoutId);
      unsubscribe();
    };
  }, [screenReader, toastStore]);
}
