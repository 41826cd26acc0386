import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { TextButton } from '@/components/ui/TextButton';
import { SCREEN_GUTTER, SPACING } from '@/constants/layout';
import { libraryStrings } from '@/constants/strings/library';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTheme } from '@/hooks/useTheme';

import type { LibraryView } from './useLibraryView';

/** States how many articles a search or a reading filter leaves. */
export function ListSummary({ view }: { view: LibraryView }) {
  const { articles, readingFilter, searchQuery, setReadingFilter } = view;
  const { colors } = useTheme();
  const hasFilter = readingFilter !== 'any';
  const formatCount = searchQuery ? libraryStrings.search.resultCount : libraryStrings.articleCount;
  const filterPrefix = hasFilter ? `${libraryStrings.readingFilters[readingFilter]} · ` : '';
  const summary =
    searchQuery || hasFilter ? filterPrefix + formatCount(articles.length) : undefined;
  useAnnouncement(summary);

  if (!summary) return null;
  return (
    <View style={styles.row}>
      <AppText variant="label" color={colors.secondaryText} style={styles.text}>
        {summary}
      </AppText>
      {hasFilter && articles.length > 0 && (
        <TextButton label={libraryStrings.clearFilter} onPress={() => setReadingFilter('any')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -SPACING.sm,
    paddingHorizontal: SCREEN_GUTTER,
  },
  text: { flex: 1, paddingLeft: SPACING.xs, paddingVertical: SPACING.sm },
});
