import type { STREAMS } from '../fit/schema';
import { ENGLISH_TEMPLATE } from './english';
import { MATHS_TEMPLATE } from './maths';
import type { SubjectTemplate, Wording } from './subject-template';

export type TemplateName = (typeof STREAMS)[number];

/** Starting points from general knowledge, which no teacher has reviewed. */
export const TEMPLATES: Readonly<Record<TemplateName, readonly SubjectTemplate[]>> = {
  humanities: [ENGLISH_TEMPLATE],
  science: [ENGLISH_TEMPLATE, MATHS_TEMPLATE],
};

export const SHARED_REASONS: readonly Wording[] = [
  { ko: '시간 부족', en: 'Ran out of time' },
  { ko: '문제 잘못 읽음', en: 'Misread the question' },
  { ko: '마킹 실수', en: 'Marked the wrong box' },
  { ko: '찍어서 맞음', en: 'Lucky guess' },
  { ko: '답 고쳐서 틀림', en: 'Changed a right answer' },
];
