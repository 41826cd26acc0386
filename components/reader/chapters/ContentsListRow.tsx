import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { ICON_SIZE, RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/constants/layout';
import { readerStrings } from '@/constants/strings/reader';
import { MAX_BAR_FONT_SCALE } from '@/constants/typography';
import { useAppStore, useStores } from '@/hooks/useStores';
import { getTint, useTheme } from '@/hooks/useTheme';
import type { ContentsRow } from '@/lib/reader/listContentsRows';

const strings = readerStrings.chapters;

export function ContentsListRow({ row, onPress }: { row: ContentsRow; onPress(): void }) {
  const { colors } = useTheme();
  const { findArticleByUrl } = useStores().library.getState();
  const isSaved = useAppStore(
    'articles',
    () => row.kind === 'chapter' && findArticleByUrl(row.url) !== undefined
  );
  const isCurrent = row.kind === 'chapter' && row.isCurrent;

  if (row.kind === 'section') {
    return (
      <AppText variant="label" role="heading" color={colors.secondaryText} style={styles.section}>
        {row.title}
      </AppText>
    );
  }

  return (
    <Touchable
      onPress={onPress}
      style={[
        styles.row,
        row.kind === 'heading' && row.isNested && styles.nested,
        isCurrent && { backgroundColor: getTint(colors.accent) },
      ]}
    >
      <AppText variant={isCurrent ? 'rowTitle' : 'body'} numberOfLines={3} style={styles.title}>
        {row.title}
      </AppText>
      {(isCurrent || isSaved) && (
        <AppText variant="caption" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {isCurrent ? strings.current : strings.saved}
        </AppText>
      )}
      {isSaved && <Icon name="checkmark-circle" size={ICON_SIZE.sm} color={colors.library} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  section: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, paddingBottom: SPACING.xs },
  row: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    marginHorizontal: SPACING.sm,
    padding: SPACING.sm,
    borderRadius: RADIUS.field,
  },
  nested: { paddingLeft: SPACING.xl },
  title: { flex: 1, fontSize: 16 },
});
