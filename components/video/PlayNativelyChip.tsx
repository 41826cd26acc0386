import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { BORDER_WIDTH, ICON_SIZE, RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/constants/layout';
import { videoStrings } from '@/constants/strings/video';
import { MAX_BAR_FONT_SCALE } from '@/constants/typography';
import { useStores } from '@/hooks/useStores';
import { useTheme } from '@/hooks/useTheme';
import type { PageVideoStore } from '@/store/video/pageVideoStore';

export function PlayNativelyChip({ videoStore }: { videoStore: PageVideoStore }) {
  const { colors } = useTheme();
  const { navigation } = useStores();
  const hasStream = useStore(videoStore, (state) => state.stream !== null);

  function openPlayer() {
    const playerRequest = videoStore.getState().startHandover();
    if (!playerRequest) return;
    navigation.setState({ playerRequest });
    router.navigate('/player');
  }

  if (!hasStream) return null;
  return (
    <Touchable
      aria-label={videoStrings.playNatively}
      onPress={openPlayer}
      style={[styles.chip, { backgroundColor: colors.text, borderColor: colors.fieldBorder }]}
    >
      <Icon name="play" size={ICON_SIZE.sm} color={colors.inverseText} />
      <AppText
        variant="label"
        color={colors.inverseText}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {videoStrings.playNatively}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    position: 'absolute',
    right: SPACING.md,
    bottom: SPACING.sm,
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.pill,
    borderWidth: BORDER_WIDTH,
  },
});
