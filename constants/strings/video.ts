import { formatCount } from './common';

export const videoStrings = {
  resumeAt: (time: string) => `Resume at ${time}`,
  startOver: 'Start Over',
  watched: 'Watched',
  timeLeft(remainingSec: number) {
    const minutes = Math.ceil(remainingSec / 60);
    if (minutes < 60) return `${minutes} min left`;
    return `${Math.floor(minutes / 60)} hr ${minutes % 60} min left`;
  },
  progress: (position: string, duration: string) => `${position} of ${duration}`,
  playNatively: 'Play natively',
  unavailable: 'Native playback unavailable.',
  closePlayer: 'Close player',
  play: 'Play',
  pause: 'Pause',
  replay: 'Replay',
  buffering: 'Buffering',
  live: 'Live',
  position: 'Playback position',
  jumpLabel(offsetSec: number) {
    const seconds = Math.abs(offsetSec);
    return `${offsetSec < 0 ? '−' : '+'}${seconds > 60 ? `${seconds / 60} min` : seconds}`;
  },
  jumpDescription(offsetSec: number) {
    const seconds = Math.abs(offsetSec);
    const amount =
      seconds > 60 ? formatCount(seconds / 60, 'minute') : formatCount(seconds, 'second');
    return `${offsetSec < 0 ? 'Back' : 'Forward'} ${amount}`;
  },
  quality: 'Quality',
  qualityHint: 'The highest quality to stream',
  qualityValue: (height?: number) => (height ? `${height}p` : 'Auto'),
  speed: 'Speed',
  speedValue: (rate: number) => `${rate}×`,
  subtitles: 'Subtitles',
  subtitlesOff: 'Off',
  subtitleTrack: (trackNumber: number) => `Track ${trackNumber}`,
  pictureInPicture: 'Picture in Picture',
  pictureInPictureShort: 'PiP',
  pictureInPictureFailed: "Picture in Picture isn't available. Check your device's settings.",
  cast: 'Cast',
  castFailed: "Casting isn't available on this device.",
  backgroundAudio: 'Background audio',
  backgroundAudioCaption: 'Background',
  backgroundAudioShort: 'Audio',
  incognitoTitle: 'Video',
} as const;
