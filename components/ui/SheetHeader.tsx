import { StyleSheet, View } from 'react-native';

import { ICON_SIZE, RADIUS, SPACING } from '@/constants/layout';
import { commonStrings } from '@/constants/strings/common';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { TextButton } from './TextButton';

export interface SheetHeaderProps {
  title: string;
  subtitle?: string;
  action?: { label: string; isDestructive?: boolean; onPress(): void };
}

interface Props extends SheetHeaderProps {
  hasHandle: boolean;
  onClose(): void;
}

export function SheetHeader({ title, subtitle, action, hasHandle, onClose }: Props) {
  const { colors } = useTheme();
  return (
    <View style={styles.header}>
      {hasHandle && <View style={[styles.handle, { backgroundColor: colors.cardBorder }]} />}
      <View style={styles.row}>
        <View style={styles.text}>
          <AppText variant="heading" role="heading" numberOfLines={2}>
            {title}
          </AppText>
          {subtitle !== undefined && (
            <AppText variant="caption" numberOfLines={2}>
              {subtitle}
            </AppText>
          )}
        </View>
        {action && (
          <TextButton
            label={action.label}
            color={action.isDestructive ? colors.destructive : undefined}
            onPress={action.onPress}
          />
        )}
        <IconButton
          icon="close"
          iconSize={ICON_SIZE.md}
          label={commonStrings.dismiss}
          color={colors.secondaryText}
          onPress={onClose}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.sm, paddingBottom: SPACING.xs, gap: SPACING.xs },
  handle: { width: 40, height: 4, alignSelf: 'center', borderRadius: RADIUS.pill },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  text: { flex: 1, paddingVertical: SPACING.xs },
});
