import { useEffect, useImperativeHandle, useRef } from 'react';

import type { Services } from '@/services/Services';

import { convertToLocalUrl } from './siteUrls';

/** Chromium ignores a playlist's subtitles, so the sample stream's file is added as a track. */
const SAMPLE_TRACK = { index: 0, title: 'English', language: 'en' };

/**
 * Returns the browser preview's stand-in for react-native-video. With `mode` `failing` it reports
 * an error, and with `stalled` it never loads.
 */
export function createElementVideo(mode: string | null): Services['Video'] {
  return function ElementVideo({ ref, source, rate = 1, selectedTextTrack, ...props }) {
    const elementRef = useRef<HTMLVideoElement>(null);
    const url = convertToLocalUrl(String(source?.uri));
    const hasSubtitles = source?.type === 'm3u8';
    const isShowingSubtitles = selectedTextTrack?.type !== 'disabled';

    const reportPictureInPicture = () =>
      props.onPictureInPictureStatusChanged?.({ isActive: !!document.pictureInPictureElement });
    const reportPlaying = (isPlaying: boolean) =>
      props.onPlaybackStateChanged?.({ isPlaying, isSeeking: false });
    // play() rejects when a pause interrupts it.
    const startPlayback = () => void elementRef.current?.play().catch(() => {});

    useImperativeHandle(ref, () => ({
      seek: (currentTime) => void Object.assign(elementRef.current ?? {}, { currentTime }),
      pause: () => elementRef.current?.pause(),
      resume: startPlayback,
      enterPictureInPicture: () =>
        void elementRef.current?.requestPictureInPicture().then(reportPictureInPicture, () => {}),
      exitPictureInPicture: () =>
        void document.exitPictureInPicture().then(reportPictureInPicture, reportPictureInPicture),
      restoreUserInterfaceForPictureInPictureStopCompleted() {},
    }));

    useEffect(() => {
      const element = elementRef.current;
      if (!element) return;
      element.playbackRate = rate;
      for (const track of element.textTracks)
        track.mode = isShowingSubtitles ? 'showing' : 'disabled';
    }, [rate, isShowingSubtitles]);

    function handleMetadata(element: HTMLVideoElement) {
      if (mode === 'failing') return props.onError?.({ error: { errorString: 'Decoder failed' } });
      element.currentTime = (source?.startPosition ?? 0) / 1_000;
      props.onLoad?.({
        currentTime: element.currentTime,
        duration: element.duration,
        naturalSize: {
          width: element.videoWidth,
          height: element.videoHeight,
          orientation: 'landscape',
        },
        audioTracks: [],
        videoTracks: [],
        textTracks: hasSubtitles ? [SAMPLE_TRACK] : [],
      });
      startPlayback();
    }

    return (
      <video
        ref={elementRef}
        src={mode === 'stalled' ? undefined : url}
        style={{ flex: '1 1 0', width: '100%', minHeight: 0 }}
        onLoadedMetadata={({ currentTarget }) => handleMetadata(currentTarget)}
        onTimeUpdate={({ currentTarget: { currentTime, buffered, duration } }) =>
          props.onProgress?.({
            currentTime,
            playableDuration: buffered.length > 0 ? buffered.end(buffered.length - 1) : 0,
            seekableDuration: duration,
          })
        }
        onWaiting={() => props.onBuffer?.({ isBuffering: true })}
        onCanPlay={() => props.onBuffer?.({ isBuffering: false })}
        onPlaying={() => reportPlaying(true)}
        onPause={() => reportPlaying(false)}
        onEnded={() => props.onEnd?.()}
        onError={({ currentTarget }) =>
          props.onError?.({ error: { code: currentTarget.error?.code } })
        }
      >
        {hasSubtitles && <track kind="subtitles" src={new URL('subtitles.vtt', url).href} />}
      </video>
    );
  };
}
