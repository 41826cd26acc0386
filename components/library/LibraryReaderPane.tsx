import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Reader } from '@/components/reader/Reader';
import { AppText } from '@/components/ui/AppText';
import { FloatingBar } from '@/components/ui/FloatingBar';
import { IconDisc } from '@/components/ui/IconDisc';
import { SPACING } from '@/constants/layout';
import { libraryStrings } from '@/constants/strings/library';
import { useBottomBarInset } from '@/hooks/useBottomBarInset';
import { useAppStore } from '@/hooks/useStores';
import { useTheme } from '@/hooks/useTheme';
import type { ReaderFocus } from '@/lib/reader/ReaderTarget';

export interface OpenArticle {
  articleId: string;
  focus?: ReaderFocus;
  /** Changes at each press of a row, which also leaves any link that the Reader has followed. */
  key: number;
}

interface Props {
  article: OpenArticle | null;
  isBesideList: boolean;
  onClose(): void;
}

export function LibraryReaderPane({ article, isBesideList, onClose }: Props) {
  const { colors } = useTheme();
  // A preview that was opened in Incognito must close when that session ends.
  const profileName = useAppStore('incognito', (state) => state.profileName);
  const margins = {
    marginTop: useSafeAreaInsets().top + SPACING.sm,
    marginBottom: useBottomBarInset(),
    marginLeft: isBesideList ? 0 : SPACING.sm,
  };

  return (
    <FloatingBar style={[styles.pane, margins]}>
      {article ? (
        <Reader
          key={`${article.key}:${profileName}`}
          initialTarget={{ kind: 'saved', articleId: article.articleId, focus: article.focus }}
          isEmbedded
          onClose={onClose}
        />
      ) : (
        <View style={styles.placeholder}>
          <IconDisc icon="book-outline" size={76} />
          <AppText variant="heading" role="heading" isCentered>
            {libraryStrings.noOpenArticle.title}
          </AppText>
          <AppText color={colors.secondaryText} isCentered>
            {libraryStrings.noOpenArticle.message}
          </AppText>
        </View>
      )}
    </FloatingBar>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1, marginRight: SPACING.sm, overflow: 'hidden' },
  placeholder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.xl,
  },
});
