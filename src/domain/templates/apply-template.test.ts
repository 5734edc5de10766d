import { apply, dataWith, ENGLISH } from '@tests/support/data';
import { nodesOf } from '@tests/support/nodes';

import { type Data, EMPTY_DATA } from '../data/data';
import { countRows, rowById } from '../data/table';
import { LANGUAGES } from '../settings/schema';
import { settingsOf } from '../settings/settings';
import { activeSubjects } from '../subjects/subjects';
import { applyTemplate } from './apply-template';

const counts = (data: Data) => [data.subjects, data.progressNodes, data.mistakeReasons].map(countRows);

test.each(LANGUAGES)('both templates apply in %s', (language) => {
  expect(counts(apply(EMPTY_DATA, applyTemplate('humanities', language)))).toEqual([1, 49, 13]);
  expect(counts(apply(EMPTY_DATA, applyTemplate('science', language)))).toEqual([2, 101, 20]);
});

test('a template doubles nothing, in the same language or the other', () => {
  const data = apply(apply(EMPTY_DATA, applyTemplate('humanities', 'ko')), applyTemplate('science', 'en'));
  expect(activeSubjects(data).map(({ name }) => name)).toEqual(['편입영어', 'Maths']);
  expect(counts(data)).toEqual([2, 101, 20]);
  expect(settingsOf(data).stream).toBe('humanities');
  expect(apply(data, applyTemplate('science', 'ko'))).toBe(data);
});

test('it fills in around the student’s own subject, items and reasons', () => {
  const own = dataWith({
    subjects: [{ ...ENGLISH, archived: true }],
    progressNodes: nodesOf('english', '문법', '약점', '약점/시제*'),
    mistakeReasons: [
      { id: 'r1', subjectId: 'english', label: '시간  부족' },
      { id: 'r2', subjectId: null, label: 'unknown word' },
    ],
  });
  const data = apply(own, applyTemplate('humanities', 'ko'));
  expect(counts(data)).toEqual([1, 50, 13]);
  expect(activeSubjects(data)).toMatchObject([{ id: 'english', name: '영어' }]);
  expect(rowById(data.progressNodes, '시제')).toMatchObject({ parentId: '약점', done: true });
});
