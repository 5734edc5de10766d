import type * as en from '../en/mistakes';
import type { Translation } from '../translation';

export const mistakes: Translation<typeof en.mistakes> = { title: '오답노트' };

export const mistakesProblems: Translation<typeof en.mistakesProblems> = {
  reasonLength: '1~30자로 입력해 주세요',
  duplicateReason: '이미 있는 이유예요',
  reasonInUse: '이 이유를 쓰는 오답이 있어 삭제할 수 없어요',
  subjectNeeded: '과목을 선택해 주세요',
  reasonNeeded: '틀린 이유를 고르거나 새로 추가해 주세요',
  ofAnotherSubject: '다른 과목의 항목이에요',
  pointsNotPositive: '배점은 0보다 커야 해요',
  questionNeedsReason: '{{question}}번을 틀린 이유를 골라 주세요',
};
