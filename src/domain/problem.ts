import type { BackupProblem } from './backup/problems';
import type { ExamProblem } from './exams/schema';
import type { MistakeProblem } from './mistakes/schema';
import type { ProgressProblem } from './progress/schema';
import type { SheetProblem } from './sheets/problems';
import type { TargetProblem } from './targets/schema';
import type { TaskProblem } from './tasks/schema';
import type { TimeProblem } from './time/schema';

type CommonProblem =
  | 'required'
  | 'invalid'
  | 'tooLong'
  | 'notANumber'
  | 'notWhole'
  | 'outOfRange'
  | 'badDate'
  | 'badTime'
  | 'badColour'
  | 'badLink'
  | 'missingReference'
  | 'inUse'
  | 'duplicateSubject';

export type ProblemCode =
  | CommonProblem
  | BackupProblem
  | ExamProblem
  | MistakeProblem
  | ProgressProblem
  | SheetProblem
  | TargetProblem
  | TaskProblem
  | TimeProblem;

export type ProblemParams = Readonly<Record<string, string | number>>;

/** Why input was refused. Rules return it; the code is also the key of its message. */
export class Problem {
  constructor(
    readonly code: ProblemCode,
    readonly field?: string,
    readonly params: ProblemParams = {},
  ) {}
}

export function isProblem(value: unknown): value is Problem {
  return value instanceof Problem;
}
