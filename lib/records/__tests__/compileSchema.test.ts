import * as fc from 'fast-check';
import * as v from 'valibot';

import { launchStores, saveTestArticle } from '@/dev/testing/fixtures';
import { articleSchema } from '@/lib/records/article';
import { compileSchema } from '@/lib/records/compileSchema';

describe('compileSchema', () => {
  it('agrees with valibot on an article with any one field replaced', async () => {
    const article = await saveTestArticle((await launchStores()).stores);
    const isArticle = compileSchema(articleSchema);
    const values = fc.oneof(
      fc.anything(),
      fc.constantFrom<unknown>(
        ...Object.values(article),
        undefined,
        NaN,
        'x'.repeat(301),
        `../${article.id}`
      )
    );

    const property = fc.property(fc.constantFrom(...Object.keys(article)), values, (key, value) => {
      const record = { ...article, [key]: value };
      expect(isArticle(record)).toBe(v.is(articleSchema, record));
    });
    fc.assert(property, { seed: 1, numRuns: 3_000 });
  });

  it.each<[string, v.GenericSchema]>([
    ['an unknown string action', v.pipe(v.string(), v.minLength(2))],
    ['a repeated action', v.pipe(v.string(), v.regex(/a/), v.regex(/b/))],
    ['a nested pipe', v.pipe(v.pipe(v.string(), v.regex(/b/)), v.maxLength(5))],
    ['a number action', v.pipe(v.number(), v.minValue(2))],
    ['an optional field', v.object({ name: v.optional(v.string()) })],
    ['an exact optional field', v.object({ name: v.exactOptional(v.string()) })],
    ['a required field of any type', v.object({ name: v.unknown() })],
  ])('agrees with valibot on %s', (_name, schema) => {
    const values = ['a', 'ab', 1, 3, null, {}, { name: 'a' }, { name: 1 }];

    expect(values.map(compileSchema(schema))).toEqual(values.map((value) => v.is(schema, value)));
  });
});
