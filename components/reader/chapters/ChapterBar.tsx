import { StyleSheet, View } from 'react-native';

import { BarButton } from '@/components/reader/BarButton';
import { readerStrings } from '@/constants/strings/reader';
import { useOpenArticle } from '@/hooks/useOpenArticle';
import { findAdjacentChapterUrl } from '@/lib/reader/findAdjacentChapterUrl';

interface Props {
  onOpenChapter(url: string): void;
  onOpenContents(): void;
}

const strings = readerStrings.chapters;

export function ChapterBar({ onOpenChapter, onOpenContents }: Props) {
  const { metadata, body } = useOpenArticle().content;

  function createPressHandler(relation: 'next' | 'previous') {
    const url = findAdjacentChapterUrl(metadata.url, body.chapterLinks, relation);
    return url ? () => onOpenChapter(url) : undefined;
  }

  return (
    <View style={styles.bar}>
      <BarButton
        icon="chevron-back"
        label={strings.previous}
        onPress={createPressHandler('previous')}
      />
      <BarButton icon="list" label={strings.title} onPress={onOpenContents} />
      <BarButton
        icon="chevron-forward"
        isIconTrailing
        label={strings.next}
        onPress={createPressHandler('next')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row' },
});
