import { useNavigation } from 'expo-router';
import { useRef, useState } from 'react';
import { useStore } from 'zustand';

import { useArticleSaver } from '@/components/reader/useArticleSaver';
import { Button } from '@/components/ui/Button';
import { conversionStrings } from '@/constants/strings/conversion';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useStores } from '@/hooks/useStores';
import { getConversionFailure } from '@/lib/article/ConversionError';
import type { ReaderTarget } from '@/lib/reader/ReaderTarget';
import type { ArticleContent } from '@/lib/records/article';
import type { PageStore } from '@/store/pageStore';

/** Converts the page, saves it in Standard mode, and opens the Reader. */
export function ConvertButton({ pageStore }: { pageStore: PageStore }) {
  const { preferences, toast } = useStores();
  const screen = useNavigation();
  const { openReader } = useAppNavigation();
  const hasFailed = useStore(pageStore, (state) => state.status === 'failed');
  const [isConverting, setIsConverting] = useState(false);
  // A second tap can arrive before `isConverting` has rendered.
  const isRunning = useRef(false);

  function openTarget(target: ReaderTarget) {
    if (screen.isFocused()) openReader(target);
  }

  const openPreview = (content: ArticleContent) => openTarget({ kind: 'preview', content });
  const { saveContent, replaceDialog } = useArticleSaver({
    onSaved: (articleId) => openTarget({ kind: 'saved', articleId }),
    onFailed: openPreview,
  });

  async function convertPage() {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsConverting(true);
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
    isRunning.current = false;
    setIsConverting(false);
  }

  return (
    <>
      <Button
        isCompact
        icon="reader-outline"
        label={conversionStrings.convert}
        disabled={hasFailed}
        isBusy={isConverting}
        onPress={convertPage}
      />
      {replaceDialog}
    </>
  );
}
