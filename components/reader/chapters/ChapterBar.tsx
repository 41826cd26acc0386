import { StyleSheet, View } from 'react-native';

import { BarButton } from '@/components/reader/BarButton';
import { readerStrings } from '@/constants/strings/reader';
import { useOpenArticle } from '@/hooks/useOpenArticle';
import type { ChapterLink } from '@/lib/records/article';

interface Props {
  onOpenChapter(url: string): void;
  onOpenContents(): void;
}

const strings = readerStrings.chapters;

export function ChapterBar({ onOpenChapter, onOpenContents }: Props) {
  const { chapterLinks } = useOpenArticle().content.body;

  function createPressHandler(relation: ChapterLink['relation']) {
    const link = chapterLinks.find((candidate) => candidate.relation === relation);
    return link && (() => onOpenChapter(link.url));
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
