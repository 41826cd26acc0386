import type { Site } from '@/lib/records/site';
import { splitSearchTerms } from '@/lib/search/splitSearchTerms';
import { foldText } from '@/lib/text/foldText';

export const MAX_SUGGESTION_COUNT = 6;
/** A Favorite ranks as high as a page that has this many visits. */
const FAVORITE_WEIGHT = 5;
/** Past this length an address holds tokens that match almost any short query. */
const MAX_SEARCHED_ADDRESS_LENGTH = 200;
const ADDRESS_PREFIX = /^(?:https?:\/\/)?(?:www\.)?/i;

export interface Suggestion extends Site {
  isFavorite: boolean;
  /** The folded address without scheme and `www.`, then a space, then the folded title. */
  searchText: string;
  weight: number;
}

/** Returns one entry per address: the most visited first, and otherwise in the given order. */
export function createSuggestionIndex(favorites: Site[], visits: Site[]): Suggestion[] {
  const suggestions = new Map<string, Suggestion>();

  function addSite({ url, title }: Site, isFavorite: boolean) {
    const address = url.replace(ADDRESS_PREFIX, '');
    const existingSuggestion = suggestions.get(address);
    if (existingSuggestion) {
      existingSuggestion.weight++;
      return;
    }
    const searchText = foldText(`${address.slice(0, MAX_SEARCHED_ADDRESS_LENGTH)} ${title}`);
    const weight = isFavorite ? FAVORITE_WEIGHT : 1;
    suggestions.set(address, { url, title, isFavorite, searchText, weight });
  }

  for (const favorite of favorites) addSite(favorite, true);
  for (const visit of visits) addSite(visit, false);
  return [...suggestions.values()].sort((left, right) => right.weight - left.weight);
}

/** Returns entries that contain every word of `query`; addresses that start with it come first. */
export function findSuggestions(index: Suggestion[], query: string): Suggestion[] {
  const terms = splitSearchTerms(query.trim().replace(ADDRESS_PREFIX, ''));
  if (terms.length === 0) return [];

  const matches = index.filter(({ searchText }) =>
    terms.every((term) => searchText.includes(term))
  );
  const isPrefixMatch = ({ searchText }: Suggestion) => searchText.startsWith(terms[0]);
  return [
    ...matches.filter(isPrefixMatch),
    ...matches.filter((match) => !isPrefixMatch(match)),
  ].slice(0, MAX_SUGGESTION_COUNT);
}
