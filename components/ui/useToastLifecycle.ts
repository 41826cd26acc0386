import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { DURATION_MS } from '@/constants/motion';
import { useStores } from '@/hooks/useStores';

/** Announces each toast and expires it. Called once, at the root. */
export function useToastLifecycle(): void {
  const toastStore = useStores().toast;

  useEffect(() => {
    let timeoutId: ReturnType<typeof setTimeout> | undefined;

    const unsubscribe = toastStore.subscribe(({ toast, expireToast }, previous) => {
      if (toast === previous.toast) return;
      clearTimeout(timeoutId);
      if (!toast) return;

      AccessibilityInfo.announceForAccessibility(toast.message);
      if (toast.tone === 'success') void notificationAsync(NotificationFeedbackType.Success);
      const needsAttention = toast.action || toast.tone === 'error';
      timeoutId = setTimeout(
        expireToast,
        needsAttention ? DURATION_MS.longToast : DURATION_MS.toast
      );
    });

    return () => {
      clearTimeout(timeoutId);
      unsubscribe();
    };
  }, [toastStore]);
}
