import type * as en from '../en/progress';
import type { Translation } from '../translation';

export const progress: Translation<typeof en.progress> = { title: '진도표' };

export const progressProblems: Translation<typeof en.progressProblems> = {
  tooDeep: '항목은 {{limit}}단계까지만 만들 수 있어요',
};
