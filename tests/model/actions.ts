import type { Change } from '@/domain/data/change';
import type { Data, RowOf, TableName } from '@/domain/data/data';
import { addDays, type Day } from '@/domain/day';
import { addExam, deleteExam } from '@/domain/exams/changes';
import { saveOwnLine, saveYearlyStat, setWeights } from '@/domain/fit/changes';
import { answerMistake } from '@/domain/mistakes/answer';
import { addMistake, deleteMistake } from '@/domain/mistakes/changes';
import { deleteReason, mergeReason, renameReason } from '@/domain/mistakes/reasons';
import { addNode } from '@/domain/progress/add-nodes';
import { deleteNode, moveNode } from '@/domain/progress/arrange';
import { setNodeDone, startNextPass } from '@/domain/progress/ticks';
import { changeSettings } from '@/domain/settings/settings';
import { deleteSubject } from '@/domain/subjects/delete-subject';
import { addSubject, editSubject } from '@/domain/subjects/subjects';
import { addCustomTarget, editTarget, removeTarget } from '@/domain/targets/changes';
import { addItems, removeItem, setItemDone } from '@/domain/targets/checklist';
import { saveDate } from '@/domain/targets/dates';
import { addTask } from '@/domain/tasks/add-task';
import { bringInUnfinished, deleteTask, editTask } from '@/domain/tasks/changes';
import { deleteRoutine, editRoutine, repeatTask } from '@/domain/tasks/routines';
import { addTaskFromLeaf, setTaskDone } from '@/domain/tasks/syllabus';
import { firstCellOf } from '@/domain/time/cells';
import { deleteSession, eraseCells, paintCells } from '@/domain/time/sessions';
import {
  earnedBlocks,
  earnedCells,
  pauseTimer,
  resumeTimer,
  startTimer,
  stopTimer,
} from '@/domain/time/timer';
import { rowsOf } from '@tests/support/memory-disk';

const WORDS = ['영어 단어', '행렬식', ' Day  3 ', '"따옴표" \\ =1+1', '📚', '시간 부족', '__proto__'];

/** Thrown when an action needs a row of a table that is still empty. */
export class NothingToActOn extends Error {}

/** The choices that an action makes, all drawn from one list of numbers. */
export function diceFor(data: Data, today: Day, numbers: readonly number[]) {
  let next = 0;
  const below = (limit: number) => numbers[next++ % numbers.length] % limit;
  const row = <Name extends TableName>(name: Name) => {
    const rows = rowsOf(data)[name] as RowOf<Name>[];
    if (rows.length === 0) throw new NothingToActOn();
    return rows[below(rows.length)];
  };
  const day = () => addDays(today, -below(45));
  return {
    below,
    row,
    day,
    id: (name: TableName) => row(name).id,
    newId: () => `new-${numbers.join('-')}`,
    word: () => WORDS[below(WORDS.length)],
    flag: () => below(2) === 0,
    span: () => ({ first: firstCellOf(addDays(today, -2)) + 130 + below(30), blocks: 1 + below(12) }),
  };
}

type Dice = ReturnType<typeof diceFor>;

function under(dice: Dice) {
  const { id, subjectId } = dice.row('progressNodes');
  return { subjectId, parentId: dice.flag() ? id : null };
}

const routineFields = (dice: Dice) => ({ title: dice.word(), subArea: '', weekdays: [dice.below(7)] });

