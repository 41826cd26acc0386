import { Parser } from 'htmlparser2';

interface Handlers {
  openElement(tag: string, attributes: Record<string, string>): void;
  closeElement(): void;
  appendText(text: string): void;
}

/**
 * Reports the elements and text of `html`, without decoding entities. htmlparser2 reads one
 * character at a time, which is slow without a JIT, so text that follows a tag bypasses it.
 */
export function scanHtml(html: string, { openElement, closeElement, appendText }: Handlers): void {
  let isAfterTag = true;
  const parser = new Parser(
    {
      onopentag(tag, attributes) {
        isAfterTag = true;
        openElement(tag, attributes);
      },
      onclosetag(_tag, isImplied) {
        // An implied end is reported in the middle of the start tag that implies it.
        isAfterTag ||= !isImplied;
        closeElement();
      },
      ontext: appendText,
    },
    { decodeEntities: false }
  );

  let index = 0;
  while (index < html.length) {
    const markupIndex = isAfterTag ? html.indexOf('<', index) : index;
    if (markupIndex > index) {
      appendText(html.slice(index, markupIndex));
      index = markupIndex;
    }
    const endIndex = html.indexOf('>', index) + 1 || html.length;
    isAfterTag = false;
    parser.write(html.slice(index, endIndex));
    index = endIndex;
  }
  parser.end();
}
