import Slider from '@react-native-community/slider';
import { Platform, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { WHITE } from '@/constants/colors';
import { ICON_SIZE, RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/constants/layout';
import { videoStrings } from '@/constants/strings/video';
import { MAX_BAR_FONT_SCALE } from '@/constants/typography';
import { PLAYER_COLORS } from '@/constants/video';
import { useTheme } from '@/hooks/useTheme';
import { formatPlaybackTime } from '@/lib/video/formatPlaybackTime';
import type { PlayerStore } from '@/store/video/playerStore';

const THUMB_SIZE = 20;
const TRACK_HEIGHT = 6;
/** The distance from the slider's edge to the centre of its thumb at either end. */
const TRACK_INSET = Platform.OS === 'android' ? 16 : THUMB_SIZE / 2;

export function Scrubber({ playerStore, isLive }: { playerStore: PlayerStore; isLive: boolean }) {
  const { colors } = useTheme();
  const { positionSec, bufferedSec, durationSec, scrubSec, seekTo } = useStore(playerStore);
  const shownSec = scrubSec ?? positionSec;
  const shownTime = formatPlaybackTime(shownSec);
  const setScrubSec = (timeSec: number | null) => playerStore.setState({ scrubSec: timeSec });

  function createFillStyle(timeSec: number, backgroundColor: string) {
    const percent = durationSec > 0 ? Math.min(timeSec / durationSec, 1) * 100 : 0;
    return [styles.fill, { width: `${percent}%` as const, backgroundColor }];
  }

  if (isLive) {
    return (
      <View style={styles.live}>
        <Icon name="radio-outline" size={ICON_SIZE.md} color={colors.destructive} />
        <AppText variant="label">{videoStrings.live}</AppText>
      </View>
    );
  }

  return (
    <View>
      <View style={styles.track}>
        <View style={createFillStyle(bufferedSec, PLAYER_COLORS.bufferedTrack)} />
        <View style={createFillStyle(shownSec, colors.accent)} />
      </View>
      <Slider
        aria-label={videoStrings.position}
        accessibilityLabel={videoStrings.position}
        aria-valuetext={videoStrings.progress(shownTime, formatPlaybackTime(durationSec))}
        disabled={durationSec === 0}
        maximumValue={durationSec || 1}
        value={durationSec > 0 ? shownSec : 0}
        onSlidingStart={setScrubSec}
        // A screen reader changes the value without sliding.
        onValueChange={(timeSec) =>
          playerStore.getState().scrubSec === null ? seekTo(timeSec) : setScrubSec(timeSec)
        }
        onSlidingComplete={(timeSec) => {
          seekTo(timeSec);
          setScrubSec(null);
        }}
        tapToSeek
        minimumTrackTintColor="transparent"
        maximumTrackTintColor="transparent"
        thumbTintColor={WHITE}
        thumbSize={THUMB_SIZE}
        style={styles.slider}
      />
      <View style={styles.times}>
        <AppText variant="caption" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {shownTime}
        </AppText>
        {durationSec > 0 && (
          <AppText variant="caption" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            −{formatPlaybackTime(Math.max(durationSec - Math.floor(shownSec), 0))}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { height: TOUCH_TARGET_SIZE },
  track: {
    position: 'absolute',
    top: (TOUCH_TARGET_SIZE - TRACK_HEIGHT) / 2,
    left: TRACK_INSET,
    right: TRACK_INSET,
    height: TRACK_HEIGHT,
    borderRadius: RADIUS.pill,
    overflow: 'hidden',
    backgroundColor: PLAYER_COLORS.track,
  },
  fill: { position: 'absolute', height: '100%' },
  times: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: -SPACING.sm,
    paddingHorizontal: TRACK_INSET,
    pointerEvents: 'none',
  },
  live: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.sm, padding: SPACING.sm },
});
