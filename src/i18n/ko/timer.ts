import type * as en from '../en/timer';
import type { Translation } from '../translation';

export const timer: Translation<typeof en.timer> = { title: '타이머' };

export const timerProblems: Translation<typeof en.timerProblems> = {
  dayFull: '하루 24시간을 넘겨 기록할 수 없어요',
};
