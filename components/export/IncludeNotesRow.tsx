import { useMemo } from 'react';

import { Toggle } from '@/components/ui/Toggle';
import { exportStrings } from '@/constants/strings/export';
import { useAppStore } from '@/hooks/useStores';
import { createAnnotationLookup } from '@/lib/export/createAnnotationLookup';
import type { Article } from '@/lib/records/article';

import { ExportRow } from './ExportRow';

interface Props {
  articles: Article[];
  value: boolean;
  onChange(value: boolean): void;
}

export function IncludeNotesRow({ articles, value, onChange }: Props) {
  const notes = useAppStore('notes', (state) => state.records);
  const summaries = useAppStore('summaries', (state) => state.records);
  const { noteCount, summaryCount } = useMemo(() => {
    const annotations = articles.map(createAnnotationLookup({ notes, summaries }));
    return {
      noteCount: annotations.flatMap((entry) => entry.notes).length,
      summaryCount: annotations.flatMap((entry) => entry.summaries).length,
    };
  }, [articles, notes, summaries]);

  return (
    <ExportRow
      icon="create"
      title={exportStrings.includeNotes}
      subtitle={exportStrings.annotationCount(noteCount, summaryCount)}
      trailing={
        <Toggle
          label={exportStrings.includeNotes}
          value={value}
          onChange={onChange}
          disabled={noteCount + summaryCount === 0}
        />
      }
    />
  );
}
