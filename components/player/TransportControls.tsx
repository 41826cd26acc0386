import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { SPACING } from '@/constants/layout';
import { JUMP_SEC, MIN_LONG_JUMP_DURATION_SEC } from '@/constants/video';
import type { PlayerStore } from '@/store/video/playerStore';

import { JumpButton } from './JumpButton';
import { PlayButton } from './PlayButton';

interface Props {
  playerStore: PlayerStore;
  isLive: boolean;
  isSingleRow: boolean;
}

export function TransportControls({ playerStore, isLive, isSingleRow }: Props) {
  const durationSec = useStore(playerStore, (state) => state.durationSec);
  const hasLongJumps = durationSec >= MIN_LONG_JUMP_DURATION_SEC;

  function renderJump(offsetSec: number) {
    if (isLive) return null;
    return (
      <JumpButton
        offsetSec={offsetSec}
        disabled={durationSec === 0}
        onJump={playerStore.getState().jumpBy}
      />
    );
  }

  return (
    <View style={[styles.controls, isSingleRow && hasLongJumps && styles.wideControls]}>
      <View style={styles.mainRow}>
        {hasLongJumps && isSingleRow && renderJump(-JUMP_SEC.long)}
        {renderJump(-JUMP_SEC.medium)}
        {renderJump(-JUMP_SEC.short)}
        <PlayButton playerStore={playerStore} />
        {renderJump(JUMP_SEC.short)}
        {renderJump(JUMP_SEC.medium)}
        {hasLongJumps && isSingleRow && renderJump(JUMP_SEC.long)}
      </View>
      {hasLongJumps && !isSingleRow && (
        <View style={styles.secondRow}>
          {renderJump(-JUMP_SEC.long)}
          {renderJump(JUMP_SEC.long)}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { width: '100%', maxWidth: 400, alignSelf: 'center', gap: SPACING.md },
  wideControls: { maxWidth: 620 },
  mainRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-around' },
  secondRow: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.md },
});
