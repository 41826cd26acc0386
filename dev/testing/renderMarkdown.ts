import MarkdownIt from 'markdown-it';
import footnotePlugin from 'markdown-it-footnote';

const parser = new MarkdownIt({ html: true }).use(footnotePlugin);

/** Parses CommonMark, with GFM's tables, strikethrough and footnotes, back to HTML. */
export function renderMarkdown(markdown: string): string {
  return parser.render(markdown).trim();
}
