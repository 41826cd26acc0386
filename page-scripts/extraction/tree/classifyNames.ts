import { createWordSet } from '@/page-scripts/extraction/text';

/** What an element's markup says that it is. */
export type ElementKind =
  'content' | 'hidden' | 'formula' | 'caption' | 'discussion' | 'boilerplate';

const HIDING_CLASSES = createWordSet(`
  d-none hidden hide off-screen screen-reader-text sr-only visually-hidden visuallyhidden
  w-condition-invisible
`);
/** A utility class that shows the element again at some viewport width. */
const SHOWING_CLASS = /(?::|d-\w\w-)(?:block|flex|grid|inline|table)/;
const FORMULA_CLASSES = createWordSet('katex katex-display mwe-math-element');
/** Classes that start with these state a taxonomy or a layout, as `tag-ads` and `has-sidebar` do. */
const DESCRIPTIVE_PREFIXES = createWordSet('category has is no tag with');
/** A longer id is made from a heading or at random. */
const MAX_ID_WORD_COUNT = 3;

/** In order of precedence. */
const KIND_WORDS: [ElementKind, string][] = [
  ['discussion', 'comment commentlist comments disqus replies respond'],
  [
    'boilerplate',
    `ad addthis ads adsense advert advertisement advertising author authors bio breadcrumb
    breadcrumbs byline consent cookie cookies cta dateline disclaimer disclosure editsection feedback
    footer gdpr login menu meta modal nav navbar navbox navigation newsletter optin outbrain pager
    pagination popular popup promo rail recirc recommended related relatedposts share sharedaddy
    sharing sidebar signup social sponsor sponsored subscribe subscription taboola tags timestamp
    toc toolbar trending`,
  ],
  ['caption', 'caption credit figcaption thumbcaption'],
];
const WORD_RANKS = new Map(
  KIND_WORDS.flatMap(([, words], rank) => [...createWordSet(words)].map((word) => [word, rank]))
);

/** Splits `post-body`, `post_body` and `postBody` alike. */
function splitNameWords(name: string): string[] {
  const spacedName =
    name === name.toLowerCase() ? name : name.replace(/([a-z])([A-Z])/g, '$1 $2').toLowerCase();
  return spacedName.match(/[a-z]{2,}/g) ?? [];
}

function rankWords(words: string[]): number {
  return words.reduce(
    (rank, word) => Math.min(rank, WORD_RANKS.get(word) ?? rank),
    KIND_WORDS.length
  );
}

function rankClass(name: string): number {
  // A colon or a bracket marks a utility class, whose words are style values.
  if (name.includes(':') || name.includes('[')) return KIND_WORDS.length;
  const words = splitNameWords(name);
  return rankWords(DESCRIPTIVE_PREFIXES.has(words[0]) ? [] : words);
}

function memoizeFunction<Value>(compute: (key: string) => Value): (key: string) => Value {
  const values = new Map<string, Value>();
  return (key) => {
    let value = values.get(key);
    if (value === undefined) values.set(key, (value = compute(key)));
    return value;
  };
}

/** Returns a function that classifies a class attribute. It is memoized, as pages repeat few. */
export function createClassClassifier(): (className: string) => ElementKind {
  const getRank = memoizeFunction(rankClass);
  return memoizeFunction((className) => {
    let rank = KIND_WORDS.length;
    for (const name of className.split(' ')) {
      if (FORMULA_CLASSES.has(name)) return 'formula';
      // MathJax 2 draws into siblings of the script element that holds the source.
      if (name.startsWith('MathJax')) return 'hidden';
      if (HIDING_CLASSES.has(name) && !SHOWING_CLASS.test(className)) return 'hidden';
      rank = Math.min(rank, getRank(name));
    }
    return KIND_WORDS[rank]?.[0] ?? 'content';
  });
}

export function classifyId(id: string): ElementKind {
  const words = splitNameWords(id);
  return (words.length <= MAX_ID_WORD_COUNT && KIND_WORDS[rankWords(words)]?.[0]) || 'content';
}
