import type { MenuItem } from '@/components/ui/MenuRow';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { readerStrings } from '@/constants/strings/reader';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCopyText } from '@/hooks/useCopyText';
import type { ArticleContent } from '@/lib/records/article';
import type { ArticleViewStore } from '@/store/articleViewStore';

interface Props {
  content: ArticleContent;
  viewStore: ArticleViewStore;
  onFind(): void;
  onOpenContents(): void;
  onClose(): void;
}

export function ReaderMenu({
  content: { metadata, body },
  viewStore,
  onFind,
  onOpenContents,
  onClose,
}: Props) {
  const { openBrowser } = useAppNavigation();
  const copyText = useCopyText();

  const items: MenuItem[] = [{ icon: 'search', label: readerStrings.find.title, onPress: onFind }];
  if (body.chapterLinks.length > 0 || viewStore.getState().headings.length > 0) {
    items.push({ icon: 'list', label: readerStrings.chapters.title, onPress: onOpenContents });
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
      items={items}
      onClose={onClose}
    />
  );
}
