import { useImperativeHandle } from 'react';
import { View } from 'react-native';

import type { Services } from '@/services/Services';

/** The fake renders a view that has the video's props. `videoRef` holds its ref's methods. */
export function createFakeVideo() {
  const videoRef = {
    seek: jest.fn(),
    pause: jest.fn(),
    resume: jest.fn(),
    enterPictureInPicture: jest.fn(),
    exitPictureInPicture: jest.fn(),
    restoreUserInterfaceForPictureInPictureStopCompleted: jest.fn(),
  };

  const Video: Services['Video'] = function Video({ ref, ...props }) {
    useImperativeHandle(ref, () => videoRef, []);
    return <View {...props} testID="native-video" />;
  };

  return { Video, videoRef };
}
