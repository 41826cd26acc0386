import { useState } from 'react';

import { useStores } from '@/hooks/useStores';
import type { ReaderTarget } from '@/lib/reader/ReaderTarget';

export interface ReaderHistory {
  target: ReaderTarget;
  /** Changes whenever another page is shown. */
  pageKey: number;
  canGoBack: boolean;
  /** Shows the previous page, or closes the Reader on the first. */
  goBack(): void;
  openLink(url: string): void;
  /** Like openLink, but a run of chapters takes one step to leave instead of one per chapter. */
  openChapter(url: string): void;
  replaceTarget(target: ReaderTarget): void;
  /** Records that the current preview has been saved, without showing it anew. */
  markSaved(articleId: string): void;
}

/** Keeps the pages followed inside one Reader. Only the last is mounted. */
export function useReaderHistory(initialTarget: ReaderTarget, onClose: () => void): ReaderHistory {
  const { library } = useStores();
  const [{ targets, pageKey }, setHistory] = useState({ targets: [initialTarget], pageKey: 0 });
  const target = targets[targets.length - 1];
  const previousTargets = targets.slice(0, -1);
  const canGoBack = previousTargets.length > 0;

  function showTargets(nextTargets: ReaderTarget[]) {
    setHistory({ targets: nextTargets, pageKey: pageKey + 1 });
  }

  function resolveTarget(url: string): ReaderTarget {
    const article = library.getState().findArticleByUrl(url);
    return article ? { kind: 'saved', articleId: article.id } : { kind: 'link', url };
  }

  function pushTarget(nextTarget: ReaderTarget) {
    // Coming back restores the reading position rather than the original focus.
    const returnTarget = target.kind === 'saved' ? { ...target, focus: undefined } : target;
    showTargets([...previousTargets, returnTarget, nextTarget]);
  }

  const replaceTarget = (nextTarget: ReaderTarget) => showTargets([...previousTargets, nextTarget]);

  return {
    target,
    pageKey,
    canGoBack,
    goBack: () => (canGoBack ? showTargets(previousTargets) : onClose()),
    openLink: (url) => pushTarget(resolveTarget(url)),

    openChapter(url) {
      const nextTarget = resolveTarget(url);
      const previousTarget = previousTargets.at(-1);
      if (
        nextTarget.kind === 'saved' &&
        previousTarget?.kind === 'saved' &&
        nextTarget.articleId === previousTarget.articleId
      ) {
        return showTargets(previousTargets);
      }
      // The first preview of a run is pushed, so that Discard has an article to return to.
      if (nextTarget.kind === 'link' && target.kind !== 'link') pushTarget(nextTarget);
      else replaceTarget(nextTarget);
    },

    replaceTarget,

    markSaved: (articleId) =>
      setHistory((history) => ({
        ...history,
        targets: history.targets.map((entry) =>
          entry === target ? { kind: 'saved', articleId } : entry
        ),
      })),
  };
}
