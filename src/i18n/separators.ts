import { format } from 'd3-format';

/** `70,000` in both languages. Intl.NumberFormat would hold up the first screen that shows a number. */
export const withSeparators = format(',');
