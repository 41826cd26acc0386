import { foldText } from '@/lib/text/foldText';

/**
 * Returns what to find in an article that a library search matched: the whole query if `text` has
 * it, otherwise its first word that `text` has, or `null` when only the title or byline matched.
 */
export function selectFindQuery(text: string, searchQuery: string): string | null {
  const foldedText = foldText(text);
  const words = searchQuery.split(/\s+/).filter(Boolean);
  const candidates = words.length > 0 ? [words.join(' '), ...words] : [];
  return candidates.find((candidate) => foldedText.includes(foldText(candidate))) ?? null;
}
