import type { RowInput } from '@/domain/data/data';

import { ENGLISH, MATHS, NOW, type Rows } from './data';

const node = (id: string, subjectId: string, parentId: string | null, title: string) => ({
  id,
  subjectId,
  parentId,
  title,
  createdAt: NOW,
});

/** Two subjects with a small syllabus and a few reasons, and no mistakes yet. */
export const NOTEBOOK = {
  subjects: [ENGLISH, MATHS],
  progressNodes: [
    node('grammar', 'english', null, '문법'),
    node('tense', 'english', 'grammar', '시제'),
    node('relative', 'english', 'grammar', '관계사'),
    node('reading', 'english', null, '독해'),
    node('algebra', 'maths', null, '선형대수'),
  ],
  mistakeReasons: [
    { id: 'time', subjectId: null, label: '시간 부족' },
    { id: 'word', subjectId: 'english', label: '단어 모름' },
    { id: 'rule', subjectId: 'english', label: '개념 부족' },
    { id: 'slip', subjectId: 'maths', label: '계산 실수' },
  ],
} satisfies Rows;

type MistakeRow = RowInput<'mistakes'>;

/** An English mistake from the day before `NOW`, unless told otherwise. */
export function mistake(id: string, fields: Partial<MistakeRow> = {}): MistakeRow {
  return { id, subjectId: 'english', reasonId: 'word', createdAt: '2026-11-09T20:00:00+09:00', ...fields };
}

export function mistakes(count: number, fields: Partial<MistakeRow> = {}): MistakeRow[] {
  return Array.from({ length: count }, (_, index) =>
    mistake(`${fields.reasonId ?? 'word'}-${index}`, { source: `Workbook Q${index + 1}`, ...fields }),
  );
}
