import { requireNativeModule } from 'expo';
import { useLayoutEffect, type Ref } from 'react';
import { Platform } from 'react-native';
import { Video, type VideoRef } from 'react-native-video';

import type { Services } from '@/services/Services';

/** react-native-video, with cookies that last for one playback. patches/ does this on Android. */
export const NativeVideo: Services['Video'] = function NativeVideo({ ref, ...props }) {
  useLayoutEffect(() => {
    if (Platform.OS !== 'ios') return;
    const websiteData = requireNativeModule<{ clearPlayerCookies(): void }>('WebsiteData');
    websiteData.clearPlayerCookies();
    return () => websiteData.clearPlayerCookies();
  }, []);

  return <Video ref={ref as Ref<VideoRef>} {...props} />;
};
