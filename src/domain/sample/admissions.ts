import { type Change, type Draft, inSequence, saveRows } from '../data/change';
import { addDays, admissionCycle } from '../day';
import { PALETTE } from '../palette';
import { allSubjects } from '../subjects/subjects';
import { allTargets } from '../targets/list';
import { instantAt, type Scene, times } from './scene';
import { numbered, WORDING } from './wording';

const PAPER_SHARE = 0.35;
const PAPER_YEARS = 5;
const COLOURS = [PALETTE.violet, PALETTE.green, PALETTE.pink, PALETTE.teal, PALETTE.orange];

function cyclic<Item>(items: readonly Item[], index: number): Item {
  return items[index % items.length] as Item;
}

function target(scene: Scene, index: number): Draft<'targetSchools'> {
  const { schools, departments } = WORDING[scene.language];
  const round = Math.floor(index / schools.length);
  const stagger = (index * 3) % 20;
  const day = (offset: number): string => addDays(scene.today, offset + stagger);
  return {
    id: scene.newId(),
    customName: `${cyclic(schools, index)}${round > 0 ? ` ${round + 1}` : ''}`,
    department: cyclic(departments, index),
    themeColor: cyclic(COLOURS, index),
    createdAt: instantAt(scene.dayAt(0), index),
    status: index === 0 ? 'applied' : 'interested',
    fee: scene.whole(14, 18) * 5000,
    yearlyStats: times(2, (back) => ({
      year: admissionCycle(scene.today) - 1 - back,
      meanScore: 82 - (index % schools.length) * 4 + back,
      sdScore: scene.whole(6, 9),
      maxScore: 100,
    })),
    dates: [
      { kind: 'apply', date: day(-4), endDate: day(-1), time: '10:00', endTime: '17:00' },
      { kind: 'exam', date: day(19), time: '10:00', endTime: '11:30' },
      { kind: 'stage1', date: day(34) },
      { kind: 'documents', date: day(34), endDate: day(36), endTime: '17:00' },
      { kind: 'first', date: day(56) },
      { kind: 'extra', date: day(62), endDate: day(68) },
    ],
  };
}

export function addTargets(scene: Scene): Change {
  const targets = times(scene.size.targets, (index) => target(scene, index));
  const items = targets.flatMap(({ id, status }) =>
    WORDING[scene.language].checklist.map((text, order) => ({
      id: scene.newId(),
      targetSchoolId: id,
      text,
      order,
      done: order < (status === 'applied' ? 3 : 1),
    })),
  );
  return inSequence(
    (data) => saveRows(data, 'targetSchools', targets),
    (data) => saveRows(data, 'checklistItems', items),
  );
}

/** Mocks that improve over the period, and past papers in its last third. */
export function addExams(scene: Scene): Change {
  const paperCount = Math.round(scene.size.exams * PAPER_SHARE);
  const mockCount = scene.size.exams - paperCount;
  const percent = (expected: number): number => Math.min(98, Math.max(10, expected + scene.noise(3.5)));

  return (data) => {
    const subjects = allSubjects(data);
    const perSubject = 100 / subjects.length;
    const mocks = times(mockCount, (index): Draft<'examRecords'> => {
      const share = (index + 0.9) / mockCount;
      const scores = subjects.map(
        ({ id }, place) =>
          [id, Math.round((percent(50 + share * 28 - place * 5) * perSubject) / 100)] as const,
      );
      const score = scores.reduce((sum, [, points]) => sum + points, 0);
      return {
        id: scene.newId(),
        kind: 'mock',
        name: numbered(WORDING[scene.language].mock, index + 1),
        date: scene.dayAt(share),
        score,
        maxScore: 100,
        subjectScores: Object.fromEntries(scores),
        subjectMax: Object.fromEntries(subjects.map(({ id }) => [id, perSubject])),
        percentile: Math.round(percent(score * 1.2)),
        order: index,
      };
    });
    const targets = allTargets(data);
    const papers = times(paperCount, (index): Draft<'examRecords'> => {
      const school = index % targets.length;
      const round = Math.floor(index / targets.length);
      return {
        id: scene.newId(),
        kind: 'past',
        date: scene.dayAt((2 + index / paperCount) / 3),
        schoolId: cyclic(targets, school).id,
        year: admissionCycle(scene.today) - PAPER_YEARS + (round % PAPER_YEARS),
        score: Math.round(
          percent(66 + (school % 5) + (index / paperCount) * 8 + (round >= PAPER_YEARS ? 10 : 0)),
        ),
        maxScore: 100,
        minutes: scene.whole(11, 16) * 5,
        order: mockCount + index,
      };
    });
    return saveRows(data, 'examRecords', [...mocks, ...papers]);
  };
}
