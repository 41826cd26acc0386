interface Handlers {
  openElement(tag: string, attributes: Record<string, string>): void;
  closeElement(): void;
  appendText(text: string): void;
}

/** A tag, a comment or a declaration. One that is not closed extends to the end of the input. */
const MARKUP =
  /<(?:(\/?)([A-Za-z][^\s/>]*)((?:[^>=]+|=\s*"[^"]*"|=\s*'[^']*'|=)*)>?|!--[^]*?(?:-->|$)|[!?/][^>]*>?)/y;
const ATTRIBUTE = /([^\s/=]+)(?:\s*=\s*(?:"([^"]*)"|'([^']*)'|(\S*)))?/g;

const VOID_TAGS = new Set(
  'area base br col embed hr img input link meta param source track wbr'.split(' ')
);
const RAW_TEXT_ENDS = new Map(
  ['script', 'style', 'textarea', 'title'].map((tag) => [tag, new RegExp(`</${tag}`, 'gi')])
);
/** For a start tag, the innermost open elements that it ends. */
const IMPLIED_ENDS = new Map([
  ['p', ['p']],
  ['li', ['p', 'li']],
  ['dd', ['p', 'dd', 'dt']],
  ['dt', ['p', 'dd', 'dt']],
  ['rp', ['rp', 'rt']],
  ['rt', ['rp', 'rt']],
  ['td', ['p', 'td', 'th']],
  ['th', ['p', 'td', 'th']],
  ['tr', ['p', 'td', 'th', 'tr', 'caption']],
  ['tbody', ['p', 'td', 'th', 'tr', 'caption', 'thead']],
  ['body', ['head']],
]);

function parseAttributes(source: string): Record<string, string> {
  const attributes: Record<string, string> = {};
  for (let match = ATTRIBUTE.exec(source); match; match = ATTRIBUTE.exec(source)) {
    attributes[match[1].toLowerCase()] ??= match[2] ?? match[3] ?? match[4] ?? '';
  }
  return attributes;
}

/**
 * Reports the elements and text of `html`, without decoding entities. htmlparser2 reads one
 * character at a time, which without a JIT would take most of a conversion's time. This is not a
 * sanitizer: the writers escape all text, so a misread tag cannot inject markup.
 */
export function scanHtml(html: string, { openElement, closeElement, appendText }: Handlers): void {
  const openTags: string[] = [];

  function closeToDepth(depth: number) {
    for (; openTags.length > depth; openTags.pop()) closeElement();
  }

  function handleStartTag(tag: string, attributeSource: string) {
    const endedTags = IMPLIED_ENDS.get(tag);
    while (endedTags?.includes(openTags[openTags.length - 1])) closeToDepth(openTags.length - 1);
    openElement(tag, parseAttributes(attributeSource));
    const isSelfClosing =
      attributeSource.endsWith('/') && (tag === 'svg' || openTags.includes('math'));
    if (isSelfClosing || VOID_TAGS.has(tag)) closeElement();
    else openTags.push(tag);
  }

  function findMarkup(startIndex: number): number {
    const rawTextEnd = RAW_TEXT_ENDS.get(openTags[openTags.length - 1]);
    if (!rawTextEnd || openTags.includes('svg')) return html.indexOf('<', startIndex);
    rawTextEnd.lastIndex = startIndex;
    return rawTextEnd.exec(html)?.index ?? -1;
  }

  let textIndex = 0;
  for (let index = findMarkup(0); index >= 0; index = findMarkup(Math.max(textIndex, index + 1))) {
    MARKUP.lastIndex = index;
    const match = MARKUP.exec(html);
    if (!match) continue;
    if (index > textIndex) appendText(html.slice(textIndex, index));
    textIndex = index + match[0].length;

    const tag = match[2]?.toLowerCase();
    if (!tag) continue;
    const isStartTag = match[1] === '';
    if (isStartTag) handleStartTag(tag, match[3]);
    else if (openTags.lastIndexOf(tag) >= 0) closeToDepth(openTags.lastIndexOf(tag));
  }
  if (textIndex < html.length) appendText(html.slice(textIndex));
  closeToDepth(0);
}
