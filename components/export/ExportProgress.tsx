import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SPACING } from '@/constants/layout';
import { commonStrings } from '@/constants/strings/common';
import { exportStrings } from '@/constants/strings/export';
import { useTheme } from '@/hooks/useTheme';

interface Props {
  /** From 0 to 1. */
  progress: number;
  onCancel(): void;
}

export function ExportProgress({ progress, onCancel }: Props) {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      {/* The printer reports no progress, so the bar alone could look stalled. */}
      <ActivityIndicator color={colors.accent} aria-hidden style={styles.spinner} />
      <View style={styles.status}>
        <AppText variant="label" aria-live="polite">
          {exportStrings.exporting}
        </AppText>
        <ProgressBar label={exportStrings.exporting} progress={progress} />
      </View>
      <Button variant="secondary" isCompact label={commonStrings.cancel} onPress={onCancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  spinner: { width: SPACING.xxl },
  status: { flex: 1, gap: SPACING.sm },
});
