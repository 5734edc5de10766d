import type * as en from '../en/sheets';
import type { Translation } from '../translation';

export const sheets: Translation<typeof en.sheets> = { title: '스프레드시트' };
