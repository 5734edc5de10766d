import { inSequence } from '../data/change';
import { type Data, EMPTY_DATA } from '../data/data';
import { isProblem } from '../problem';
import { changeSettings } from '../settings/settings';
import { applyTemplate } from '../templates/apply-template';
import { addExams, addTargets } from './admissions';
import { instantAt, type PlannerSize, type SceneOptions, setScene } from './scene';
import { addLessons, addMistakes, addSessions, addTasks, tickLeaves } from './study';

/** A full-time student, some weeks before the exams. */
export const TYPICAL_YEAR: PlannerSize = {
  days: 300,
  tasks: 1500,
  tasksToday: 6,
  sessions: 1500,
  mistakes: 600,
  nodes: 0,
  exams: 80,
  targets: 5,
};

/** The same seed gives the same planner. It is built through the real rules, so it is valid. */
export function madeUpPlanner(options: SceneOptions): Data {
  const scene = setScene(options);
  const outcome = inSequence(
    applyTemplate('science', scene.language),
    changeSettings({ track: 'general', stream: 'science', dailyGoalMinutes: 8 * 60 }),
    ...[addLessons, tickLeaves, addTasks, addSessions, addMistakes, addTargets, addExams].map((step) =>
      step(scene),
    ),
  )(EMPTY_DATA, { now: instantAt(scene.dayAt(0), 0), today: scene.dayAt(0), newId: scene.newId });
  if (isProblem(outcome))
    throw new Error(`The made-up planner broke a rule: ${outcome.code} in ${outcome.field}`);
  return outcome;
}
