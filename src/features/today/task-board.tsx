import { cumsum } from 'd3-array';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useShallow } from 'zustand/shallow';

import type { Day } from '@/domain/day';
import { byArea, tasksOn } from '@/domain/tasks/day-plan';
import type { Task } from '@/domain/tasks/schema';
import { useT } from '@/i18n';
import { useData } from '@/store/use-data';
import { usePainted } from '@/ui/after-paint';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { onDemand } from '@/ui/on-demand';

import { AreaCard } from './area-card';
import { ROW_HEIGHT } from './task-row';
import type { Reveal } from './use-reveal';

const TaskSheet = onDemand(async () => ({ default: (await import('./sheets')).TaskSheet }));

/** The least that the header, the week, the box for new tasks and the tabs take. */
const ROOM_AROUND_TASKS = 280;

interface Props {
  day: Day;
  onAdd: () => void;
  reveal: Reveal;
}

export function TaskBoard({ day, onAdd, reveal }: Props): ReactElement {
  const t = useT();
  const tables = useData(
    useShallow(({ tasks, routines, routineSkips }) => ({ tasks, routines, routineSkips })),
  );
  const areas = byArea(tasksOn(tables, day));
  const [editing, setEditing] = useState<Task | null>(null);
  // A day opens with the rows that are in view, so that a long one opens as fast as a short one.
  const screenful = Math.ceil((useWindowDimensions().height - ROOM_AROUND_TASKS) / ROW_HEIGHT);
  const rowsToDraw = usePainted(day) ? Infinity : Math.max(1, screenful);
  const ends = cumsum(areas, ({ tasks }) => tasks.length);

  return (
    <>
      {areas.map((area, index) => {
        const rows = Math.min(area.tasks.length, rowsToDraw - (ends[index - 1] ?? 0));
        return (
          rows > 0 && (
            <AreaCard
              key={`${day} ${area.key}`}
              day={day}
              area={area}
              rows={rows}
              onEdit={setEditing}
              reveal={reveal}
            />
          )
        );
      })}
      {areas.length === 0 && (
        <EmptyState icon={ListChecks} title={t('today.empty')} hint={t('today.emptyHint')}>
          <Button icon={Plus} label={t('today.addTask')} onPress={onAdd} />
        </EmptyState>
      )}
      {editing && <TaskSheet task={editing} onClose={() => setEditing(null)} />}
    </>
  );
}
