import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { TextButton } from '@/components/ui/TextButton';
import { CARD_GAP, RADIUS, SCREEN_GUTTER, SPACING } from '@/constants/layout';
import { commonStrings } from '@/constants/strings/common';
import { libraryStrings } from '@/constants/strings/library';
import { useLayout } from '@/hooks/useLayout';
import { useAppStore } from '@/hooks/useStores';
import { useTheme } from '@/hooks/useTheme';

const strings = libraryStrings.search;

/** Shows the progress or the failure of an index update, and otherwise nothing. */
export function IndexStatus() {
  const { colors } = useTheme();
  const { hasLargeText } = useLayout();
  const { progress, hasFailed, retryUpdate } = useAppStore('searchIndex', (state) => state);

  if (progress) {
    const { indexedCount, totalCount } = progress;
    return (
      <View style={[styles.status, styles.progress]}>
        <View style={!hasLargeText && styles.row}>
          <AppText variant="caption" style={styles.message}>
            {strings.indexing}
          </AppText>
          <AppText variant="caption">{strings.indexProgress(indexedCount, totalCount)}</AppText>
        </View>
        <ProgressBar label={strings.indexing} progress={indexedCount / totalCount} />
      </View>
    );
  }

  if (!hasFailed) return null;
  return (
    <View
      style={[
        styles.status,
        !hasLargeText && styles.row,
        styles.failure,
        { backgroundColor: colors.warningSurface },
      ]}
    >
      <AppText variant="caption" role="alert" color={colors.warning} style={styles.message}>
        {strings.indexFailed}
      </AppText>
      <TextButton label={commonStrings.tryAgain} color={colors.warning} onPress={retryUpdate} />
    </View>
  );
}

const styles = StyleSheet.create({
  status: { marginHorizontal: SCREEN_GUTTER, marginBottom: CARD_GAP },
  progress: { gap: SPACING.xs, paddingHorizontal: SPACING.xs },
  failure: { padding: SPACING.xs, paddingLeft: SPACING.md, borderRadius: RADIUS.field },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  message: { flexGrow: 1, flexShrink: 1 },
});
