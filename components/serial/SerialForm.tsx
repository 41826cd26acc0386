import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TextField } from '@/components/ui/TextField';
import { SPACING } from '@/constants/layout';
import { MAX_FOLDER_NAME_LENGTH } from '@/constants/limits';
import { serialStrings } from '@/constants/strings/serial';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useOpenArticle } from '@/hooks/useOpenArticle';
import { useStores } from '@/hooks/useStores';
import { findFolderByName } from '@/lib/library/folderNames';
import { truncateText } from '@/lib/text/truncateText';

const COUNT_OPTIONS = [10, 50, Infinity].map((count) => ({
  value: String(count),
  label: count < Infinity ? serialStrings.nextChapters(count) : serialStrings.allChapters,
}));

/** Asks how many chapters to save after the open one, and in which folder. */
export function SerialForm() {
  const { articles, folderEditor, folders, serial } = useStores();
  const { content } = useOpenArticle();
  const [chapterCount, setChapterCount] = useState(COUNT_OPTIONS[0].value);
  const [nameError, setNameError] = useState<string>();
  const [folderName, setFolderName] = useState(() => {
    const folderId = articles.getState().getRecord(content.metadata.id)?.folderId;
    return (
      folders.getState().getRecord(folderId ?? '')?.name ??
      truncateText(content.metadata.siteName, MAX_FOLDER_NAME_LENGTH)
    );
  });

  const [startSaving, isStarting] = useExclusiveAction(async () => {
    const existingFolder = findFolderByName(folders.getState().records, folderName);
    const result = existingFolder
      ? { folder: existingFolder }
      : await folderEditor.getState().createFolder(folderName);
    setNameError(result.nameError);
    if (!result.folder) return;
    Keyboard.dismiss();
    void serial.getState().saveSerial({
      firstChapter: content,
      folderId: result.folder.id,
      maxChapterCount: Number(chapterCount),
    });
  });

  return (
    <>
      <SegmentedControl
        label={serialStrings.chapterCount}
        options={COUNT_OPTIONS}
        value={chapterCount}
        onChange={setChapterCount}
      />
      <View style={styles.field}>
        <AppText variant="label" aria-hidden>
          {serialStrings.folder}
        </AppText>
        <TextField
          icon="folder-outline"
          label={serialStrings.folder}
          value={folderName}
          onChangeText={setFolderName}
          error={nameError}
        />
      </View>
      <AppText variant="caption">{serialStrings.explanation}</AppText>
      <Button
        icon="download-outline"
        label={serialStrings.start}
        isBusy={isStarting}
        onPress={startSaving}
      />
    </>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
});
