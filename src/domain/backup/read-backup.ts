import { type Data, TABLE_NAMES, type TableName } from '../data/data';
import { allRows } from '../data/table';
import type { Day } from '../day';
import { isPaper, latestPaperYear } from '../exams/papers';
import { instant, parse } from '../fields';
import { FIRST_YEAR } from '../fit/schema';
import { type Instant, wallDay } from '../instant';
import { LIMITS } from '../limits';
import { isProblem, Problem } from '../problem';
import { type BackupFile, partsOf } from './backup-file';
import { exceededLimit, MEGABYTE_LIMIT } from './capacity';
import { migrate, type Migration, MIGRATIONS, type RawTables, versionAfter } from './migrations';
import { during, type Pace, UNPACED } from './pace';
import { isObject, readTables, Refusal, refusalAt } from './read-tables';
import { surveyJson } from './survey-json';
import { BACKUP_APP } from './write-backup';

/** Every backup has these. A file without one has lost it, while later tables are optional. */
export const CORE_TABLES = [
  'subjects',
  'progressNodes',
  'tasks',
  'studySessions',
  'mistakeReasons',
  'mistakes',
  'examRecords',
  'targetSchools',
  'checklistItems',
] as const satisfies readonly TableName[];

const KNOWN_KEYS = new Set<string>(['app', 'version', 'exportedAt', ...TABLE_NAMES]);

export interface Backup {
  readonly data: Data;
  readonly exportedAt: Instant | null;
  /** Keys and fields that the app does not know, which an import leaves out. */
  readonly ignored: readonly string[];
}

interface ReadOptions {
  /** The device's date. Without it, papers' years are not checked against the calendar. */
  readonly today?: Day;
  readonly pace?: Pace;
  readonly migrations?: readonly Migration[];
}

async function readText(file: BackupFile): Promise<string | Problem> {
  // Streaming also holds back half a letter at the end, so that a cut file is not taken for a wrong encoding.
  const decoder = new TextDecoder('utf-8', { fatal: true });
  let text = '';
  for (const { from, to } of partsOf(file)) {
    const bytes = await file.read(from, to);
    try {
      text += decoder.decode(bytes, { stream: true });
    } catch {
      return new Problem('notUtf8');
    }
  }
  return /\S/.test(text) ? text : new Problem('fileEmpty');
}

async function readJson(file: BackupFile, pace: Pace): Promise<RawTables | Problem> {
  if (file.size > LIMITS.backupBytes) return new Problem('fileTooLarge', undefined, MEGABYTE_LIMIT);
  const survey = await surveyJson(file, pace);
  if (isProblem(survey)) return survey;
  const text = await readText(file);
  if (isProblem(text)) return text;

  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch (error) {
    if (survey.unfinished && /^\s*\{/.test(text)) return new Problem('fileCutShort');
    return new Problem('notJson', undefined, { detail: (error as Error).message });
  }
  if (!isObject(json) || json.app !== BACKUP_APP) return new Problem('notABackup');
  return Object.keys(json).length === survey.topKeys ? json : new Problem('repeatedKey');
}

/** The file's own date counts too, so that a device whose clock is behind still takes a sound backup. */
function futurePaper(data: Data, today: Day, exportedAt: Instant | null): Refusal | null {
  const max = Math.max(latestPaperYear(today), latestPaperYear(exportedAt ? wallDay(exportedAt) : today));
  const exams = allRows(data.examRecords);
  const index = exams.findIndex((exam) => isPaper(exam) && exam.year > max);
  if (index < 0) return null;
  return refusalAt(
    new Problem('paperYear', 'year', { min: FIRST_YEAR, max }),
    'examRecords',
    index,
    exams[index],
  );
}

/** Checks a whole file by its content, and gives its records or the first reason to refuse it. */
export async function readBackup(
  file: BackupFile,
  { today, pace = UNPACED, migrations = MIGRATIONS }: ReadOptions = {},
): Promise<Backup | Refusal> {
  const json = await readJson(file, during(pace, 0, 0.2));
  if (isProblem(json)) return new Refusal(json);

  const { version } = json;
  if (typeof version !== 'number' || !Number.isInteger(version) || version < 1) {
    return new Refusal(new Problem('invalid', 'version'));
  }
  if (version > versionAfter(migrations)) {
    return new Refusal(new Problem('newerBackup', undefined, { version }));
  }

  const tables = migrate(json, version, migrations);
  const missing = CORE_TABLES.find((name) => !Array.isArray(tables[name]));
  if (missing) return new Refusal(new Problem('tableMissing', undefined, { table: missing }));
  const checked = await readTables(tables, during(pace, 0.2, 1));
  if (checked instanceof Refusal) return checked;

  // Defaults and split sessions can take a file that is within the limits past them.
  const { data, unknownFields } = checked;
  const excess = exceededLimit(data);
  if (excess) return new Refusal(excess);

  const stamp = parse(instant, json.exportedAt);
  const exportedAt = isProblem(stamp) ? null : stamp;
  const untimely = today === undefined ? null : futurePaper(data, today, exportedAt);
  if (untimely) return untimely;

  return {
    data,
    exportedAt,
    ignored: [...Object.keys(tables).filter((key) => !KNOWN_KEYS.has(key)), ...unknownFields],
  };
}
