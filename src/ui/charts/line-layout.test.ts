import fc from 'fast-check';

import { LABEL_HEIGHT } from './axis';
import { layOutLine } from './line-layout';

const format = (value: number) => `${value}%`;
const pointsOf = (values: (number | null)[]) =>
  values.map((value, index) => ({ label: `${index}`, tick: `12월 ${index}일`, value }));

test('a gap breaks the line, and a lone point still has its dot', () => {
  const { path, dots } = layOutLine({ format, points: pointsOf([60, 62, null, 70, null, 80, 81]) }, 320);
  expect(path.match(/M/g)).toHaveLength(3);
  expect(dots.map(({ value }) => value)).toEqual([60, 62, 70, 80, 81]);
});

test('the labels of periods are evenly spaced, at any width', () => {
  for (let width = 240; width < 700; width += 7) {
    const { periodTicks } = layOutLine({ format, points: pointsOf(Array<number>(30).fill(60)) }, width);
    const days = periodTicks.map(({ text }) => parseInt(text.slice(4)));
    expect(new Set(days.slice(1).map((day, index) => day - days[index]!)).size).toBe(1);
  }
});

test('no label overlaps another or leaves the chart', () => {
  const percent = fc.integer({ min: 0, max: 100 });
  const values = fc.array(fc.option(percent), { minLength: 1, maxLength: 60, size: 'max' });
  fc.assert(
    fc.property(
      values,
      fc.array(percent, { maxLength: 20, size: 'max' }),
      fc.integer({ min: 240, max: 700 }),
      (series, means, width) => {
        const guides = means.map((value) => ({ label: '서울과기대', value, colour: '#003C71' }));
        const { periodTicks, levels, height } = layOutLine(
          { format, points: pointsOf(series), guides },
          width,
        );
        const spans = [
          { end: width, list: periodTicks.map(({ left, width: size }) => [left, left + size] as const) },
          {
            end: height,
            list: levels.map(({ labelY }) => [labelY - LABEL_HEIGHT / 2, labelY + LABEL_HEIGHT / 2] as const),
          },
        ];
        expect(periodTicks.length).toBeGreaterThan(0);
        for (const { end, list } of spans) {
          const edges = [0, ...list.flat(), end].map((edge) => Number(edge.toFixed(6)));
          expect(edges).toEqual([...edges].sort((a, b) => a - b));
        }
      },
    ),
  );
});
