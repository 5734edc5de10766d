import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import { lazy, type ReactElement, startTransition, Suspense, useCallback, useState } from 'react';
import { useShallow } from 'zustand/shallow';

import type { Day } from '@/domain/day';
import { byArea, tasksOn } from '@/domain/tasks/day-plan';
import type { Task } from '@/domain/tasks/schema';
import { useT } from '@/i18n';
import { useData } from '@/store/use-data';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';

import { AreaCard } from './area-card';
import type { AreaLayoutHandler } from './use-reveal';

const TaskSheet = lazy(() => import('./sheets').then((sheets) => ({ default: sheets.TaskSheet })));

interface Props {
  day: Day;
  onAdd: () => void;
  onAreaLayout: AreaLayoutHandler;
}

export function TaskBoard({ day, onAdd, onAreaLayout }: Props): ReactElement {
  const t = useT();
  const tables = useData(
    useShallow(({ tasks, routines, routineSkips }) => ({ tasks, routines, routineSkips })),
  );
  const areas = byArea(tasksOn(tables, day));
  const [editing, setEditing] = useState<Task | null>(null);
  // Outside a transition, React holds a sheet whose code was loading back for 300 ms.
  const edit = useCallback((task: Task) => startTransition(() => setEditing(task)), [setEditing]);

  return (
    <>
      {areas.map((area) => (
        <AreaCard key={`${day} ${area.key}`} day={day} area={area} onEdit={edit} onLayout={onAreaLayout} />
      ))}
      {areas.length === 0 && (
        <EmptyState icon={ListChecks} title={t('today.empty')} hint={t('today.emptyHint')}>
          <Button icon={Plus} label={t('today.addTask')} onPress={onAdd} />
        </EmptyState>
      )}
      <Suspense>{editing && <TaskSheet task={editing} onClose={() => setEditing(null)} />}</Suspense>
    </>
  );
}
