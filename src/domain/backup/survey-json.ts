import { LIMITS } from '../limits';
import { Problem } from '../problem';
import { type BackupFile, partsOf } from './backup-file';
import { tooManyRows } from './capacity';
import type { Pace } from './pace';

/** More than the largest backup that the app can write. Each costs the parser far more than its bytes. */
const MOST = { containers: 5_000_000, values: 25_000_000, depth: 64 };
const ROW_DEPTH = 3;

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
export async function surveyJson(file: BackupFile, pace: Pace): Promise<JsonSurvey | Problem> {
  const seen = { escaped: false, inString: false, depth: 0, rows: 0, containers: 0, values: 0, topKeys: 0 };

  const count = (bytes: Uint8Array): void => {
    for (let at = 0; at < bytes.length; at++) {
      const byte = bytes[at];
      if (seen.escaped) seen.escaped = false;
      else if (byte === QUOTE) seen.inString = !seen.inString;
      else if (seen.inString) seen.escaped = byte === BACKSLASH;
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

  for (const { from, to } of partsOf(file)) {
    count(await file.read(from, to));
    // The settings are a row but not a record.
    if (seen.rows > LIMITS.rows + 1) return tooManyRows();
    if (seen.depth > MOST.depth || seen.containers > MOST.containers || seen.values > MOST.values) {
      return new Problem('fileTooComplex');
    }
    await pace(to / file.size);
  }
  return { unfinished: seen.inString || seen.depth > 0, topKeys: seen.topKeys };
}
