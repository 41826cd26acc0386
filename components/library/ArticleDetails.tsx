import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SPACING } from '@/constants/layout';
import { libraryStrings } from '@/constants/strings/library';
import { useAppStore } from '@/hooks/useStores';
import { useTheme } from '@/hooks/useTheme';
import { getReadingStatus } from '@/lib/library/readingStatus';
import type { Article } from '@/lib/records/article';
import { formatDay } from '@/lib/text/formatDay';

const BADGE_SIZE = 14;
const NO_BREAK_SPACE = '\u00A0';

/** The site, reading time, saved date, favorite badge and reading progress of a row. */
export function ArticleDetails({ article }: { article: Article }) {
  const { colors } = useTheme();
  const progress = useAppStore(
    'readingPositions',
    (state) => state.positionsByArticleId.get(article.id)?.progress ?? 0
  );
  const status = getReadingStatus(progress);
  const details = [
    article.siteName,
    libraryStrings.readingMinutes(article.readingMinutes),
    formatDay(article.savedAt).replaceAll(' ', NO_BREAK_SPACE),
  ];

  return (
    <View style={styles.details}>
      <View style={styles.line}>
        {article.isFavorite && (
          <View role="img" aria-label={libraryStrings.favoriteBadge}>
            <Icon name="star" size={BADGE_SIZE} color={colors.notebook} />
          </View>
        )}
        {status === 'finished' && (
          <View role="img" aria-label={libraryStrings.readingFilters.finished}>
            <Icon name="checkmark-circle" size={BADGE_SIZE} color={colors.accent} />
          </View>
        )}
        <AppText variant="caption" numberOfLines={2} style={styles.text}>
          {details.join(' · ')}
        </AppText>
      </View>
      {status === 'inProgress' && (
        <ProgressBar
          label={libraryStrings.readingProgress}
          progress={progress}
          style={styles.progress}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { paddingBottom: SPACING.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  text: { flex: 1 },
  // Outside the layout, so that starting an article does not change the height of its row.
  progress: { position: 'absolute', bottom: -SPACING.xs, width: 96 },
});
