import { mock, paper, stat, target, THREE_EIGHTIES } from '@tests/support/exams';
import { fitsWith, verdict } from '@tests/support/fits';

const HUMANITIES = { id: 'settings', track: 'general', stream: 'humanities' } as const;
const HANYANG = target('hanyang', { yearlyStats: [stat(2026, 70, 10)] });
const percentiles = (...values: number[]) =>
  values.map((percentile, day) => mock(`2026-11-0${day + 1}`, 80, { percentile }));

describe('the school’s own papers', () => {
  const read = (examRecords: ReturnType<typeof paper>[], school = HANYANG) =>
    fitsWith({ examRecords, targetSchools: [school] })[0]!;

  test('stand under the mocks, count only the first attempt, and flag the disagreement', () => {
    const fit = read([...THREE_EIGHTIES, paper('2026-10-20', 2026, 90), paper('2026-10-10', 2026, 55)]);
    expect(fit.readings.map(verdict)).toEqual([
      'z = 1.0 safe',
      'z = −1.5 reach',
      'needs percentile, profile',
    ]);
    expect(fit.headline?.kind).toBe('mocks');
    expect(fit.dissent).toMatchObject([{ kind: 'papers', pointsToNext: 10 }]);
  });

  test('are the last three, each against its own year’s figures or else the latest', () => {
    const school = target('hanyang', { yearlyStats: [stat(2026, 70, 10), stat(2024, 30, 5, 50)] });
    const papers = [
      paper('2026-10-01', 2025, 0),
      paper('2026-10-02', 2026, 80),
      paper('2026-10-03', 2024, 80),
      paper('2026-10-04', 2019, 70),
      paper('2026-10-05', 2025, 100),
      paper('2026-10-06', 2026, 0, { schoolId: 'sogang' }),
    ];
    expect(read(papers, school).headline).toMatchObject({
      kind: 'papers',
      value: 1,
      attempts: [{ z: 1 }, { z: 2 }, { z: 0 }],
    });
  });

  test('do not take a repeat in place of a first attempt that is left out', () => {
    const fit = read([paper('2026-10-10', 2026, 55, { leftOutOfFit: true }), paper('2026-10-20', 2026, 90)]);
    expect(verdict(fit.readings[1])).toBe('needs paper');
  });
});

describe('percentile', () => {
  const lines = (rows: Parameters<typeof fitsWith>[0]) =>
    fitsWith(rows).map((fit) => `${fit.schoolKey} ${verdict(fit.readings[2])}`);

  test('90, 92 and 94 are near a line of 92.6, and untargeted schools are ranked too', () => {
    expect(lines({ settings: [HUMANITIES], examRecords: percentiles(1, 90, 92, 94) })).toEqual([
      'skku Δz = 0.2 near',
      'sogang Δz = 0.01 near',
      'hanyang Δz = −0.03 near',
    ]);
  });

  test('names the percentile that reaches the next band', () => {
    const hanyang = (percentile: number) =>
      fitsWith({ settings: [HUMANITIES], examRecords: percentiles(percentile) }).at(-1)!.headline;
    expect(hanyang(88.4)).toMatchObject({ label: 'below', percentile: 88.4, percentileForNext: 88.5 });
    expect(hanyang(88.5)).toMatchObject({ label: 'near', percentileForNext: 95.6 });
    expect(hanyang(95.5)).toMatchObject({ label: 'near' });
    expect(hanyang(95.6)).toMatchObject({ label: 'above', percentileForNext: null });
  });

  test('0 and 100 are held within 0.1-99.9', () => {
    const percentileLines = [{ id: 'cau', percentile: 50 }];
    expect(lines({ percentileLines, examRecords: percentiles(100) })).toEqual(['cau Δz = 3.09 above']);
    expect(lines({ percentileLines, examRecords: percentiles(0) })).toEqual(['cau Δz = −3.09 below']);
  });

  test('a published line applies only to its track and stream: the target’s, else the student’s', () => {
    const examRecords = percentiles(87.1);
    const science = { ...HUMANITIES, stream: 'science' } as const;
    const graduate = target('hanyang', { track: 'graduate', stream: 'humanities' });
    expect(lines({ examRecords })).toEqual([]);
    expect(lines({ examRecords, targetSchools: [target('hanyang')] })).toEqual(['hanyang needs profile']);
    expect(lines({ examRecords, settings: [science], targetSchools: [target('hanyang')] })).toEqual([
      'hanyang needs line',
    ]);
    expect(lines({ examRecords, settings: [science], targetSchools: [graduate] })).toEqual([
      'hanyang Δz = 0.0 near',
    ]);
  });

  test('the student’s own line wins, and is not flagged as old', () => {
    const percentileLines = [{ id: 'hanyang', percentile: 70, source: '우리 학원' }];
    const [hanyang, skku] = fitsWith({
      settings: [HUMANITIES],
      percentileLines,
      examRecords: percentiles(90, 90, 90),
    });
    expect(hanyang!.headline).toMatchObject({ label: 'above', line: { origin: 'own' }, caveats: [] });
    expect(skku!.headline).toMatchObject({
      line: { origin: 'catalogue' },
      caveats: [{ what: 'oldLine', year: 2022 }],
    });
  });
});

test('the student’s figures win over the catalogue’s for the same year', () => {
  const catalogue = [{ id: 'hanyang', yearlyStats: [stat(2026, 90, 5), stat(2025, 60, 5)] }];
  const [fit] = fitsWith({ examRecords: THREE_EIGHTIES, targetSchools: [HANYANG] }, catalogue);
  expect(fit).toMatchObject({
    headline: { value: 1 },
    references: [{ source: 'own' }, { source: 'catalogue' }],
  });
});

test('schools are ranked by band, with those that have no reading last', () => {
  const withMean = (id: string, mean: number) => target(id, { yearlyStats: [stat(2026, mean, 10)] });
  const fits = fitsWith({
    examRecords: percentiles(90),
    targetSchools: [
      target('ajou'),
      withMean('cau', 90),
      withMean('hufs', 80),
      withMean('khu', 70),
      withMean('uos', 60),
    ],
    percentileLines: [{ id: 'inha', percentile: 5 }],
  });
  expect(fits.map(({ schoolKey }) => schoolKey)).toEqual(['uos', 'khu', 'inha', 'hufs', 'cau', 'ajou']);
});
