import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { ICON_SIZE, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  title: string;
  subtitle?: string;
  /** Defaults to a chevron when the row can be pressed. */
  trailing?: ReactNode;
  onPress?(): void;
  style?: StyleProp<ViewStyle>;
}

export function ListRow({ icon, title, subtitle, trailing, onPress, style }: Props) {
  const { colors } = useTheme();
  const content = (
    <>
      <IconDisc icon={icon} />
      <View style={styles.text}>
        <AppText variant="rowTitle">{title}</AppText>
        {subtitle !== undefined && <AppText variant="caption">{subtitle}</AppText>}
      </View>
      {trailing ??
        (onPress && (
          <Icon name="chevron-forward" size={ICON_SIZE.md} color={colors.secondaryText} />
        ))}
    </>
  );

  if (!onPress) return <View style={[styles.row, style]}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={[styles.row, style]}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1 },
});
