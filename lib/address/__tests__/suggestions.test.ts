import {
  createSuggestionIndex,
  findSuggestions,
  MAX_SUGGESTION_COUNT,
} from '@/lib/address/suggestions';
import type { Site } from '@/lib/records/site';

const TABLES = { url: 'https://example.org/tables', title: 'Tide tables for Île de Ré' };
const CHARTS = { url: 'https://example.org/charts', title: 'Tide charts' };
const TIDEWATER = { url: 'https://www.tidewater.example/', title: 'Magazine' };

function suggestUrls(query: string, visits: Site[], favorites: Site[] = []) {
  return findSuggestions(createSuggestionIndex(favorites, visits), query).map(({ url }) => url);
}

it('matches every word in any order, case and accents', () => {
  expect(suggestUrls('ILE tide', [CHARTS, TABLES])).toEqual([TABLES.url]);
});

it('ignores a typed scheme and www', () => {
  expect(suggestUrls('http://www.example.org/ch', [TABLES, CHARTS])).toEqual([CHARTS.url]);
});

it('ranks an address that starts with the text first', () => {
  expect(suggestUrls('tide', [TABLES, TIDEWATER])).toEqual([TIDEWATER.url, TABLES.url]);
});

it('lists a page once, ranked by its visit count', () => {
  expect(suggestUrls('tide', [TABLES, CHARTS, CHARTS])).toEqual([CHARTS.url, TABLES.url]);
});

it('ranks a Favorite above a page with a few visits', () => {
  expect(suggestUrls('tide', [TABLES, TABLES], [CHARTS])).toEqual([CHARTS.url, TABLES.url]);
});

it('limits the number of suggestions', () => {
  const visits = Array.from({ length: 20 }, (_item, index) => ({
    ...TABLES,
    url: TABLES.url + index,
  }));

  expect(suggestUrls('tide', visits)).toHaveLength(MAX_SUGGESTION_COUNT);
});
