import fc from 'fast-check';

import { readNumber } from './numbers';

test.each([
  ['72.5', 72.5],
  [' 72.5 ', 72.5],
  ['72,5', 72.5],
  ['72.5점', 72.5],
  ['７２．５', 72.5],
  ['70,000원', 70000],
  ['₩70,000', 70000],
  ['￦ 70,000', 70000],
  ['1,234.5', 1234.5],
  ['0,125', 0.125],
  ['92%', 92],
  ['−3', -3],
  ['0', 0],
])('reads %p as %p', (typed, value) => expect(readNumber(typed)).toBe(value));

test.each(['', '   ', '\u3000'])('an empty field %p is missing, not zero', (typed) =>
  expect(readNumber(typed)).toBeNull(),
);

test.each(['점', 'abc', '1e3', '0x10', '7 2', '1.2.3', '1,23,4', '40/50', 'Infinity'])(
  '%p is not a number',
  (typed) => expect(readNumber(typed)).toBeNaN(),
);

test('a number reads back from the way the app writes it', () => {
  fc.assert(
    fc.property(fc.nat(100_000_000), (hundredths) => {
      expect(readNumber((hundredths / 100).toLocaleString('ko'))).toBe(hundredths / 100);
    }),
  );
});
