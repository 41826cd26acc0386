import { useNavigation } from 'expo-router';
import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';

import { useArticleSaver } from '@/components/reader/useArticleSaver';
import { Button } from '@/components/ui/Button';
import { SPACING } from '@/constants/layout';
import { conversionStrings } from '@/constants/strings/conversion';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useStores } from '@/hooks/useStores';
import { getConversionFailure } from '@/lib/article/ConversionError';
import type { ReaderTarget } from '@/lib/reader/ReaderTarget';
import type { ArticleContent } from '@/lib/records/article';
import { isShowingDocument } from '@/store/PageState';
import type { PageStore } from '@/store/pageStore';

/** In a narrower window, at the default text size, the toolbar has no room for the icon. */
const MIN_WIDTH_WITH_ICON = 360;

/** Converts the page, saves it in Standard mode, and opens the Reader. */
export function ConvertButton({ pageStore }: { pageStore: PageStore }) {
  const { preferences, toast } = useStores();
  const screen = useNavigation();
  const { openReader } = useAppNavigation();
  const { width, fontScale } = useWindowDimensions();
  const hasIcon = width >= MIN_WIDTH_WITH_ICON * fontScale;
  const hasDocument = useStore(pageStore, isShowingDocument);

  function openTarget(target: ReaderTarget) {
    if (screen.isFocused()) openReader(target);
  }

  const openPreview = (content: ArticleContent) => openTarget({ kind: 'preview', content });
  const { saveContent, replaceDialog } = useArticleSaver({
    onSaved: (articleId) => openTarget({ kind: 'saved', articleId }),
    onFailed: openPreview,
  });

  const [convertPage, isConverting] = useExclusiveAction(async () => {
    // Read before converting: the user can leave and switch mode in the meantime.
    const isIncognito = preferences.getState().browsingMode === 'incognito';
    try {
      const content = await pageStore.getState().convertPage();
      if (isIncognito) openPreview(content);
      else await saveContent(content);
    } catch (error) {
      const message = conversionStrings.failures[getConversionFailure(error)];
      if (screen.isFocused()) toast.getState().showError(message);
    }
  });

  return (
    <>
      <Button
        isCompact
        icon={hasIcon ? 'reader-outline' : undefined}
        style={!hasIcon && { paddingHorizontal: SPACING.md }}
        label={conversionStrings.convert}
        disabled={!hasDocument}
        isBusy={isConverting}
        onPress={convertPage}
      />
      {replaceDialog}
    </>
  );
}
