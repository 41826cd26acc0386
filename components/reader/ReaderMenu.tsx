import { useSummarizerAvailability } from '@/components/summary/useSummarizerAvailability';
import type { MenuItem } from '@/components/ui/MenuRow';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { readerStrings } from '@/constants/strings/reader';
import { summaryStrings } from '@/constants/strings/summary';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCopyText } from '@/hooks/useCopyText';
import { useOpenArticle } from '@/hooks/useOpenArticle';
import { parseArticleHtml } from '@/lib/article/parseArticleHtml';

import type { ReaderSheet } from './ReaderSheets';

interface Props {
  /** The actions on a saved article, which end the menu. */
  libraryItems: MenuItem[];
  onFind(): void;
  onOpenSheet(sheet: ReaderSheet): void;
  onClose(): void;
}

export function ReaderMenu({ libraryItems, onFind, onOpenSheet, onClose }: Props) {
  const { content, viewStore } = useOpenArticle();
  const { metadata, body } = content;
  const { openBrowser } = useAppNavigation();
  const canSummarize = useSummarizerAvailability();
  const copyText = useCopyText();

  const items: MenuItem[] = [{ icon: 'search', label: readerStrings.find.title, onPress: onFind }];
  if (body.chapterLinks.length > 0 || viewStore.getState().headings.length > 0) {
    items.push({
      icon: 'list',
      label: readerStrings.chapters.title,
      onPress: () => onOpenSheet({ kind: 'chapters' }),
    });
  }
  if (canSummarize) {
    items.push({
      icon: 'sparkles',
      label: summaryStrings.summarizeArticle,
      onPress: () =>
        onOpenSheet({ kind: 'summary', inputText: parseArticleHtml(body.contentHtml).text }),
    });
  }
  items.push(
    { icon: 'link', label: readerStrings.copyLink, onPress: () => copyText(metadata.url) },
    {
      icon: 'compass',
      label: readerStrings.openInBrowser,
      onPress: () => openBrowser(metadata.url),
    }
  );

  return (
    <MenuSheet
      title={metadata.title}
      subtitle={metadata.siteName}
      items={[...items, ...libraryItems]}
      onClose={onClose}
    />
  );
}
