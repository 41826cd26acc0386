import type { ExportFormat } from './exportFormats';

export type ExportRequest =
  | { kind: 'article'; articleId: string; format: ExportFormat; includesNotes: boolean }
  /** Without a `title`, the book is named after its first chapter. */
  | { kind: 'book'; articleIds: string[]; title?: string; includesNotes: boolean }
  | { kind: 'notebook' };
