import { IconButton } from '@/components/ui/IconButton';
import { TextButton } from '@/components/ui/TextButton';
import { commonStrings } from '@/constants/strings/common';
import { libraryStrings } from '@/constants/strings/library';
import { useTheme } from '@/hooks/useTheme';

import type { ArticleSelection } from './useArticleSelection';

export function SelectionHeaderActions({ selection }: { selection: ArticleSelection }) {
  const { colors } = useTheme();
  const { isAllSelected, selectAll, selectArticles, endSelection } = selection;
  const strings = libraryStrings.selection;
  return (
    <>
      <IconButton
        icon={isAllSelected ? 'checkmark-done-circle' : 'checkmark-done'}
        color={colors.accent}
        label={isAllSelected ? strings.deselectAll : strings.selectAll}
        onPress={isAllSelected ? () => selectArticles([]) : selectAll}
      />
      <TextButton label={commonStrings.done} onPress={endSelection} />
    </>
  );
}
