import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SIDEBAR_WIDTH, SPACING, TOUCH_TARGET_SIZE } from '@/constants/layout';
import { MAX_BAR_FONT_SCALE } from '@/constants/typography';
import { useFloatingBarOffset } from '@/hooks/useBottomBarInset';
import { getTint, useTheme } from '@/hooks/useTheme';
import { commonStrings } from '@/constants/strings/common';

import { AppLogo } from './AppLogo';
import { AppText } from './AppText';
import { FloatingBar } from './FloatingBar';
import { Icon } from './Icon';
import { TAB_ITEMS, type TabNavigationProps } from './tabItems';
import { Touchable } from './Touchable';

export function Sidebar({ selectedRouteName, onSelect }: TabNavigationProps) {
  const { colors } = useTheme();
  const top = useSafeAreaInsets().top + SPACING.sm;
  const bottom = useFloatingBarOffset();

  return (
    <FloatingBar style={[styles.sidebar, { top, bottom }]}>
      <View style={styles.row}>
        <AppLogo />
        <AppText variant="heading" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {commonStrings.appName}
        </AppText>
      </View>
      <ScrollView role="tablist" contentContainerStyle={styles.items}>
        {Object.values(TAB_ITEMS).map((item) => {
          const isSelected = item.routeName === selectedRouteName;
          const hue = colors[item.hue];
          return (
            <Touchable
              key={item.routeName}
              role="tab"
              aria-label={item.label}
              aria-selected={isSelected}
              onPress={() => onSelect(item.routeName)}
              style={[styles.row, isSelected && { backgroundColor: getTint(hue) }]}
            >
              <Icon
                name={isSelected ? item.selectedIcon : item.icon}
                color={isSelected ? hue : colors.secondaryText}
              />
              <AppText
                variant="rowTitle"
                color={isSelected ? colors.text : colors.secondaryText}
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              >
                {item.label}
              </AppText>
            </Touchable>
          );
        })}
      </ScrollView>
    </FloatingBar>
  );
}

const styles = StyleSheet.create({
  sidebar: {
    position: 'absolute',
    left: SPACING.sm,
    width: SIDEBAR_WIDTH,
    padding: SPACING.sm,
    gap: SPACING.md,
  },
  items: { gap: SPACING.xs },
  row: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.card,
  },
});
