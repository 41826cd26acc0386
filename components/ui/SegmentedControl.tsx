import { selectionAsync } from 'expo-haptics';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { ICON_SIZE, RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/constants/layout';
import { DURATION_MS } from '@/constants/motion';
import { MAX_BAR_FONT_SCALE } from '@/constants/typography';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string; icon?: IconName; isDisabled?: boolean }[];
  value: Value;
  onChange(value: Value): void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  style,
}: Props<Value>) {
  const { colors } = useTheme();
  const widthPercent = 100 / options.length;
  const leftPercent = widthPercent * options.findIndex((option) => option.value === value);
  const indicatorPosition = useAnimatedStyle(() => ({
    left: withTiming(`${leftPercent}%` as const, { duration: DURATION_MS.segment }),
  }));

  function selectValue(nextValue: Value) {
    if (nextValue === value) return;
    void selectionAsync();
    onChange(nextValue);
  }

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.mutedSurface }, style]}
    >
      <Animated.View
        style={[styles.indicatorFrame, { width: `${widthPercent}%` }, indicatorPosition]}
      >
        <View
          style={[
            styles.indicator,
            { backgroundColor: colors.selectedSurface, boxShadow: `0 1px 3px ${colors.shadow}` },
          ]}
        />
      </Animated.View>
      {options.map((option) => {
        const color = option.value === value ? colors.text : colors.secondaryText;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={option.value === value}
            disabled={option.isDisabled}
            onPress={() => selectValue(option.value)}
            style={styles.segment}
          >
            {option.icon && <Icon name={option.icon} size={ICON_SIZE.sm} color={color} />}
            <AppText
              variant="label"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: RADIUS.card },
  indicatorFrame: { position: 'absolute', top: 0, bottom: 0, padding: SPACING.xs },
  indicator: { flex: 1, borderRadius: RADIUS.field },
  segment: {
    flex: 1,
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    borderRadius: RADIUS.card,
  },
});
