import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Plus from 'lucide-react-native/icons/plus';
import { lazy, type ReactElement, Suspense, useDeferredValue, useState } from 'react';

import { conflictsAmong } from '@/domain/season/conflicts';
import { upcoming } from '@/domain/season/events';
import { allTargets } from '@/domain/targets/list';
import { useT } from '@/i18n';
import { useAppNavigation } from '@/parts/routes';
import { Screen } from '@/parts/screen';
import { useMinute } from '@/store/use-clock';
import { useData } from '@/store/use-data';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Column } from '@/ui/layout';

import { SeasonOverview } from './board/season-overview';
import { TargetList } from './board/target-list';
import { UpNext } from './board/up-next';
import { ConflictNotes } from './conflict-notes';
import { useSeasonEvents } from './use-season';

const AddSchoolSheet = lazy(() => import('./targets/add-school-sheet'));

function AddSchoolButton(): ReactElement {
  const t = useT();
  const navigation = useAppNavigation();
  const [adding, setAdding] = useState(false);
  const open = (targetId: string): void => {
    setAdding(false);
    navigation.navigate('school', { targetId });
  };
  return (
    <>
      <Button kind="primary" icon={Plus} label={t('goals.add.title')} onPress={() => setAdding(true)} />
      <Suspense>{adding && <AddSchoolSheet onAdded={open} onClose={() => setAdding(false)} />}</Suspense>
    </>
  );
}

export default function GoalsScreen(): ReactElement {
  const t = useT();
  const now = useMinute();
  const targets = useData(allTargets);
  const events = useSeasonEvents();
  const ahead = upcoming(events, now);
  // What is due comes first. The rest is drawn once that has been painted.
  const painted = useDeferredValue(true, ahead.length === 0);

  return (
    <Screen
      title={t('goals.title')}
      footer={<AddSchoolButton />}
      aside={
        targets.length > 0 && <>{painted && <SeasonOverview targets={targets} events={events} now={now} />}</>
      }
    >
      {targets.length === 0 && (
        <EmptyState icon={GraduationCap} title={t('goals.empty')} hint={t('goals.emptyHint')} />
      )}
      {ahead.length > 0 && (
        <Column gap="sm">
          <UpNext events={ahead} now={now} />
          <ConflictNotes conflicts={conflictsAmong(ahead)} />
        </Column>
      )}
      {targets.length > 0 && painted && <TargetList targets={targets} events={events} now={now} />}
    </Screen>
  );
}
