import { apply, dataWith, refusalOf } from '@tests/support/data';
import { mistake, NOTEBOOK } from '@tests/support/mistakes';

import { allRows, rowById } from '../data/table';
import { addReason, deleteReason, mergeReason, renameReason } from './reasons';

const data = dataWith({
  ...NOTEBOOK,
  mistakes: [mistake('a'), mistake('b', { subjectId: 'maths', reasonId: 'slip' })],
});

test.each([
  ['', false],
  ['   ', false],
  ['가'.repeat(30), true],
  ['가'.repeat(30).normalize('NFD'), true],
  ['👨‍👩‍👧'.repeat(30), true],
  ['가'.repeat(31), false],
])('a label is 1 to 30 characters as a reader sees them: %j', (label, accepted) => {
  const change = addReason('new', null, label);
  if (accepted)
    expect(rowById(apply(data, change).mistakeReasons, 'new')?.label).toBe(label.normalize('NFC'));
  else expect(refusalOf(data, change)).toMatchObject({ code: 'reasonLength', field: 'label' });
});

test.each([
  ['english', ' 단어   모름 '],
  ['english', '단어 모름'.normalize('NFD')],
  ['maths', '시간 부족'],
  [null, '계산 실수'],
])('a label is refused where a list would show it twice: %s, %j', (subjectId, label) => {
  expect(refusalOf(data, addReason('new', subjectId, label)).code).toBe('duplicateReason');
});

test('two subjects can each have a label', () => {
  expect(allRows(apply(data, addReason('new', 'maths', '개념 부족')).mistakeReasons)).toHaveLength(5);
});

test('a rename may change only the case, but may not take another reason’s label', () => {
  const named = apply(data, renameReason('word', 'vocab'));
  expect(rowById(apply(named, renameReason('word', 'Vocab')).mistakeReasons, 'word')?.label).toBe('Vocab');
  expect(refusalOf(named, renameReason('rule', 'VOCAB')).code).toBe('duplicateReason');
});

test('a reason cannot be deleted while a mistake uses it', () => {
  expect(refusalOf(data, deleteReason('word')).code).toBe('reasonInUse');
  expect(rowById(apply(data, deleteReason('time')).mistakeReasons, 'time')).toBeUndefined();
});

test('a merge moves the mistakes and deletes the reason', () => {
  const merged = apply(data, mergeReason('word', 'rule'));
  expect(rowById(merged.mistakes, 'a')?.reasonId).toBe('rule');
  expect(rowById(merged.mistakeReasons, 'word')).toBeUndefined();
  expect(rowById(merged.mistakeReasons, 'rule')?.subjectId).toBe('english');
});

test('a merge across subjects leaves one shared reason of that label', () => {
  const merged = apply(apply(data, addReason('twin', 'maths', '개념 부족')), mergeReason('slip', 'rule'));
  expect(rowById(merged.mistakes, 'b')?.reasonId).toBe('rule');
  expect(allRows(merged.mistakeReasons).filter(({ label }) => label === '개념 부족')).toEqual([
    { id: 'rule', subjectId: null, label: '개념 부족' },
  ]);
});
