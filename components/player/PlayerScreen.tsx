import { router, Stack } from 'expo-router';
import { useRef, useState } from 'react';
import { StatusBar, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { SystemBars } from '@/components/ui/SystemBars';
import { BLACK } from '@/constants/colors';
import { MAX_CONTENT_WIDTH, SPACING } from '@/constants/layout';
import { JUMP_SEC } from '@/constants/video';
import { useShortcuts } from '@/hooks/useShortcuts';
import type { PlayerRequest } from '@/lib/video/PlayerRequest';
import type { VideoRef } from '@/services/Services';

import { FadingControls } from './FadingControls';
import { KeepAwake } from './KeepAwake';
import { OptionsBar } from './OptionsBar';
import { PlayerHeader } from './PlayerHeader';
import { PlayerMenu, type PlayerMenuName } from './PlayerMenu';
import { PlayerVideo } from './PlayerVideo';
import { Scrubber } from './Scrubber';
import { TransportControls } from './TransportControls';
import { usePictureInPicture } from './usePictureInPicture';
import { usePlayerStore } from './usePlayerStore';

// A back swipe would compete with the scrubber.
const SCREEN_OPTIONS = { gestureEnabled: false, autoHideHomeIndicator: true };

export function PlayerScreen({ request }: { request: PlayerRequest }) {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const playerStore = usePlayerStore(request);
  const isPaused = useStore(playerStore, (state) => state.isPaused);
  const videoRef = useRef<VideoRef>(null);
  const pictureInPicture = usePictureInPicture(videoRef);
  const [menuName, setMenuName] = useState<PlayerMenuName | null>(null);
  const isLandscape = width > height;
  const { page, stream } = request;

  const { jumpBy, togglePlayback } = playerStore.getState();
  useShortcuts({
    togglePlayback,
    jumpBack: () => jumpBy(-JUMP_SEC.short),
    jumpForward: () => jumpBy(JUMP_SEC.short),
    back: router.back,
    escape: router.back,
  });

  const header = <PlayerHeader page={page} />;
  const scrubber = <Scrubber playerStore={playerStore} isLive={stream.isLive} />;
  const transport = (
    <TransportControls playerStore={playerStore} isLive={stream.isLive} isSingleRow={isLandscape} />
  );
  const options = (
    <OptionsBar
      playerStore={playerStore}
      stream={stream}
      onOpenMenu={setMenuName}
      onTogglePictureInPicture={pictureInPicture.togglePictureInPicture}
    />
  );

  // PlayerVideo keeps its index in both layouts, so that rotating does not reload the stream.
  return (
    <View
      style={[
        styles.screen,
        !isLandscape && { paddingTop: insets.top, paddingBottom: insets.bottom },
      ]}
    >
      <Stack.Screen options={SCREEN_OPTIONS} />
      <SystemBars />
      {!isPaused && <KeepAwake />}
      {isLandscape ? <StatusBar hidden animated /> : header}
      <PlayerVideo
        videoRef={videoRef}
        request={request}
        playerStore={playerStore}
        onPictureInPictureChange={pictureInPicture.handleStatusChange}
      />
      {isLandscape ? (
        <FadingControls playerStore={playerStore} isPinned={menuName !== null}>
          {header}
          {transport}
          <View style={styles.landscapeFooter}>
            {scrubber}
            {options}
          </View>
        </FadingControls>
      ) : (
        <View style={styles.portraitControls}>
          {scrubber}
          {transport}
          {options}
        </View>
      )}
      {menuName && (
        <PlayerMenu
          name={menuName}
          playerStore={playerStore}
          stream={stream}
          onClose={() => setMenuName(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: BLACK },
  portraitControls: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.sm,
    paddingBottom: SPACING.lg,
  },
  landscapeFooter: { padding: SPACING.sm },
});
