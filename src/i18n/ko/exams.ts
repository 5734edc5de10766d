import type * as en from '../en/exams';
import type { Translation } from '../translation';
import { fit } from './exams-fit';

export const exams: Translation<typeof en.exams> = {
  title: '성적 분석',
  fit,
  picker: {
    school: '학교',
    other: '다른 학교',
    search: '학교 검색',
    noMatch: '찾는 학교가 없어요. 목표 탭에서 직접 추가할 수 있어요.',
  },
  chart: { noData: '기록 없음', values: '{{name}} 값' },
};

export const examsProblems: Translation<typeof en.examsProblems> = {
  scoreOverMax: '점수는 만점보다 클 수 없어요',
  scoreNegative: '점수는 0보다 작을 수 없어요',
  maxNotPositive: '만점은 0보다 커야 해요',
  paperNeedsSchoolAndYear: '학교와 학년도를 선택해 주세요',
  paperYear: '{{min}}~{{max}} 사이의 학년도를 입력해 주세요',
  dateInFuture: '아직 오지 않은 날짜예요',
  scoresDontAddUp: '과목별 점수의 합은 {{sum}}점이에요',
  maximaDontAddUp: '과목별 만점의 합은 {{sum}}점이에요',
  meanOverMax: '평균은 만점보다 클 수 없어요',
  sdNegative: '표준편차는 0보다 작을 수 없어요',
  duplicateYear: '이미 기준 점수가 있는 학년도예요',
  weightNegative: '반영 비율은 0보다 작을 수 없어요',
  cutNotBelowMean: '70% 컷은 평균보다 낮아야 해요',
};
