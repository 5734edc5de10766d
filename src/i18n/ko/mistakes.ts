import type * as en from '../en/mistakes';
import type { Translation } from '../translation';

export const mistakes: Translation<typeof en.mistakes> = { title: '오답노트' };

export const mistakesProblems: Translation<typeof en.mistakesProblems> = {
  reasonLength: '1~30자로 입력해 주세요',
  duplicateReason: '이미 있는 이유예요',
  reasonInUse: '이 이유를 쓰는 오답이 있어 삭제할 수 없어요',
};
