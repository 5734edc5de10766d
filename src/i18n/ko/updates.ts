import type * as en from '../en/updates';
import type { Translation } from '../translation';

export const updates: Translation<typeof en.updates> = {
  ready: '새 버전이 있어요',
  update: '업데이트',
  later: '나중에',
};
