import { useEffect, useState, type RefObject } from 'react';

import { videoStrings } from '@/constants/strings/video';
import { useStores } from '@/hooks/useStores';
import type { VideoRef } from '@/services/Services';

/** The library reports nothing when the device refuses, so silence counts as a failure. */
const START_TIMEOUT_MS = 3_000;

export function usePictureInPicture(videoRef: RefObject<VideoRef | null>) {
  const { toast } = useStores();
  const [status, setStatus] = useState<'inactive' | 'starting' | 'active'>('inactive');

  useEffect(() => {
    if (status !== 'starting') return;
    const timeoutId = setTimeout(() => {
      setStatus('inactive');
      toast.getState().showError(videoStrings.pictureInPictureFailed);
    }, START_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [status, toast]);

  return {
    togglePictureInPicture() {
      if (status === 'active') return videoRef.current?.exitPictureInPicture();
      setStatus('starting');
      videoRef.current?.enterPictureInPicture();
    },
    handleStatusChange: (isActive: boolean) => setStatus(isActive ? 'active' : 'inactive'),
  };
}
