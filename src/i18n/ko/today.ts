import type * as en from '../en/today';
import type { Translation } from '../translation';

export const today: Translation<typeof en.today> = { title: '오늘의 공부' };

export const todayProblems: Translation<typeof en.todayProblems> = {
  noWeekday: '요일을 하나 이상 골라 주세요',
};
