import * as fc from 'fast-check';

import { mergeRecords } from '@/lib/sync/mergeRecords';

const record = { id: 'a', updatedAt: '2026-01-01T10:00:00.000Z', deleted: false, name: 'Essays' };
const laterRecord = { ...record, updatedAt: '2026-01-01T10:00:00.001Z' };
const tombstone = { id: record.id, updatedAt: record.updatedAt, deleted: true };

it('keeps records that only one side has', () => {
  const otherRecord = { ...record, id: 'b' };

  expect(mergeRecords([record], [otherRecord])).toEqual([record, otherRecord]);
});

it('takes the latest updatedAt', () => {
  expect(mergeRecords([record], [laterRecord])).toEqual([laterRecord]);
});

it('prefers a tombstone in a tie', () => {
  expect(mergeRecords([record], [tombstone])).toEqual([tombstone]);
});

it('revives a record that is edited after its deletion', () => {
  expect(mergeRecords([tombstone], [laterRecord])).toEqual([laterRecord]);
});

it('picks the same winner whichever side is local', () => {
  const recordsArbitrary = fc.array(
    fc.record({
      id: fc.constant('a'),
      updatedAt: fc.constantFrom(record.updatedAt, laterRecord.updatedAt),
      deleted: fc.boolean(),
      name: fc.string(),
    })
  );

  fc.assert(
    fc.property(recordsArbitrary, recordsArbitrary, (left, right) => {
      expect(mergeRecords(left, right)).toEqual(mergeRecords(right, left));
    }),
    { seed: 1 }
  );
});
