import type * as en from '../en/exams';
import type { Translation } from '../translation';

export const exams: Translation<typeof en.exams> = { title: '성적 분석' };

export const examsProblems: Translation<typeof en.examsProblems> = {
  scoreOverMax: '점수는 만점보다 클 수 없어요',
  scoreNegative: '점수는 0보다 작을 수 없어요',
  maxNotPositive: '만점은 0보다 커야 해요',
  paperNeedsSchoolAndYear: '학교와 학년도를 선택해 주세요',
};
