import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  /** Buttons for the next step. */
  children?: ReactNode;
}

/** A card for an empty, no-results or error state. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps) {
  const { colors } = useTheme();
  return (
    <Card style={styles.card}>
      <View style={styles.artwork}>
        <View style={[StyleSheet.absoluteFill, styles.ring, { backgroundColor: colors.accent }]} />
        <IconDisc icon={icon} size={76} />
      </View>
      <AppText variant="heading" role="heading" isCentered style={styles.title}>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color={colors.secondaryText} isCentered style={styles.message}>
          {message}
        </AppText>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: SPACING.xxl },
  artwork: { padding: SPACING.md },
  ring: { borderRadius: RADIUS.pill, opacity: 0.06 },
  title: { maxWidth: 260 },
  message: { maxWidth: 380, width: '100%', fontSize: 15 },
  actions: { gap: SPACING.sm, marginTop: SPACING.xs },
});
