import type { MenuItem } from '@/components/ui/MenuRow';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { videoStrings } from '@/constants/strings/video';
import { PLAYBACK_RATES } from '@/constants/video';
import type { Stream } from '@/lib/video/probeStream';
import type { PlayerStore, SubtitleTrack } from '@/store/video/playerStore';

export type PlayerMenuName = 'quality' | 'speed' | 'subtitles';

interface Props {
  name: PlayerMenuName;
  playerStore: PlayerStore;
  stream: Stream;
  onClose(): void;
}

function getTrackLabel(track: SubtitleTrack | null): string {
  if (!track) return videoStrings.subtitlesOff;
  return track.title || track.language || videoStrings.subtitleTrack(track.index + 1);
}

export function PlayerMenu({ name, playerStore, stream, onClose }: Props) {
  const state = playerStore.getState();
  const items: Record<PlayerMenuName, MenuItem[]> = {
    quality: [null, ...stream.qualityCaps].map((qualityCap) => ({
      label: videoStrings.qualityValue(qualityCap?.height),
      isSelected: qualityCap === state.qualityCap,
      onPress: () => playerStore.setState({ qualityCap }),
    })),
    speed: PLAYBACK_RATES.map((rate) => ({
      label: videoStrings.speedValue(rate),
      isSelected: rate === state.rate,
      onPress: () => playerStore.setState({ rate }),
    })),
    subtitles: [null, ...state.subtitleTracks].map((track) => {
      const subtitleIndex = track?.index ?? null;
      return {
        label: getTrackLabel(track),
        isSelected: subtitleIndex === state.subtitleIndex,
        onPress: () => playerStore.setState({ subtitleIndex }),
      };
    }),
  };

  return (
    <MenuSheet
      title={videoStrings[name]}
      subtitle={name === 'quality' ? videoStrings.qualityHint : undefined}
      items={items[name]}
      onClose={onClose}
    />
  );
}
