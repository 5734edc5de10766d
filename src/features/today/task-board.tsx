import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useShallow } from 'zustand/shallow';

import type { Day } from '@/domain/day';
import { byArea, tasksOn } from '@/domain/tasks/day-plan';
import type { Task } from '@/domain/tasks/schema';
import { useT } from '@/i18n';
import { useData } from '@/store/use-data';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { onDemand } from '@/ui/on-demand';

import { AreaCard } from './area-card';
import type { Reveal } from './use-reveal';

const TaskSheet = onDemand(async () => ({ default: (await import('./sheets')).TaskSheet }));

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

  return (
    <>
      {areas.map((area) => (
        <AreaCard key={`${day} ${area.key}`} day={day} area={area} onEdit={setEditing} reveal={reveal} />
      ))}
      {areas.length === 0 && (
        <EmptyState icon={ListChecks} title={t('today.empty')} hint={t('today.emptyHint')}>
          <Button icon={Plus} label={t('today.addTask')} onPress={onAdd} />
        </EmptyState>
      )}
      {editing && <TaskSheet task={editing} onClose={() => setEditing(null)} />}
    </>
  );
}
