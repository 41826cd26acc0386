import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Touchable } from '@/components/ui/Touchable';
import { ICON_SIZE, SPACING } from '@/constants/layout';
import { useLayout } from '@/hooks/useLayout';
import { useTheme } from '@/hooks/useTheme';

export const TILE_SIZE = 40;

interface RowAction {
  icon: IconName;
  label: string;
  onPress(): void;
}

export interface TileRowProps {
  tile: ReactNode;
  title: string;
  caption: string;
  progress?: { label: string; progress: number };
  actions?: RowAction[];
  onPress(): void;
}

export function TileRow({ tile, title, caption, progress, actions, onPress }: TileRowProps) {
  const { colors } = useTheme();
  const lineCount = useLayout().hasLargeText ? 3 : 1;
  return (
    <View style={styles.row}>
      <Touchable
        aria-label={`${title}, ${caption}`}
        onPress={onPress}
        style={[styles.content, actions && styles.contentWithActions]}
      >
        {tile}
        <View style={styles.text}>
          <AppText variant="rowTitle" numberOfLines={lineCount} style={styles.title}>
            {title}
          </AppText>
          <AppText variant="caption" numberOfLines={lineCount} ellipsizeMode="head">
            {caption}
          </AppText>
          {progress && <ProgressBar {...progress} style={styles.progress} />}
        </View>
      </Touchable>
      {actions?.map((action) => (
        <IconButton
          key={action.icon}
          {...action}
          iconSize={ICON_SIZE.md}
          color={colors.secondaryText}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.lg,
  },
  contentWithActions: { paddingVertical: SPACING.md, paddingRight: 0 },
  progress: { marginTop: SPACING.xs },
  text: { flex: 1 },
  title: { fontSize: 16, textAlign: 'left' },
});
