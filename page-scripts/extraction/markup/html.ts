export type HtmlAttributes = Record<string, string | null | undefined>;

export function escapeText(text: string): string {
  if (!/[&<>]/.test(text)) return text;
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');
}

/** Attributes whose value is `null` or `undefined` are left out. */
export function writeStartTag(tag: string, attributes: HtmlAttributes): string {
  let html = `<${tag}`;
  for (const name in attributes) {
    const value = attributes[name];
    if (typeof value === 'string')
      html += ` ${name}="${escapeText(value).replaceAll('"', '&quot;')}"`;
  }
  return `${html}>`;
}

export function writeElement(tag: string, attributes: HtmlAttributes, innerHtml: string): string {
  return `${writeStartTag(tag, attributes)}${innerHtml}</${tag}>`;
}
