import type * as en from '../en/exams-fit';
import type { Translation } from '../translation';

export const fit: Translation<typeof en.fit> = {
  notEnough: '데이터가 부족해요',
  labels: {
    safe: '안정',
    target: '적정',
    reach: '상향',
    above: '합격선 위',
    near: '합격선 근처',
    below: '합격선 아래',
  },
};
