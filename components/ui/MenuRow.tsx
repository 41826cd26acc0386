import { StyleSheet } from 'react-native';

import { ICON_SIZE, RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Touchable } from './Touchable';

export interface MenuItem {
  label: string;
  icon?: IconName;
  isDestructive?: boolean;
  /** When defined, the item is one of a set of choices. */
  isSelected?: boolean;
  onPress(): void;
}

export function MenuRow({ label, icon, isDestructive, isSelected, onPress }: MenuItem) {
  const { colors } = useTheme();
  const color = isDestructive ? colors.destructive : undefined;
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.row}
    >
      {icon && <IconDisc icon={icon} color={color} />}
      <AppText variant="rowTitle" color={color} style={styles.label}>
        {label}
      </AppText>
      {isSelected && <Icon name="checkmark" size={ICON_SIZE.md} color={colors.accent} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginHorizontal: -SPACING.sm,
    padding: SPACING.sm,
    borderRadius: RADIUS.field,
  },
  label: { flex: 1, fontSize: 16 },
});
