import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { ICON_SIZE, SPACING } from '@/constants/layout';
import { libraryStrings } from '@/constants/strings/library';
import { useLayout } from '@/hooks/useLayout';
import { getTint, useTheme } from '@/hooks/useTheme';
import type { Article } from '@/lib/records/article';

import { ArticleDetails } from './ArticleDetails';
import { ArticleThumbnail, THUMBNAIL_SIZE } from './ArticleThumbnail';
import { HighlightedText } from './search/HighlightedText';
import { SearchExcerpt } from './search/SearchExcerpt';
import type { ArticleAction } from './useArticleActions';

interface Props {
  article: Article;
  /** Offered to screen readers. */
  actions: ArticleAction[];
  searchQuery?: string;
  /** Whether the article is shown beside the list. */
  isOpen: boolean;
  /** Defined only in selection mode. */
  isSelected?: boolean;
  onPress(): void;
  onOpenMenu(): void;
}

export function ArticleRow(props: Props) {
  const { article, actions, searchQuery, isOpen, isSelected, onPress, onOpenMenu } = props;
  const { colors } = useTheme();
  const { hasLargeText } = useLayout();
  const isSelecting = isSelected !== undefined;

  return (
    <View style={(isSelected ?? isOpen) && { backgroundColor: getTint(colors.accent) }}>
      <Touchable
        role={isSelecting ? 'checkbox' : 'button'}
        aria-checked={isSelected}
        aria-selected={isOpen && !isSelecting}
        accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
        onAccessibilityAction={({ nativeEvent }) =>
          actions.find(({ name }) => name === nativeEvent.actionName)?.onPress()
        }
        onPress={onPress}
        onLongPress={isSelecting ? undefined : onOpenMenu}
        style={styles.row}
      >
        {isSelecting && (
          <View style={styles.centered}>
            <Icon
              name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
              color={isSelected ? colors.accent : colors.fieldBorder}
            />
          </View>
        )}
        <View style={styles.text}>
          <HighlightedText
            variant="rowTitle"
            numberOfLines={3}
            text={article.title}
            query={searchQuery}
          />
          {searchQuery !== undefined && <SearchExcerpt article={article} query={searchQuery} />}
          <View style={!isSelecting && styles.besideMenuButton}>
            <ArticleDetails article={article} />
          </View>
        </View>
        {!hasLargeText && <ArticleThumbnail article={article} />}
      </Touchable>
      {!isSelecting && (
        <IconButton
          icon="ellipsis-horizontal"
          iconSize={ICON_SIZE.sm}
          color={colors.secondaryText}
          label={libraryStrings.articleOptions(article.title)}
          onPress={onOpenMenu}
          style={[styles.menuButton, !hasLargeText && styles.besideThumbnail]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md, padding: SPACING.md, paddingLeft: SPACING.lg },
  centered: { justifyContent: 'center' },
  text: { flex: 1, justifyContent: 'space-between', gap: SPACING.xs },
  besideMenuButton: { paddingRight: SPACING.xl },
  menuButton: { position: 'absolute', right: 0, bottom: 0 },
  besideThumbnail: { right: THUMBNAIL_SIZE + SPACING.sm },
});
