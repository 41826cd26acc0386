import { ActivityIndicator, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { BLACK, WHITE } from '@/constants/colors';
import { ICON_SIZE, RADIUS } from '@/constants/layout';
import { videoStrings } from '@/constants/strings/video';
import { isWaitingForData, type PlayerStore } from '@/store/video/playerStore';

const BUTTON_SIZE = 72;
const ACTION_ICONS = { play: 'play', pause: 'pause', replay: 'refresh' } as const;

export function PlayButton({ playerStore }: { playerStore: PlayerStore }) {
  const isWaiting = useStore(playerStore, isWaitingForData);
  const action = useStore(playerStore, ({ hasEnded, isPaused }) => {
    if (hasEnded) return 'replay';
    return isPaused ? 'play' : 'pause';
  });

  return (
    <Touchable
      aria-label={videoStrings[action]}
      aria-busy={isWaiting}
      onPress={playerStore.getState().togglePlayback}
      style={styles.button}
    >
      {isWaiting ? (
        <ActivityIndicator size="large" color={BLACK} aria-label={videoStrings.buffering} />
      ) : (
        <Icon name={ACTION_ICONS[action]} size={ICON_SIZE.xl} color={BLACK} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    borderRadius: RADIUS.pill,
    backgroundColor: WHITE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
