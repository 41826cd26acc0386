import { StyleSheet } from 'react-native';

import { BOTTOM_BAR_HEIGHT, RADIUS, SPACING } from '@/constants/layout';
import { useFloatingBarOffset } from '@/hooks/useBottomBarInset';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { BottomFade } from './BottomFade';
import { FloatingBar } from './FloatingBar';
import { Icon } from './Icon';
import { TAB_ITEMS, type TabNavigationProps } from './tabItems';
import { Touchable } from './Touchable';

const { library, notebook, home, savedSites, settings } = TAB_ITEMS;
const ITEMS = [library, notebook, home, savedSites, settings];

export function BottomBar({ selectedRouteName, onSelect }: TabNavigationProps) {
  const { colors } = useTheme();
  const bottom = useFloatingBarOffset();

  return (
    <>
      <BottomFade />
      <FloatingBar role="tablist" style={[styles.bar, { bottom }]}>
        {ITEMS.map((item) => {
          const isSelected = item.routeName === selectedRouteName;
          const color = isSelected ? colors[item.hue] : colors.secondaryText;
          return (
            <Touchable
              key={item.routeName}
              role="tab"
              aria-label={item.label}
              aria-selected={isSelected}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={item.label}
              onPress={() => onSelect(item.routeName)}
              style={styles.item}
            >
              <Icon name={isSelected ? item.selectedIcon : item.icon} size={22} color={color} />
              <AppText
                variant={isSelected ? 'label' : 'caption'}
                color={color}
                numberOfLines={1}
                allowFontScaling={false}
                style={styles.label}
              >
                {item.label}
              </AppText>
            </Touchable>
          );
        })}
      </FloatingBar>
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: SPACING.sm,
    right: SPACING.sm,
    height: BOTTOM_BAR_HEIGHT,
    flexDirection: 'row',
    padding: SPACING.xs,
  },
  item: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.card },
  // Wider than an item on the smallest phones, where "Saved Sites" would otherwise be cut.
  label: { fontSize: 12, lineHeight: 18, minWidth: 72, textAlign: 'center' },
});
