import { selectionAsync } from 'expo-haptics';
import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { BORDER_WIDTH, ICON_SIZE, RADIUS, SCREEN_GUTTER, SPACING } from '@/constants/layout';
import { formatNumber } from '@/constants/strings/common';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface PillOption<Value> {
  value: Value;
  label: string;
  count?: number;
  icon?: IconName;
}

interface Props<Value> {
  options: PillOption<Value>[];
  value: Value;
  onChange(value: Value): void;
}

export function PillTabs<Value extends string>({ options, value, onChange }: Props<Value>) {
  const { colors } = useTheme();
  const selectedStyle = { backgroundColor: colors.accent, borderColor: colors.accent };
  const unselectedStyle = { backgroundColor: colors.surface, borderColor: colors.cardBorder };
  const scrollViewRef = useRef<ScrollView>(null);
  const isMotionReduced = useReducedMotion();
  const viewportWidth = useRef(0);
  const pillCenters = useRef(new Map<Value, number>());

  // `value` can be set from elsewhere, while its pill is out of view.
  useEffect(() => {
    const pillCenter = pillCenters.current.get(value);
    if (pillCenter === undefined) return;
    scrollViewRef.current?.scrollTo({
      x: Math.max(0, pillCenter - viewportWidth.current / 2),
      animated: !isMotionReduced,
    });
  }, [isMotionReduced, value]);

  return (
    <ScrollView
      ref={scrollViewRef}
      onLayout={({ nativeEvent }) => (viewportWidth.current = nativeEvent.layout.width)}
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? colors.inverseText : undefined;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-label={[option.label, option.count].join(' ').trim()}
            aria-selected={isSelected}
            onPress={() => {
              void selectionAsync();
              onChange(option.value);
            }}
            onLayout={({ nativeEvent: { layout } }) =>
              pillCenters.current.set(option.value, layout.x + layout.width / 2)
            }
            style={styles.target}
          >
            <View style={[styles.pill, isSelected ? selectedStyle : unselectedStyle]}>
              {option.icon && <Icon name={option.icon} size={ICON_SIZE.sm} color={color} />}
              <AppText variant="label" color={color} numberOfLines={1} style={styles.label}>
                {option.label}
              </AppText>
              {option.count !== undefined && (
                <AppText variant="caption" color={color}>
                  {formatNumber(option.count)}
                </AppText>
              )}
            </View>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  content: { paddingHorizontal: SCREEN_GUTTER - SPACING.xs, paddingVertical: SPACING.sm },
  target: { padding: SPACING.xs, borderRadius: RADIUS.pill },
  pill: {
    minHeight: 40,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.pill,
    borderWidth: BORDER_WIDTH,
  },
  label: { maxWidth: 220 },
});
