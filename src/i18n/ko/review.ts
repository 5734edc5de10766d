import type * as en from '../en/review';
import type { Translation } from '../translation';

export const review: Translation<typeof en.review> = { title: '시험지 채점' };
