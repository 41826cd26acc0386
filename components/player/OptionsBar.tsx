import { StyleSheet, useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';

import { FloatingBar } from '@/components/ui/FloatingBar';
import { SPACING } from '@/constants/layout';
import { videoStrings } from '@/constants/strings/video';
import { useStores } from '@/hooks/useStores';
import type { Stream } from '@/lib/video/probeStream';
import { useServices } from '@/services/ServicesContext';
import type { PlayerStore } from '@/store/video/playerStore';

import { OptionButton } from './OptionButton';
import type { PlayerMenuName } from './PlayerMenu';

const MIN_WIDTH_WITH_FULL_CAPTIONS = 390;

interface Props {
  playerStore: PlayerStore;
  stream: Stream;
  onOpenMenu(name: PlayerMenuName): void;
  onTogglePictureInPicture(): void;
}

export function OptionsBar({ playerStore, stream, onOpenMenu, onTogglePictureInPicture }: Props) {
  const { castService } = useServices();
  const { toast } = useStores();
  const { width, fontScale } = useWindowDimensions();
  const rate = useStore(playerStore, (state) => state.rate);
  const qualityCap = useStore(playerStore, (state) => state.qualityCap);
  const hasSubtitles = useStore(playerStore, (state) => state.subtitleTracks.length > 0);
  const isShowingSubtitles = useStore(playerStore, (state) => state.subtitleIndex !== null);
  const playsInBackground = useStore(playerStore, (state) => state.playsInBackground);
  const hasFullCaptions = width >= MIN_WIDTH_WITH_FULL_CAPTIONS * fontScale;
  const quality = videoStrings.qualityValue(qualityCap?.height);
  const speed = videoStrings.speedValue(rate);

  function showRoutePicker() {
    castService.showRoutePicker().catch(() => toast.getState().showError(videoStrings.castFailed));
  }

  return (
    <FloatingBar style={styles.bar}>
      {stream.qualityCaps.length > 0 && (
        <OptionButton
          icon="options-outline"
          caption={quality}
          aria-label={`${videoStrings.quality}: ${quality}`}
          isHighlighted={qualityCap !== null}
          onPress={() => onOpenMenu('quality')}
        />
      )}
      {!stream.isLive && (
        <OptionButton
          icon="speedometer-outline"
          caption={speed}
          aria-label={`${videoStrings.speed}: ${speed}`}
          isHighlighted={rate !== 1}
          onPress={() => onOpenMenu('speed')}
        />
      )}
      {hasSubtitles && (
        <OptionButton
          icon={isShowingSubtitles ? 'chatbox-ellipses' : 'chatbox-ellipses-outline'}
          caption={videoStrings.subtitles}
          isHighlighted={isShowingSubtitles}
          onPress={() => onOpenMenu('subtitles')}
        />
      )}
      <OptionButton
        icon="albums-outline"
        caption={
          hasFullCaptions ? videoStrings.pictureInPicture : videoStrings.pictureInPictureShort
        }
        aria-label={videoStrings.pictureInPicture}
        onPress={onTogglePictureInPicture}
      />
      {castService.isAvailable() && (
        <OptionButton icon="tv-outline" caption={videoStrings.cast} onPress={showRoutePicker} />
      )}
      <OptionButton
        role="switch"
        icon={playsInBackground ? 'headset' : 'headset-outline'}
        caption={
          hasFullCaptions ? videoStrings.backgroundAudioCaption : videoStrings.backgroundAudioShort
        }
        aria-label={videoStrings.backgroundAudio}
        aria-checked={playsInBackground}
        isHighlighted={playsInBackground}
        onPress={() => playerStore.setState({ playsInBackground: !playsInBackground })}
      />
    </FloatingBar>
  );
}

const styles = StyleSheet.create({
  bar: {
    width: '100%',
    maxWidth: 520,
    alignSelf: 'center',
    flexDirection: 'row',
    paddingHorizontal: SPACING.xs,
  },
});
