import type { SelectedTrack } from 'react-native-video';

import type { SubtitleTrack } from '@/store/video/playerStore';

/** Selects by index only as a last resort: on Android only the first track answers to its index. */
export function createTrackSelection(tracks: SubtitleTrack[], selectedIndex: number | null) {
  const track = tracks.find(({ index }) => index === selectedIndex);
  if (!track) return { type: 'disabled' } as SelectedTrack;

  const { index, language, title } = track;
  const isOnlyTrackInLanguage = tracks.every(
    (other) => other === track || other.language !== language
  );
  if (language && isOnlyTrackInLanguage)
    return { type: 'language', value: language } as SelectedTrack;
  if (title && index > 0) return { type: 'title', value: title } as SelectedTrack;
  return { type: 'index', value: index } as SelectedTrack;
}
