import { bucketRows } from '@/domain/data/table';
import { monthOf } from '@/domain/day';
import { addTask, type NewTask } from '@/domain/tasks/add-task';
import type { Task } from '@/domain/tasks/schema';
import { useT } from '@/i18n';
import { commitOrTell } from '@/store/commit';
import { useToday } from '@/store/use-clock';
import { useData } from '@/store/use-data';

interface TodayTasks {
  readonly unfinished: readonly Task[];
  add(task: Omit<NewTask, 'date'>): boolean;
}

export function useTodayTasks(): TodayTasks {
  const t = useT();
  const today = useToday();
  const ofMonth = useData((data) => bucketRows(data.tasks, monthOf(today)));
  return {
    unfinished: ofMonth.filter(({ date, done }) => date === today && !done),
    add: (task) => commitOrTell(addTask({ ...task, date: today }), t('progress.node.taskMade')),
  };
}
