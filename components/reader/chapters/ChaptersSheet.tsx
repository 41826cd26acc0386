import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { SPACING, TOUCH_TARGET_SIZE } from '@/constants/layout';
import { readerStrings } from '@/constants/strings/reader';
import { serialStrings } from '@/constants/strings/serial';
import { useOpenArticle } from '@/hooks/useOpenArticle';
import { useOverlay } from '@/hooks/useOverlay';
import { findAdjacentChapterUrl } from '@/lib/reader/findAdjacentChapterUrl';
import { listContentsRows, type ContentsRow } from '@/lib/reader/listContentsRows';

import { ContentsListRow } from './ContentsListRow';

const MAX_WINDOW_FRACTION = 0.6;
/** Rows left in view above the current chapter when the list opens. */
const CONTEXT_ROW_COUNT = 3;

interface Props {
  onOpenChapter(url: string): void;
  onSaveChapters(): void;
  onClose(): void;
}

export function ChaptersSheet({ onOpenChapter, onSaveChapters, onClose }: Props) {
  const { content, viewStore } = useOpenArticle();
  const overlay = useOverlay(onClose);
  const headings = useStore(viewStore, (state) => state.headings);
  const rows = useMemo(() => listContentsRows(content, headings), [content, headings]);
  const maxHeight = useWindowDimensions().height * MAX_WINDOW_FRACTION;
  const height = Math.min(maxHeight, rows.length * TOUCH_TARGET_SIZE + SPACING.lg);
  const currentIndex = rows.findIndex((row) => row.kind === 'chapter' && row.isCurrent);
  const isCurrentBelowFold = (currentIndex + 1) * TOUCH_TARGET_SIZE > height;
  const nextUrl = findAdjacentChapterUrl(content.metadata.url, content.body.chapterLinks, 'next');

  function openRow(row: ContentsRow) {
    if (row.kind === 'chapter' && !row.isCurrent)
      return overlay.closeThen(() => onOpenChapter(row.url));
    if (row.kind === 'heading') {
      viewStore.getState().sendCommand({ type: 'scrollToOffset', textOffset: row.textOffset });
    }
    overlay.close();
  }

  return (
    <Sheet
      overlay={overlay}
      title={readerStrings.chapters.title}
      subtitle={content.metadata.siteName}
      isScrollable={false}
      footer={
        nextUrl !== undefined && (
          <Button
            icon="download-outline"
            label={serialStrings.title}
            onPress={() => overlay.closeThen(onSaveChapters)}
          />
        )
      }
    >
      <View style={[styles.list, { height }]}>
        <FlashList
          data={rows}
          getItemType={(row) => row.kind}
          initialScrollIndex={
            isCurrentBelowFold ? Math.max(0, currentIndex - CONTEXT_ROW_COUNT) : undefined
          }
          contentContainerStyle={styles.listContent}
          renderItem={({ item }) => <ContentsListRow row={item} onPress={() => openRow(item)} />}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { flexShrink: 1 },
  listContent: { paddingBottom: SPACING.lg },
});
