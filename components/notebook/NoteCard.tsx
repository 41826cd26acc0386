import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { TextButton } from '@/components/ui/TextButton';
import { Touchable } from '@/components/ui/Touchable';
import { CARD_GAP, ICON_SIZE, SPACING, TOUCH_TARGET_SIZE } from '@/constants/layout';
import { notebookStrings } from '@/constants/strings/notebook';
import { FONT_FAMILY } from '@/constants/typography';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLayout } from '@/hooks/useLayout';
import { useStores } from '@/hooks/useStores';
import { useTheme } from '@/hooks/useTheme';
import type { Note } from '@/lib/records/note';
import { formatDay } from '@/lib/text/formatDay';

import { PassageQuote } from './PassageQuote';

const MAX_LINE_COUNT = 6;

interface Props {
  note: Note;
  onEdit(note: Note): void;
  onOpenMenu(note: Note): void;
}

export const NoteCard = memo(function NoteCard({ note, onEdit, onOpenMenu }: Props) {
  const { colors } = useTheme();
  const { hasLargeText } = useLayout();
  const { articles, library } = useStores();
  const { openBrowser, openReader } = useAppNavigation();

  async function openSource() {
    await articles.getState().loadRecords();
    const article = library.getState().findArticleByUrl(note.sourceUrl);
    if (article)
      openReader({
        kind: 'saved',
        articleId: article.id,
        focus: { kind: 'note', noteId: note.id },
      });
    else openBrowser(note.sourceUrl);
  }

  return (
    <Card isPadded={false} style={styles.card}>
      <Touchable
        accessibilityHint={notebookStrings.editHint}
        onPress={() => onEdit(note)}
        onLongPress={() => onOpenMenu(note)}
        style={styles.body}
      >
        <PassageQuote passage={note.passage} numberOfLines={MAX_LINE_COUNT} />
        {note.comment !== '' && (
          <AppText numberOfLines={MAX_LINE_COUNT} style={styles.comment}>
            {note.comment}
          </AppText>
        )}
      </Touchable>
      <View style={styles.footer}>
        <View style={hasLargeText ? styles.fullWidthSource : styles.source}>
          <AppText variant="caption" numberOfLines={1} style={styles.sourceTitle}>
            {note.sourceTitle}
          </AppText>
          <AppText variant="caption">{formatDay(note.createdAt)}</AppText>
        </View>
        <TextButton label={notebookStrings.openSource} onPress={openSource} />
        <IconButton
          icon="ellipsis-horizontal"
          iconSize={ICON_SIZE.md}
          label={notebookStrings.noteOptions}
          color={colors.secondaryText}
          onPress={() => onOpenMenu(note)}
        />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { marginBottom: CARD_GAP },
  body: {
    minHeight: TOUCH_TARGET_SIZE,
    gap: SPACING.md,
    padding: SPACING.lg,
    paddingBottom: SPACING.xs,
  },
  comment: { fontFamily: FONT_FAMILY.medium },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
  source: { flex: 1, minWidth: 96 },
  fullWidthSource: { width: '100%' },
  sourceTitle: { fontFamily: FONT_FAMILY.bold },
});