/** What a student can do, through the rules that the screens call. */
export const ACTIONS: Record<string, (dice: Dice) => Change> = {
  addSubject: (d) => addSubject(d.newId(), d.word()),
  archiveSubject: (d) => editSubject(d.id('subjects'), { archived: d.flag() }),
  deleteSubject: (d) => deleteSubject(d.id('subjects')),
  addTopic: (d) => addNode({ subjectId: d.id('subjects'), parentId: null }, d.word()),
  addNode: (d) => addNode(under(d), d.word()),
  moveNode: (d) => moveNode(d.id('progressNodes'), under(d)),
  tickNode: (d) => setNodeDone(d.id('progressNodes'), d.flag()),
  startNextPass: (d) => startNextPass(d.id('progressNodes')),
  deleteNode: (d) => deleteNode(d.id('progressNodes')),
  addTask: (d) => addTask({ date: d.day(), title: d.word(), subArea: d.word() }),
  addTaskFromLeaf: (d) => addTaskFromLeaf(d.id('progressNodes'), d.day()),
  tickTask: (d) => setTaskDone(d.row('tasks'), d.flag()),
  moveTask: (d) => editTask(d.row('tasks'), { date: d.day() }),
  deleteTask: (d) => deleteTask(d.row('tasks')),
  bringInUnfinished: () => bringInUnfinished,
  repeatTask: (d) => repeatTask(d.row('tasks'), { ...routineFields(d), date: d.day() }),
  editRoutine: (d) => editRoutine(d.row('routines'), routineFields(d)),
  deleteRoutine: (d) => deleteRoutine(d.row('routines')),
  startTimer: (d) => startTimer(d.id('subjects')),
  pauseTimer: () => pauseTimer,
  resumeTimer: () => resumeTimer,
  stopTimer: (d) => stopTimer(earnedCells(d.row('timers'), earnedBlocks(d.row('timers'), Date.now()))),
  paintCells: (d) => paintCells(d.span(), d.id('subjects')),
  eraseCells: (d) => eraseCells(d.span()),
  deleteSession: (d) => deleteSession(d.id('studySessions')),
  addMistake: (d) => {
    const { subjectId, parentId } = under(d);
    return addMistake({
      subjectId,
      nodeId: parentId,
      reason: { label: d.word() },
      examId: d.id('examRecords'),
    });
  },
  answerMistake: (d) => answerMistake(d.id('mistakes'), d.flag() ? 'solved' : 'missed'),
  deleteMistake: (d) => deleteMistake(d.id('mistakes')),
  renameReason: (d) => renameReason(d.id('mistakeReasons'), d.word()),
  mergeReason: (d) => mergeReason(d.id('mistakeReasons'), d.id('mistakeReasons')),
  deleteReason: (d) => deleteReason(d.id('mistakeReasons')),
  addMock: (d) =>
    addExam(d.newId(), {
      kind: 'mock',
      date: d.day(),
      score: d.below(110),
      maxScore: 100,
      subjectScores: { [d.id('subjects')]: 40 },
    }),
  addPaper: (d) =>
    addExam(d.newId(), {
      kind: 'past',
      date: d.day(),
      schoolId: d.id('targetSchools'),
      year: 2025,
      score: 61.5,
      maxScore: 100,
    }),
  deleteExam: (d) => deleteExam(d.id('examRecords')),
  addTarget: (d) => addCustomTarget(d.newId(), d.word()),
  editTarget: (d) => editTarget(d.id('targetSchools'), { status: 'applied', fee: d.below(90_000) }),
  saveDate: (d) =>
    saveDate(d.id('targetSchools'), d.newId(), {
      kind: 'exam',
      label: d.word(),
      date: d.day(),
      endDate: '',
      time: '10:00',
      endTime: '',
    }),
  saveYearlyStat: (d) =>
    saveYearlyStat(d.id('targetSchools'), {
      year: 2020 + d.below(6),
      meanScore: 70,
      sdScore: 8,
      maxScore: 100,
    }),
  setWeights: (d) => setWeights(d.id('targetSchools'), [{ subjectId: d.id('subjects'), weight: 60 }]),
  saveOwnLine: (d) => saveOwnLine({ id: d.id('targetSchools'), percentile: d.below(100) }),
  removeTarget: (d) => removeTarget(d.id('targetSchools')),
  addItem: (d) => addItems(d.id('targetSchools'), [{ text: d.word() }]),
  tickItem: (d) => setItemDone(d.id('checklistItems'), d.flag()),
  removeItem: (d) => removeItem(d.id('checklistItems')),
  changeSettings: (d) => changeSettings({ dayStartHour: d.below(7), lastSubjectId: d.id('subjects') }),
};
