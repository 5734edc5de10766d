import { LIMITS } from '../limits';
import { Problem } from '../problem';
import { tooManyRows } from './capacity';
import type { Pace } from './pace';

/** More than the largest backup that the app can write. Each costs the parser far more than its bytes. */
const MOST = { containers: 5_000_000, values: 25_000_000, depth: 64 };
const ROW_DEPTH = 3;
const BYTES_PER_STEP = 1_000_000;

const [QUOTE, BACKSLASH, COMMA, COLON, OPEN_OBJECT, CLOSE_OBJECT, OPEN_LIST, CLOSE_LIST] = [
  ...'"\\,:{}[]',
].map((mark) => mark.charCodeAt(0));

export interface JsonSurvey {
  /** Whether the text ends inside a string, a list or an object. */
  readonly unfinished: boolean;
  /** Counts repeats too, which `JSON.parse` would drop without a word. */
  readonly topKeys: number;
}

/** Counts a file's parts without building them, so that one past a limit never fills the memory. */
export async function surveyJson(bytes: Uint8Array, pace: Pace): Promise<JsonSurvey | Problem> {
  const seen = { at: 0, inString: false, depth: 0, rows: 0, containers: 0, values: 0, topKeys: 0 };

  const readUpTo = (end: number): void => {
    for (; seen.at < end; seen.at++) {
      const byte = bytes[seen.at];
      if (byte === QUOTE) seen.inString = !seen.inString;
      else if (seen.inString) seen.at += byte === BACKSLASH ? 1 : 0;
      else if (byte === COMMA) seen.values++;
      else if (byte === COLON) seen.topKeys += seen.depth === 1 ? 1 : 0;
      else if (byte === CLOSE_OBJECT || byte === CLOSE_LIST) seen.depth--;
      else if (byte === OPEN_OBJECT || byte === OPEN_LIST) {
        seen.containers++;
        if (++seen.depth === ROW_DEPTH) seen.rows++;
        if (seen.depth > MOST.depth) return;
      }
    }
  };

  while (seen.at < bytes.length) {
    readUpTo(Math.min(bytes.length, seen.at + BYTES_PER_STEP));
    // The settings are a row but not a record.
    if (seen.rows > LIMITS.rows + 1) return tooManyRows();
    if (seen.depth > MOST.depth || seen.containers > MOST.containers || seen.values > MOST.values) {
      return new Problem('fileTooComplex');
    }
    await pace(seen.at / bytes.length);
  }
  return { unfinished: seen.inString || seen.depth > 0, topKeys: seen.topKeys };
}
