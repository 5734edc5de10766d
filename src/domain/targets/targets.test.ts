import { BUNDLED_SCHOOLS } from '@/catalogue/source';
import { apply, dataWith, refusalOf } from '@tests/support/data';
import { CUSTOM, HANYANG } from '@tests/support/season';

import type { Data } from '../data/data';
import { allRows } from '../data/table';
import { addCatalogueTarget, addCustomTarget, editTarget, removeTarget } from './changes';
import { addItems, addTemplate, CHECKLIST_TEMPLATE, checklistOf, editItem } from './checklist';
import { copySchedule, removeDate, saveDate, type TypedDate, uncopiedDates, dayInThisCycle } from './dates';
import { allTargets } from './list';

const jnu = BUNDLED_SCHOOLS.find(({ id }) => id === 'jnu')!;
const start = dataWith({ targetSchools: [HANYANG, CUSTOM] });
const datesIn = (data: Data) => allTargets(data)[0]!.dates;
const typed = (fields: Partial<TypedDate>): TypedDate => ({
  kind: 'apply',
  label: '',
  date: '2026-12-01',
  endDate: '',
  time: '',
  endTime: '',
  ...fields,
});

describe('targets', () => {
  test('a school can be added for two departments, which keep their order within one instant', () => {
    const first = apply(dataWith({}), addCatalogueTarget('z', jnu, { department: '경영' }));
    const both = apply(first, addCatalogueTarget('a', jnu, { department: '경제' }));
    expect(allTargets(both).map(({ department, themeColor }) => [department, themeColor])).toEqual([
      ['경영', jnu.themeColor],
      ['경제', jnu.themeColor],
    ]);
  });

  test('a custom school needs a name, when added and when edited', () => {
    const required = { code: 'required', field: 'customName' };
    expect(refusalOf(start, addCustomTarget('new', '  '))).toMatchObject(required);
    expect(refusalOf(start, editTarget(CUSTOM.id, { customName: null }))).toMatchObject(required);
  });

  test.each(['javascript:alert(1)', 'file:///guide.pdf', 'www.hanyang.ac.kr'])(
    'the link %s is refused',
    (guidelineUrl) => {
      expect(refusalOf(start, editTarget(HANYANG.id, { guidelineUrl }))).toMatchObject({
        code: 'badLink',
        field: 'guidelineUrl',
      });
    },
  );

  test('a custom school takes its papers and line with it; a catalogue school’s stay', () => {
    const keys = ['hanyang', CUSTOM.id];
    const data = dataWith({
      targetSchools: [HANYANG, CUSTOM],
      checklistItems: [{ id: 'item', targetSchoolId: HANYANG.id, text: '사진' }],
      percentileLines: keys.map((id) => ({ id, percentile: 90 })),
      examRecords: keys.map((id) => ({
        id,
        kind: 'past',
        date: '2026-10-01',
        schoolId: id,
        year: 2025,
        score: 70,
        maxScore: 100,
      })),
    });
    const left = apply(apply(data, removeTarget(HANYANG.id)), removeTarget(CUSTOM.id));
    expect(allRows(left.examRecords).map(({ id }) => id)).toEqual(['hanyang']);
    expect(allRows(left.percentileLines).map(({ id }) => id)).toEqual(['hanyang']);
    expect(allRows(left.checklistItems)).toEqual([]);
  });
});

describe('dates', () => {
  test('are read as people type them', () => {
    const date = typed({ date: '2026. 12. 1.', endDate: '20261204', time: '10', endTime: '오후 5시' });
    expect(datesIn(apply(start, saveDate(HANYANG.id, 'd', date)))).toEqual([
      {
        id: 'd',
        kind: 'apply',
        label: '',
        date: '2026-12-01',
        endDate: '2026-12-04',
        time: '10:00',
        endTime: '17:00',
      },
    ]);
  });

  test.each([
    [{ date: '' }, 'required', 'date'],
    [{ date: '2026-02-30' }, 'badDate', 'date'],
    [{ endDate: '12/4' }, 'badDate', 'endDate'],
    [{ time: '25:00' }, 'badTime', 'time'],
    [{ endDate: '2026-11-30' }, 'endBeforeStart', 'endDate'],
    [{ time: '10:00', endTime: '5' }, 'endBeforeStart', 'endTime'],
    [{ label: '가'.repeat(201) }, 'tooLong', 'label'],
  ])('%j is refused beside its field', (fields, code, field) => {
    expect(refusalOf(start, saveDate(HANYANG.id, 'd', typed(fields)))).toMatchObject({ code, field });
  });

  test('imported without ids get distinct ones, which outlast the removal of another', () => {
    const extra = { kind: 'extra', date: '2027-02-10' } as const;
    const data = dataWith({
      targetSchools: [{ ...HANYANG, dates: [extra, extra, { ...extra, id: 'extra-1' }] }],
    });
    const [first, ...rest] = datesIn(data);
    expect(new Set(datesIn(data).map(({ id }) => id)).size).toBe(3);
    expect(datesIn(apply(data, removeDate(HANYANG.id, first!.id)))).toEqual(rest);
  });

  test('are copied once, beside what was typed, and a corrected one is not offered again', () => {
    const schedule = jnu.schedules.find(({ year }) => year === 2027)!;
    const own = apply(start, saveDate(HANYANG.id, 'own', typed({ date: '2026-12-11', endTime: '18:00' })));
    const copied = apply(own, copySchedule(HANYANG.id, schedule));
    expect(datesIn(copied)).toHaveLength(schedule.dates.length);
    expect(datesIn(copied)[0]).toMatchObject({ id: 'own', endTime: '18:00' });
    const corrected = apply(
      copied,
      saveDate(HANYANG.id, datesIn(copied)[1]!.id, typed({ kind: 'stage1', date: '2027-01-25' })),
    );
    expect(uncopiedDates(datesIn(corrected), schedule)).toEqual([]);
  });
});

describe('the checklist', () => {
  const withPen = apply(start, addItems(HANYANG.id, [{ text: ' PEN ' }]));

  test('the template follows what is there, repeats nothing, and marks what to bring', () => {
    const template = addTemplate(HANYANG.id, CHECKLIST_TEMPLATE, (key) => key);
    const items = checklistOf(apply(apply(withPen, template), template).checklistItems, HANYANG.id);
    expect(items).toHaveLength(CHECKLIST_TEMPLATE.length);
    expect(items.filter(({ bring }) => bring).map(({ text }) => text)).toEqual(['PEN', 'slip', 'idCard']);
  });

  test('a due time needs a due date', () => {
    const { id } = allRows(withPen.checklistItems)[0]!;
    const edit = editItem(id, { text: 'pen', bring: false, dueDate: '', dueTime: '17:00' });
    expect(refusalOf(withPen, edit)).toMatchObject({ code: 'required', field: 'dueDate' });
  });
});

test.each([
  ['2026-01-09', '2027-01-09'],
  ['2027. 12. 4.', '2026-12-04'],
  ['20270109', null],
  ['2026-12-01', null],
  ['2024-02-29', null],
  ['2026-0', null],
])('%s, typed on 28 December 2026, is offered %s in its place', (typed, meant) => {
  expect(dayInThisCycle(typed, '2026-12-28')).toBe(meant);
});
