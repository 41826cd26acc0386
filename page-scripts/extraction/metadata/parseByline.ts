import type { SiteNameMatcher } from './siteNames';

const LABEL =
  /(?:^|[\d|·•] )(?:(?:written|posted|published|words|story|article|text|recipe) )?(?:by|von|par|por|door|authors?|autor|auteur|автор|作者|著者)(?: ?[:：] ?| |$)/;
/** What follows the names: a date, or anything after a separator. */
const SUFFIX = / [-–—|·•/](?: .*|$)|,? (?:on|in|[Uu]pdated|[Pp]ublished|Last)(?:[ :].*|$)|[,|]$/;
const JOB_TITLE =
  /(?:editor|journalist|writer|reporter|columnist|correspondent|contributor|director|manager|founder|ceo)s?$/;
const NON_NAME =
  /\d\d|\b\d\b|[!?:]|^(?:about|the authors?|share|follow|more|view|mins?|read|posted|written|published|updated|reviewed|edited)\b/;
const INITIALS = /^[A-Z]{1,2}$/;
const MAX_BYLINE_LENGTH = 300;
const MAX_WORD_COUNT_PER_NAME = 5;

/** Returns what follows a label such as "Written by", or `null` when `text` has no label. */
export function removeBylineLabel(text: string): string | null {
  const label = text.length <= MAX_BYLINE_LENGTH ? LABEL.exec(text.toLowerCase()) : null;
  return label && text.slice(label.index + label[0].length);
}

/** Returns the names in `text` without label, date, job title and site name, if it holds names. */
export function parseByline(text: string, isSiteName: SiteNameMatcher): string | null {
  if (text.length > MAX_BYLINE_LENGTH) return null;
  const names = (removeBylineLabel(text) ?? text)
    .replace(SUFFIX, '')
    .split(', ')
    .filter(
      (part, index) => index === 0 || !(JOB_TITLE.test(part.toLowerCase()) || isSiteName(part))
    )
    .join(', ');
  const isNameList =
    names.length > 1 &&
    !INITIALS.test(names) &&
    !NON_NAME.test(names.toLowerCase()) &&
    names.split(/, | and | & /).every((name) => name.split(' ').length <= MAX_WORD_COUNT_PER_NAME);
  return isNameList ? names : null;
}
