import { useState } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { exportStrings } from '@/constants/strings/export';

import { ExportRow } from './ExportRow';
import { ExportSheet } from './ExportSheet';

export function NotebookExportButton({ noteCount }: { noteCount: number }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="share-outline"
        label={exportStrings.exportNotebook}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ExportSheet
          subtitle={exportStrings.noteCount(noteCount)}
          request={{ kind: 'notebook' }}
          onClose={() => setIsSheetOpen(false)}
        >
          <ExportRow icon="logo-markdown" {...exportStrings.notebook} />
        </ExportSheet>
      )}
    </>
  );
}
