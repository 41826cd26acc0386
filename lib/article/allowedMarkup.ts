import type { IOptions } from 'sanitize-html';

function splitNames(names: string): string[] {
  return names.trim().split(/\s+/);
}

/** Elements that start a new line of text. */
export const BLOCK_TAGS = splitNames(`
  blockquote br caption dd details div dl dt figcaption figure h1 h2 h3 h4 h5 h6 hr li ol p pre
  section summary table tbody td tfoot th thead tr ul
`);

const INLINE_TAGS = splitNames(`
  a abbr b bdi cite code del dfn em i img ins kbd q rp rt ruby s samp small span strong sub sup u
  var wbr
`);

const MATHML_TAGS = splitNames(`
  math annotation menclose mfrac mi mmultiscripts mn mo mover mpadded mphantom mprescripts mroot
  mrow ms mspace msqrt mstyle msub msubsup msup mtable mtd mtext mtr munder munderover semantics
`);

export const ALLOWED_TAGS = [...BLOCK_TAGS, ...INLINE_TAGS, ...MATHML_TAGS];

/** Elements that are removed with their content. Other unknown elements are unwrapped. */
export const DISCARDED_CONTENT_TAGS = splitNames(`
  annotation-xml audio button canvas head iframe noembed noframes noscript object option script
  select style svg template textarea title video xmp
`);

export const ALLOWED_ATTRIBUTES: IOptions['allowedAttributes'] = {
  '*': ['id', 'lang', 'dir'],
  a: ['href', 'title', { name: 'role', values: ['doc-noteref', 'doc-backlink'] }],
  abbr: ['title'],
  annotation: ['encoding'],
  img: ['src', 'alt', 'width', 'height'],
  math: ['display', 'alttext'],
  menclose: ['notation'],
  mfrac: ['linethickness'],
  mi: ['mathvariant'],
  mo: splitNames(
    'fence form largeop lspace maxsize minsize movablelimits rspace separator stretchy'
  ),
  mover: ['accent'],
  mspace: ['width'],
  mstyle: ['displaystyle', 'scriptlevel'],
  mtable: ['columnalign', 'displaystyle'],
  mtd: ['columnspan', 'rowspan'],
  munder: ['accentunder'],
  ol: ['start'],
  section: [{ name: 'role', values: ['doc-endnotes'] }],
  td: ['colspan', 'rowspan'],
  th: ['colspan', 'rowspan'],
};
