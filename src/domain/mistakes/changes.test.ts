import { apply, dataWith, NOW, refusalOf } from '@tests/support/data';
import { mistake, NOTEBOOK } from '@tests/support/mistakes';

import { allRows, rowById } from '../data/table';
import { addMistake, editMistake, underSubject } from './changes';
import { lastUsed, readQuestion, withoutQuestion } from './source';

const data = dataWith(NOTEBOOK);
const choices = { subjectId: 'english', nodeId: 'tense', reason: { id: 'word' } };

test('a typed reason is made with its mistake, unless the subject already has it', () => {
  const made = apply(data, addMistake({ ...choices, reason: { label: ' 숙어 ' } }));
  const [added] = allRows(made.mistakes);
  expect(added?.createdAt).toBe(NOW);
  expect(rowById(made.mistakeReasons, added!.reasonId)).toMatchObject({
    label: '숙어',
    subjectId: 'english',
  });

  const reused = apply(data, addMistake({ ...choices, reason: { label: '시간  부족' } }));
  expect(allRows(reused.mistakes)[0]?.reasonId).toBe('time');
  expect(reused.mistakeReasons).toBe(data.mistakeReasons);
});

test.each([
  [{ subjectId: null }, 'subjectNeeded', 'subjectId'],
  [{ reason: null }, 'reasonNeeded', 'reason'],
  [{ reason: { label: ' ' } }, 'reasonNeeded', 'reason'],
  [{ reason: { label: 'x'.repeat(31) } }, 'reasonLength', 'reason'],
  [{ reason: { id: 'slip' } }, 'ofAnotherSubject', 'reason'],
  [{ nodeId: 'algebra' }, 'ofAnotherSubject', 'nodeId'],
  [{ source: 'x'.repeat(201) }, 'tooLong', 'source'],
])('%j is refused beside its field', (fields, code, field) => {
  expect(refusalOf(data, addMistake({ ...choices, ...fields }))).toMatchObject({ code, field });
});

test('a reopened mistake starts its solves anew tomorrow', () => {
  const review = { answeredOn: '2026-11-01', dueOn: '2026-12-20', streak: 3, stability: 30, difficulty: 5 };
  const resolved = dataWith({ ...NOTEBOOK, mistakes: [mistake('a', { resolved: true, review })] });
  const edit = (stays: boolean) =>
    rowById(apply(resolved, editMistake('a', { ...choices, resolved: stays })).mistakes, 'a')?.review;
  expect(edit(false)).toMatchObject({ streak: 0, dueOn: '2026-11-11' });
  expect(edit(true)).toEqual(review);
});

test('another subject keeps a shared reason and drops the rest', () => {
  const moved = (id: string) => underSubject(data.mistakeReasons, 'maths', { ...choices, reason: { id } });
  expect(moved('time')).toEqual({ subjectId: 'maths', nodeId: null, reason: { id: 'time' } });
  expect(moved('word').reason).toBeNull();
});

test.each([
  ['2024 한양대 기출 12번', '2024 한양대 기출'],
  ['Hanyang 2024 Q12', 'Hanyang 2024'],
  ['Workbook, #3-1', 'Workbook'],
  ['Hanyang 2024', 'Hanyang 2024'],
  ['FAQ 12', 'FAQ 12'],
])('the next source after %j is %j', (source, next) => {
  expect(withoutQuestion(source)).toBe(next);
});

test.each(['12', ' 12번 ', 'Q12', '#12', '１２'])('%j is question 12', (typed) => {
  expect(readQuestion(typed)).toBe('12');
});

test('a new mistake starts where the last one was', () => {
  const used = dataWith({
    ...NOTEBOOK,
    mistakes: [
      mistake('a', { nodeId: 'tense', source: '문법 1000제 7번' }),
      mistake('b', { subjectId: 'maths', reasonId: 'slip', source: '미적분', createdAt: NOW }),
    ],
  });
  expect(lastUsed(used, null)).toEqual({ subjectId: 'maths', nodeId: null, source: '미적분' });
  expect(lastUsed(used, 'english')).toEqual({ subjectId: 'english', nodeId: 'tense', source: '문법 1000제' });
});
