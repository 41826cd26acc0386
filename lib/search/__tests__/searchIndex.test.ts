import * as fc from 'fast-check';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createMemorySearchIndex } from '@/dev/fakes/createMemorySearchIndex';
import { createNodeDatabaseFile } from '@/dev/fakes/createNodeDatabaseFile';
import { createSqlSearchIndex } from '@/lib/search/createSqlSearchIndex';
import { splitSearchTerms } from '@/lib/search/splitSearchTerms';
import type { SearchEntry, SearchIndex } from '@/lib/services/SearchIndex';
import { findMatches } from '@/lib/text/findMatches';

function createEntry(id: string, overrides: Partial<SearchEntry> = {}): SearchEntry {
  return { id, contentHash: 'hash', title: 'Title', byline: null, text: 'Filler', ...overrides };
}

async function findIds(searchIndex: SearchIndex, query: string): Promise<string[]> {
  return [...(await searchIndex.findArticles(splitSearchTerms(query))).articleIds];
}

describe.each([
  ['SQLite', () => createSqlSearchIndex(createNodeDatabaseFile())],
  ['the in-memory stand-in', createMemorySearchIndex],
])('search index on %s', (_name, createIndex) => {
  async function createFilledIndex(...entries: SearchEntry[]) {
    const searchIndex = createIndex();
    await searchIndex.upsertEntries(entries);
    return searchIndex;
  }

  it.each([
    ['ESTUARY', 'The estuary'],
    ['cafe', 'Un CAFÉ noir'],
    ['café', 'A plain cafe'],
    ['stuar', 'The estuary'],
    ['МОРЕ', 'Чёрное море'],
    ['海辺', '静かな海辺の町'],
    ['海辺の町', '静かな海辺の町'],
    ['q', 'A quay'],
    ['🐦', 'A wren🐦sings'],
    ['🐦🐦', 'Two 🐦🐦'],
    ['c++', 'Written in C++'],
    ['AND', 'Salt and pepper'],
    ['NEAR(', 'Call near(x)'],
    ['%', 'Up 5%'],
    ['_', 'snake_case'],
    ['*', 'A footnote*'],
    ['fil*', 'Type fil* here'],
    ['"tide"', 'The “tide” turns'],
    ['"tide', 'The "tide" turns'],
    ["o'clock", 'Six o’clock'],
    ['text:filler', 'Use text:filler'],
    ['low\0tide', 'At low tide'],
  ])('finds %j in %j and in no other article', async (query, text) => {
    const searchIndex = await createFilledIndex(createEntry('a', { text }), createEntry('b'));

    expect(await findIds(searchIndex, query)).toEqual(['a']);
  });

  it('requires every word, from any of title, byline and text', async () => {
    const fields = { title: 'Tides', byline: 'Harbour desk' };
    const searchIndex = await createFilledIndex(
      createEntry('a', { ...fields, text: 'An ox' }),
      createEntry('b', fields)
    );

    expect(await findIds(searchIndex, 'ox harbour tides')).toEqual(['a']);
  });

  it('reports which articles match by title alone', async () => {
    const searchIndex = await createFilledIndex(
      createEntry('a', { title: 'Low', text: 'Low tide' }),
      createEntry('b', { title: 'LOW TIDE' })
    );

    const { titleMatchIds } = await searchIndex.findArticles(['low', 'tide']);

    expect([...titleMatchIds]).toEqual(['b']);
  });

  it('replaces the text of an entry', async () => {
    const searchIndex = await createFilledIndex(createEntry('a', { text: 'ebb' }));

    await searchIndex.upsertEntries([createEntry('a', { text: 'flood' })]);

    expect(await findIds(searchIndex, 'ebb')).toEqual([]);
    expect(await searchIndex.readTexts(['a'])).toEqual(new Map([['a', 'flood']]));
  });

  it('does not mistake a new entry for a deleted one', async () => {
    const searchIndex = await createFilledIndex(createEntry('a'));
    await findIds(searchIndex, 'filler');

    await searchIndex.deleteEntries(['a']);
    await searchIndex.upsertEntries([createEntry('b')]);

    expect(await findIds(searchIndex, 'filler')).toEqual(['b']);
  });

  it('finds only new entries after a reset', async () => {
    const searchIndex = await createFilledIndex(createEntry('a'));
    await findIds(searchIndex, 'filler');

    await searchIndex.resetIndex();
    await searchIndex.upsertEntries([createEntry('b')]);

    expect(await findIds(searchIndex, 'filler')).toEqual(['b']);
  });

  it('agrees with Find in article on generated text', async () => {
    const searchIndex = createIndex();
    const unit = fc.constantFrom(...'aAée "%*\\海🐦');
    const queries = fc.string({ unit, maxLength: 4 }).filter((query) => query.trim() !== '');

    const property = fc.asyncProperty(
      fc.string({ unit, minLength: 300, maxLength: 400 }),
      queries,
      async (text, query) => {
        await searchIndex.upsertEntries([createEntry('a', { title: '', text })]);
        const isExpected = splitSearchTerms(query).every(
          (term) => findMatches(text, term).length > 0
        );
        expect(await findIds(searchIndex, query)).toEqual(isExpected ? ['a'] : []);
      }
    );
    await fc.assert(property, { seed: 1, numRuns: 200 });
  });
});

describe('SQLite index file', () => {
  let directory: string;
  const getPath = () => join(directory, 'search.db');
  const openIndex = () => createSqlSearchIndex(createNodeDatabaseFile(getPath()));

  beforeEach(() => {
    directory = mkdtempSync(join(tmpdir(), 'pagewren-test-'));
  });
  afterEach(() => rmSync(directory, { recursive: true }));

  it('keeps its entries between launches', async () => {
    await openIndex().upsertEntries([createEntry('a')]);

    expect(await openIndex().listArticles()).toEqual([
      { id: 'a', contentHash: 'hash', title: 'Title', byline: null },
    ]);
  });

  it('rejects a file of another version', async () => {
    const database = await createNodeDatabaseFile(getPath()).openDatabase();
    await database.execAsync('PRAGMA user_version = 99');
    await database.closeAsync();

    await expect(openIndex().listArticles()).rejects.toThrow('user_version 99');
  });

  it('replaces a corrupt file on reset', async () => {
    writeFileSync(getPath(), 'corrupt'.repeat(1_000));
    const searchIndex = openIndex();
    await expect(searchIndex.listArticles()).rejects.toThrow('not a database');

    await searchIndex.resetIndex();

    expect(await searchIndex.listArticles()).toEqual([]);
  });
});
