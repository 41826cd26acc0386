import { useNavigation } from 'expo-router';
import { useStore } from 'zustand';

import { useArticleSaver } from '@/components/reader/useArticleSaver';
import { conversionStrings } from '@/constants/strings/conversion';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useShortcuts } from '@/hooks/useShortcuts';
import { useStores } from '@/hooks/useStores';
import { getConversionFailure } from '@/lib/article/ConversionError';
import type { ReaderTarget } from '@/lib/reader/ReaderTarget';
import type { ArticleContent } from '@/lib/records/article';
import { isShowingDocument } from '@/store/PageState';
import type { PageStore } from '@/store/pageStore';

import { INTERRUPTION_COOLDOWN_MS, usePageShortcuts } from './usePageShortcuts';

/** Converts the page, saves it in Standard mode, and opens the Reader. Render `replaceDialog`. */
export function usePageConversion(pageStore: PageStore) {
  const { preferences, shortcuts, toast } = useStores();
  const screen = useNavigation();
  const { openReader } = useAppNavigation();
  const canConvert = useStore(pageStore, isShowingDocument);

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

  /** Moves the keyboard focus out of the page, so that the next key press cannot be a forgery. */
  function requestConfirmation() {
    shortcuts.getState().requestFocus();
    // A new toast would expire a pending Undo.
    if (toast.getState().toast) return;
    toast.getState().showToast({
      message: conversionStrings.repeatShortcut,
      action: {
        label: conversionStrings.convert,
        onPress: () => shortcuts.getState().dispatchShortcut('convert'),
      },
    });
  }

  useShortcuts({ convert: convertPage }, canConvert);
  usePageShortcuts(pageStore, { convert: requestConfirmation }, INTERRUPTION_COOLDOWN_MS);

  return { canConvert, convertPage, isConverting, replaceDialog };
}

export type PageConversion = ReturnType<typeof usePageConversion>;
