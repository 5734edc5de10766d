import type * as en from '../en/goals';
import type { Translation } from '../translation';

export const goals: Translation<typeof en.goals> = { title: '목표 대학' };

export const goalsProblems: Translation<typeof en.goalsProblems> = {
  endBeforeStart: '끝이 시작보다 빠를 수 없어요',
  badCoordinates: '37.5572, 127.0453처럼 위도와 경도를 입력해 주세요',
};
