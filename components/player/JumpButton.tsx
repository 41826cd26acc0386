import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/constants/layout';
import { videoStrings } from '@/constants/strings/video';
import { MAX_BAR_FONT_SCALE } from '@/constants/typography';
import { JUMP_SEC, PLAYER_COLORS } from '@/constants/video';

interface Props {
  offsetSec: number;
  disabled: boolean;
  onJump(offsetSec: number): void;
}

export function JumpButton({ offsetSec, disabled, onJump }: Props) {
  return (
    <Touchable
      aria-label={videoStrings.jumpDescription(offsetSec)}
      disabled={disabled}
      onPress={() => onJump(offsetSec)}
      style={[styles.button, Math.abs(offsetSec) === JUMP_SEC.long && styles.wideButton]}
    >
      <AppText variant="label" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {videoStrings.jumpLabel(offsetSec)}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    borderRadius: RADIUS.pill,
    backgroundColor: PLAYER_COLORS.button,
    alignItems: 'center',
    justifyContent: 'center',
  },
  wideButton: { paddingHorizontal: SPACING.lg },
});
