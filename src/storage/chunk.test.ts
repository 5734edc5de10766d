import fc from 'fast-check';

import { batchesOf } from '@/domain/backup/batches';
import { madeUpPlanner, TYPICAL_YEAR } from '@/domain/sample/made-up-planner';

import { fromChunk, toChunk } from './chunk';

const stored = (value) => JSON.parse(JSON.stringify(value));
const reread = (batch) => fromChunk(stored(toChunk(batch)));

test('any rows come back as plain JSON would give them', () => {
  // Values that look alike, and fields that some rows lack.
  const value = fc.oneof(
    fc.constantFrom(null, undefined, 0, '0', false, '', '[]', [], {}, 'null'),
    fc.jsonValue(),
  );
  const row = fc.record({ id: fc.string({ minLength: 1 }), a: value, b: value }, { requiredKeys: ['id'] });
  fc.assert(
    fc.property(fc.uniqueArray(row, { selector: ({ id }) => id, minLength: 1 }), (rows) => {
      expect(reread(['tasks', rows])).toStrictEqual(stored(['tasks', rows]));
    }),
    { numRuns: 500 },
  );
});

test("a year's records come back to the character, from under half the text", () => {
  const batches = batchesOf(
    madeUpPlanner({ today: '2026-11-10', language: 'ko', seed: 5, size: TYPICAL_YEAR }),
  );
  expect(JSON.stringify(batches.map(reread))).toBe(JSON.stringify(batches));
  expect(JSON.stringify(batches.map(toChunk)).length).toBeLessThan(JSON.stringify(batches).length / 2);
});

test.each([
  ['no ids', [['done', [true, false]]]],
  [
    'a short column',
    [
      ['id', ['a', 'b']],
      ['title', ['A']],
    ],
  ],
  [
    'too few picks',
    [
      ['id', ['a', 'b']],
      ['done', [true, false], [0]],
    ],
  ],
  [
    'a pick past its values',
    [
      ['id', ['a', 'b']],
      ['done', [true, false], [0, 2]],
    ],
  ],
])('a chunk with %s is damaged', (_, columns) => {
  expect(() => fromChunk(['tasks', [{ id: 'a' }], columns])).toThrow(/tasks/);
});
