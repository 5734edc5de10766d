import type * as en from '../en/updates';
import type { Translation } from '../translation';

export const updates: Translation<typeof en.updates> = {
  ready: '새 버전이 준비됐어요. 기록은 그대로 남아요.',
  update: '업데이트',
  later: '나중에',
};
