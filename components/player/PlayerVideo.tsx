import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent, useMemo, type RefObject } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { videoStrings } from '@/constants/strings/video';
import { PLAYER_LOAD_TIMEOUT_MS } from '@/constants/video';
import { useStores } from '@/hooks/useStores';
import type { PlayerRequest } from '@/lib/video/PlayerRequest';
import type { VideoRef } from '@/services/Services';
import { useServices } from '@/services/ServicesContext';
import { isWaitingForData, type PlayerStore } from '@/store/video/playerStore';

import { createTrackSelection } from './createTrackSelection';
import { createVideoSource } from './createVideoSource';

/** ExoPlayer's ERROR_CODE_BEHIND_LIVE_WINDOW, from which the library recovers by itself. */
const BEHIND_LIVE_WINDOW_CODE = '21002';
const PROGRESS_INTERVAL_MS = 500;

interface Props {
  videoRef: RefObject<VideoRef | null>;
  request: PlayerRequest;
  playerStore: PlayerStore;
  onPictureInPictureChange(isActive: boolean): void;
}

export function PlayerVideo({ videoRef, request, playerStore, onPictureInPictureChange }: Props) {
  const { Video } = useServices();
  const { toast } = useStores();
  const screen = useNavigation();
  const player = playerStore.getState();
  const rate = useStore(playerStore, (state) => state.rate);
  const maxBitRate = useStore(playerStore, (state) => state.qualityCap?.maxBitRate ?? 0);
  const subtitleTracks = useStore(playerStore, (state) => state.subtitleTracks);
  const subtitleIndex = useStore(playerStore, (state) => state.subtitleIndex);
  const playsInBackground = useStore(playerStore, (state) => state.playsInBackground);
  const isWaiting = useStore(playerStore, isWaitingForData);
  const source = useMemo(() => createVideoSource(request), [request]);

  function returnToWebPlayer() {
    if (!screen.isFocused()) return;
    toast.getState().showError(videoStrings.unavailable);
    screen.goBack();
  }

  const handleTimeout = useEffectEvent(returnToWebPlayer);
  useEffect(() => {
    if (!isWaiting) return;
    const timeoutId = setTimeout(handleTimeout, PLAYER_LOAD_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [isWaiting]);

  useEffect(() => playerStore.getState().attachVideo(videoRef.current), [playerStore, videoRef]);

  return (
    <Video
      ref={videoRef}
      source={source}
      style={styles.video}
      resizeMode="contain"
      rate={rate}
      maxBitRate={maxBitRate}
      selectedTextTrack={createTrackSelection(subtitleTracks, subtitleIndex)}
      playInBackground={playsInBackground}
      playWhenInactive={playsInBackground}
      showNotificationControls={playsInBackground}
      ignoreSilentSwitch="ignore"
      allowsExternalPlayback
      preventsDisplaySleepDuringVideoPlayback={false}
      progressUpdateInterval={PROGRESS_INTERVAL_MS}
      onLoad={({ duration, textTracks }) => {
        player.handleLoad(duration);
        playerStore.setState({ subtitleTracks: textTracks });
      }}
      onTextTracks={({ textTracks }) => playerStore.setState({ subtitleTracks: textTracks })}
      onProgress={(event) => player.handleProgress(event.currentTime, event.playableDuration)}
      onBuffer={({ isBuffering }) => player.handleBuffering(isBuffering)}
      onPlaybackStateChanged={({ isPlaying, isSeeking }) => {
        if (isPlaying || !isSeeking) player.handlePlayingChange(isPlaying);
      }}
      // Headphones were unplugged.
      onAudioBecomingNoisy={() => {
        if (!playerStore.getState().isPaused) player.togglePlayback();
      }}
      onEnd={player.handleEnd}
      onError={({ error }) => {
        if (error?.errorCode !== BEHIND_LIVE_WINDOW_CODE) returnToWebPlayer();
      }}
      onPictureInPictureStatusChanged={({ isActive }) => onPictureInPictureChange(isActive)}
      onRestoreUserInterfaceForPictureInPictureStop={() =>
        videoRef.current?.restoreUserInterfaceForPictureInPictureStopCompleted(true)
      }
    />
  );
}

const styles = StyleSheet.create({
  video: { flex: 1 },
});
