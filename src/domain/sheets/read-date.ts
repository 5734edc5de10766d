import { isValid } from 'date-fns/isValid';
import { lightFormat } from 'date-fns/lightFormat';
import { parse } from 'date-fns/parse';

import { addDays, type Day, isDay, readDay } from '../day';

const TIME =
  /[T\s]+(?:오[전후]\s*)?\d{1,2}:\d{2}(?::\d{2}(?:\.\d+)?)?(?:\s*[AP]M)?(?:\s*\(GMT[+-]\d+\)|\+09:?00)?$/i;
const WITH_MONTH_NAME = ['MMMM d yyyy', 'd MMMM yyyy'];
/** Excel's count of days, which shows when a date loses its format. These are the years 2009 to 2064. */
const SERIAL = /^[45]\d{4}$/;
const SERIAL_ZERO = '1899-12-30';

/** Null for a date that could mean two days, such as `3/5/2026`, or that has no year. */
export function readSheetDate(cell: string): Day | null {
  const text = cell.normalize('NFKC').replace(TIME, '');
  if (SERIAL.test(text)) return addDays(SERIAL_ZERO, Number(text));
  const words = text.replace(/[\s,.-]+/g, ' ');
  const named = WITH_MONTH_NAME.map((pattern) => parse(words, pattern, 0)).find(isValid);
  const day = named ? lightFormat(named, 'yyyy-MM-dd') : readDay(text);
  return day !== null && isDay(day) ? day : null;
}
