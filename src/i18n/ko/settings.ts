import type * as en from '../en/settings';
import type { Translation } from '../translation';

export const settings: Translation<typeof en.settings> = { title: '설정' };

export const settingsProblems: Translation<typeof en.settingsProblems> = {
  tooManyRows: '기록은 {{limit, number}}개까지만 담을 수 있어요',
};
