import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useMemo, useState } from 'react';

import { conflictsAmong } from '@/domain/season/conflicts';
import { upcoming } from '@/domain/season/events';
import { timelineOf } from '@/domain/season/timeline';
import { koreaDay } from '@/domain/season/when';
import { allTargets } from '@/domain/targets/list';
import { useT } from '@/i18n';
import { useAppNavigation } from '@/parts/routes';
import { Screen } from '@/parts/screen';
import { useMinute } from '@/store/use-clock';
import { useData } from '@/store/use-data';
import { useTargetFits } from '@/store/use-fits';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Column } from '@/ui/layout';

import { ExportCalendar } from './board/export-calendar';
import { SeasonTimeline } from './board/season-timeline';
import { SeasonTotals } from './board/season-totals';
import { TargetList } from './board/target-list';
import { UpNext } from './board/up-next';
import { ConflictNotes } from './conflict-notes';
import { AddSchoolSheet } from './targets/add-school-sheet';
import { useSeasonEvents } from './use-season';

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
      {adding && <AddSchoolSheet onAdded={open} onClose={() => setAdding(false)} />}
    </>
  );
}

export default function GoalsScreen(): ReactElement {
  const t = useT();
  const now = useMinute();
  const targets = useData(allTargets);
  const events = useSeasonEvents();
  const fits = useTargetFits();
  const today = koreaDay(now);
  const ahead = upcoming(events, now);
  const timeline = useMemo(() => timelineOf(targets, events, today), [targets, events, today]);

  const schools =
    targets.length > 0 ? (
      <>
        <TargetList targets={targets} fits={fits} events={events} now={now} />
        <SeasonTotals targets={targets} fits={fits} />
        <ExportCalendar events={events} />
      </>
    ) : (
      <EmptyState icon={GraduationCap} title={t('goals.empty')} hint={t('goals.emptyHint')} />
    );

  return (
    <Screen title={t('goals.title')} footer={<AddSchoolButton />} aside={timeline && schools}>
      {ahead.length > 0 && (
        <Column gap="sm">
          <UpNext events={ahead} now={now} />
          <ConflictNotes conflicts={conflictsAmong(ahead)} />
        </Column>
      )}
      {timeline ? <SeasonTimeline timeline={timeline} now={now} /> : schools}
    </Screen>
  );
}
