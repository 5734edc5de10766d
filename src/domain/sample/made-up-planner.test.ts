import fc from 'fast-check';

import { allRows, countRows } from '../data/table';
import { addDays } from '../day';
import { normaliseSessions } from '../time/normalise';
import type { StudySession } from '../time/schema';
import { madeUpPlanner, TYPICAL_YEAR } from './made-up-planner';

const options = { today: '2026-11-10', language: 'ko', seed: 1, size: TYPICAL_YEAR } as const;

const inCells = (sessions: readonly StudySession[]) =>
  sessions.map(({ start, blocks }) => `${start} ${blocks}`).sort();

test('a seed always gives the same planner, and another seed another', () => {
  expect(madeUpPlanner(options)).toEqual(madeUpPlanner(options));
  expect(madeUpPlanner({ ...options, seed: 2 }).examRecords).not.toEqual(madeUpPlanner(options).examRecords);
});

test('it has the size that was asked for', () => {
  const data = madeUpPlanner({ ...options, size: { ...TYPICAL_YEAR, nodes: 400, targets: 12 } });
  const tables = [
    data.tasks,
    data.studySessions,
    data.mistakes,
    data.progressNodes,
    data.examRecords,
    data.targetSchools,
  ];
  expect(tables.map(countRows)).toEqual([1506, 1500, 600, 400, 80, 12]);
});

test('on any day it is a history that could have happened, at schools that do not exist', () => {
  fc.assert(
    fc.property(fc.nat(365), fc.nat(), fc.constantFrom('ko', 'en'), (days, seed, language) => {
      const today = addDays('2026-03-01', days);
      const data = madeUpPlanner({ today, seed, language, size: TYPICAL_YEAR });
      const sessions = allRows(data.studySessions);
      expect(inCells(normaliseSessions(sessions))).toEqual(inCells(sessions));
      expect(allRows(data.examRecords).filter(({ date }) => date > today)).toEqual([]);
      expect(allRows(data.targetSchools).filter(({ schoolId }) => schoolId !== null)).toEqual([]);
    }),
    { numRuns: 4 },
  );
});
