import { StyleSheet } from 'react-native';

import { FloatingBar } from '@/components/ui/FloatingBar';
import { BOTTOM_BAR_HEIGHT, SPACING } from '@/constants/layout';
import { useBottomBarInset } from '@/hooks/useBottomBarInset';
import { useTheme } from '@/hooks/useTheme';

import { ArticleActionButton } from './ArticleActionButton';
import { useArticleActions } from './useArticleActions';
import type { ArticleSelection } from './useArticleSelection';

export function SelectionBar({ selection }: { selection: ArticleSelection }) {
  const { selectedIds, endSelection } = selection;
  const { colors } = useTheme();
  const bottom = useBottomBarInset();
  const { getActions, getExportAction, overlays } = useArticleActions({
    onDeleted: endSelection,
    onEdited: endSelection,
  });

  return (
    <FloatingBar
      role="toolbar"
      style={[styles.bar, { bottom, backgroundColor: colors.accent, borderColor: colors.accent }]}
    >
      {[getExportAction(selectedIds), ...getActions(selectedIds)].map((action, index) => (
        <ArticleActionButton
          key={index}
          action={action}
          color={colors.inverseText}
          disabled={selectedIds.length === 0}
        />
      ))}
      {overlays}
    </FloatingBar>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: SPACING.sm,
    right: SPACING.sm,
    height: BOTTOM_BAR_HEIGHT,
    flexDirection: 'row',
    paddingHorizontal: SPACING.sm,
  },
});
