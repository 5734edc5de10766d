import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import { type ReactElement, useState } from 'react';

import { joined } from '@/domain/joined';
import { activeRoutines, isDaily } from '@/domain/tasks/routines';
import type { Routine } from '@/domain/tasks/schema';
import { useT } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { useData } from '@/store/use-data';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { RuledList } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Sheet } from '@/ui/sheet';

import { RoutineSheet } from './routine-sheet';

export function RoutinesSheet({ onClose }: { onClose: () => void }): ReactElement {
  const t = useT();
  const formats = useFormats();
  const routines = useData(activeRoutines);
  const [editing, setEditing] = useState<Routine | 'new' | null>(null);

  const detailOf = ({ weekdays, subArea }: Routine): string =>
    joined([
      isDaily(weekdays) ? t('today.routines.everyDay') : weekdays.map(formats.weekday).join(' '),
      subArea,
    ]);

  return (
    <Sheet
      title={t('today.routines.title')}
      onClose={onClose}
      footer={
        <Button
          kind="primary"
          icon={Plus}
          label={t('today.routines.add')}
          onPress={() => setEditing('new')}
        />
      }
    >
      {routines.length === 0 ? (
        <EmptyState icon={Repeat} title={t('today.routines.empty')} hint={t('today.routines.hint')} />
      ) : (
        <RuledList>
          {routines.map((routine) => (
            <ListRow
              key={routine.id}
              title={routine.title}
              detail={detailOf(routine)}
              onPress={() => setEditing(routine)}
            />
          ))}
        </RuledList>
      )}
      {editing && (
        <RoutineSheet routine={editing === 'new' ? null : editing} onClose={() => setEditing(null)} />
      )}
    </Sheet>
  );
}
