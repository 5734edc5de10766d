import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';

import { conflictsAmong } from '@/domain/season/conflicts';
import { upcoming } from '@/domain/season/events';
import { allTargets } from '@/domain/targets/list';
import { useT } from '@/i18n';
import { useAppNavigation } from '@/parts/routes';
import { Screen } from '@/parts/screen';
import { useMinute } from '@/store/use-clock';
import { useData } from '@/store/use-data';
import { useTargetFits } from '@/store/use-fits';
import { AfterPaint } from '@/ui/after-paint';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Column } from '@/ui/layout';
import { onDemand } from '@/ui/on-demand';

import { SeasonOverview } from './board/season-overview';
import { TargetList } from './board/target-list';
import { UpNext } from './board/up-next';
import { ConflictNotes } from './conflict-notes';
import { useSeasonEvents } from './use-season';

const AddSchoolSheet = onDemand(() => import('./targets/add-school-sheet'));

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
  const board = {
    targets: useData(allTargets),
    events: useSeasonEvents(),
    fits: useTargetFits(),
    now: useMinute(),
  };
  const ahead = upcoming(board.events, board.now);
  const hasTargets = board.targets.length > 0;

  return (
    <Screen
      title={t('goals.title')}
      footer={<AddSchoolButton />}
      aside={
        hasTargets && (
          <AfterPaint>
            <SeasonOverview {...board} />
          </AfterPaint>
        )
      }
    >
      {ahead.length > 0 && (
        <Column gap="sm">
          <UpNext events={ahead} now={board.now} />
          <ConflictNotes conflicts={conflictsAmong(ahead)} />
        </Column>
      )}
      {hasTargets ? (
        <TargetList {...board} />
      ) : (
        <EmptyState icon={GraduationCap} title={t('goals.empty')} hint={t('goals.emptyHint')} />
      )}
    </Screen>
  );
}
