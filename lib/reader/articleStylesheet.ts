/** The typography of an article. Its variables come from createReaderStyle. */
export const ARTICLE_STYLESHEET = `
html { background: var(--page-color); -webkit-text-size-adjust: none; text-size-adjust: none; }
body {
  /* An average character is half an em wide. */
  max-width: calc(var(--line-width) * 0.5em);
  margin: 0 auto;
  color: var(--text-color);
  font: var(--text-size) / var(--line-spacing) var(--font-family);
  overflow-wrap: break-word;
}

header { margin-bottom: 1.2em; }
header h1 { margin: 0.2em 0 0.3em; font-size: min(1.65em, 1em + 14px); line-height: 1.2; letter-spacing: -0.01em; }
header p, figcaption, caption {
  margin: 0;
  color: var(--secondary-color);
  font: max(0.8em, 12px) / 1.4 Nunito, system-ui, sans-serif;
}

p, ul, ol, dl, details { margin: 0 0 1em; }
article :is(h1, h2, h3, h4, h5, h6) { margin: 1.6em 0 0.5em; font-size: 1em; line-height: 1.25; break-after: avoid; }
article :is(h1, h2) { font-size: 1.3em; }
/* A heading directly under the title is usually its subtitle. */
article > h2:first-child { margin-top: 0; font-size: 1.1em; line-height: 1.35; }
article h3 { font-size: 1.12em; }
article :is(h1, h2, h3, h4, h5, h6) a { color: inherit; text-decoration: none; }
a[href] { color: var(--link-color); text-decoration-thickness: 1px; text-underline-offset: 0.15em; }
sup, sub { font-size: 0.72em; line-height: 0; }
sup a[href] { font-weight: 700; text-decoration: none; }
hr { width: 4em; margin: 2em auto; border: 0; border-top: 1px solid var(--border-color); }

ul, ol { padding-inline-start: 1.5em; }
li { margin: 0.35em 0; }
li > :is(p, ul, ol) { margin-bottom: 0.35em; }
li::marker { color: var(--secondary-color); }
dt, summary { font-weight: 700; }
dd { margin: 0 0 0.6em; padding-inline-start: 1em; }
blockquote {
  margin: 1.3em 0;
  padding-inline-start: 1em;
  border-inline-start: 3px solid var(--border-color);
  color: var(--secondary-color);
}

img { max-width: 100%; height: auto; vertical-align: middle; }
figure { margin: 1.3em 0; break-inside: avoid; }
figure img { display: block; margin: 0 auto; border-radius: 12px; }
figcaption { margin-top: 0.6em; }
figcaption p { margin: 0; }

pre, code, kbd, samp { font-family: ui-monospace, Menlo, monospace; font-size: 0.82em; }
code, kbd { padding: 0.1em 0.3em; border-radius: 5px; background: var(--muted-color); }
pre {
  margin: 0 0 1.2em;
  padding: 0.9em 1em;
  border-radius: 12px;
  background: var(--muted-color);
  line-height: 1.5;
  direction: ltr;
  tab-size: 4;
  overflow-x: auto;
}
pre code { padding: 0; font-size: 1em; }
math[display='block'] { margin: 1em 0; padding: 0.2em 0; overflow: auto hidden; }

table { min-width: 100%; margin-bottom: 1.2em; border-collapse: collapse; font-size: 0.86em; line-height: 1.4; }
caption { padding-bottom: 0.5em; text-align: start; }
th, td { padding: 0.5em 0.75em; border-bottom: 1px solid var(--border-color); text-align: start; vertical-align: top; }
th { background: var(--muted-color); }
:is(th, td) > p:last-child { margin: 0; }

[role='doc-endnotes'] { margin-top: 2em; padding-top: 1em; border-top: 1px solid var(--border-color); font-size: 0.86em; }
`;
