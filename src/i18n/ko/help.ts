import type * as en from '../en/help';
import type { Translation } from '../translation';

export const help: Translation<typeof en.help> = { title: '도움말' };
