import { useState } from 'react';

import type { IconName } from '@/components/ui/Icon';
import { PickerField } from '@/components/ui/PickerField';
import { exportStrings } from '@/constants/strings/export';
import { useAppStore } from '@/hooks/useStores';
import { EXPORT_FORMATS, type ExportFormat } from '@/lib/export/exportFormats';
import type { Article } from '@/lib/records/article';

import { ExportRow } from './ExportRow';
import { ExportSheet } from './ExportSheet';
import { IncludeNotesRow } from './IncludeNotesRow';

const FORMAT_OPTIONS = EXPORT_FORMATS.map((value) => ({
  value,
  label: exportStrings.formats[value].label,
}));

const FORMAT_ICONS: Record<ExportFormat, IconName> = {
  markdown: 'logo-markdown',
  text: 'document-text',
  html: 'globe',
  pdf: 'print',
  epub: 'book',
};

interface Props {
  article: Article;
  onClose(): void;
}

export function ArticleExportSheet({ article, onClose }: Props) {
  const { format, setFormat } = useAppStore('exports', (state) => state);
  const [includesNotes, setIncludesNotes] = useState(false);
  const { title, subtitle } = exportStrings.formats[format];

  return (
    <ExportSheet
      subtitle={article.title}
      request={{ kind: 'article', articleId: article.id, format, includesNotes }}
      onClose={onClose}
    >
      <PickerField
        label={exportStrings.format}
        options={FORMAT_OPTIONS}
        value={format}
        onChange={setFormat}
      />
      <ExportRow icon={FORMAT_ICONS[format]} title={title} subtitle={subtitle} />
      <IncludeNotesRow articles={[article]} value={includesNotes} onChange={setIncludesNotes} />
    </ExportSheet>
  );
}
