import { useState } from 'react';

import { exportStrings } from '@/constants/strings/export';
import { libraryStrings } from '@/constants/strings/library';
import type { Article } from '@/lib/records/article';

import { ExportRow } from './ExportRow';
import { ExportSheet } from './ExportSheet';
import { IncludeNotesRow } from './IncludeNotesRow';

interface Props {
  articles: Article[];
  /** The name of the folder, when the articles are one. */
  title?: string;
  onClose(): void;
}

export function BookExportSheet({ articles, title, onClose }: Props) {
  const [includesNotes, setIncludesNotes] = useState(false);
  const articleIds = articles.map((article) => article.id);

  return (
    <ExportSheet
      subtitle={title ?? libraryStrings.articleCount(articles.length)}
      request={{ kind: 'book', articleIds, title, includesNotes }}
      onClose={onClose}
    >
      <ExportRow
        icon="book"
        title={exportStrings.book.title}
        subtitle={exportStrings.book.subtitle(articles.length)}
      />
      <IncludeNotesRow articles={articles} value={includesNotes} onChange={setIncludesNotes} />
    </ExportSheet>
  );
}
