import type { ProblemCode } from '@/domain/problem';

import { common, commonProblems } from './common';
import { exams, examsProblems } from './exams';
import { goals, goalsProblems } from './goals';
import { help } from './help';
import { mistakes, mistakesProblems } from './mistakes';
import { progress, progressProblems } from './progress';
import { review } from './review';
import { settings, settingsProblems } from './settings';
import { sheets, sheetsProblems } from './sheets';
import { timer, timerProblems } from './timer';
import { today, todayProblems } from './today';
import { updates } from './updates';

export const en = {
  common,
  exams,
  goals,
  help,
  mistakes,
  progress,
  review,
  settings,
  sheets,
  timer,
  today,
  updates,
  problems: {
    ...commonProblems,
    ...examsProblems,
    ...goalsProblems,
    ...mistakesProblems,
    ...progressProblems,
    ...settingsProblems,
    ...sheetsProblems,
    ...timerProblems,
    ...todayProblems,
  } satisfies Record<ProblemCode, string>,
};
