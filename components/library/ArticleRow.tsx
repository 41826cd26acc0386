import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/layout';
import { libraryStrings } from '@/constants/strings/library';
import { useAppStore } from '@/hooks/useStores';
import type { Article } from '@/lib/records/article';
import { formatDay } from '@/lib/text/formatDay';

import { ArticleThumbnail } from './ArticleThumbnail';

export function ArticleRow({ article, onPress }: { article: Article; onPress(): void }) {
  const progress = useAppStore(
    'readingPositions',
    (state) => state.positionsByArticleId.get(article.id)?.progress ?? 0
  );
  const details = [
    article.siteName,
    libraryStrings.readingMinutes(article.readingMinutes),
    formatDay(article.savedAt),
  ];

  return (
    <Touchable onPress={onPress} style={styles.row}>
      <View style={styles.text}>
        <AppText variant="rowTitle" numberOfLines={3}>
          {article.title}
        </AppText>
        <AppText variant="caption" numberOfLines={1}>
          {details.join(' · ')}
        </AppText>
        {progress > 0 && (
          <ProgressBar
            label={libraryStrings.readingProgress}
            progress={progress}
            style={styles.progress}
          />
        )}
      </View>
      <ArticleThumbnail article={article} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    paddingLeft: SPACING.lg,
  },
  text: { flex: 1, gap: SPACING.xs },
  progress: { width: 96 },
});
