import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import ListTree from 'lucide-react-native/icons/list-tree';
import Repeat from 'lucide-react-native/icons/repeat';
import { type ReactElement, useState } from 'react';

import type { Day } from '@/domain/day';
import { bringInUnfinished, unfinishedBefore } from '@/domain/tasks/changes';
import { subjectsWithSyllabus } from '@/domain/tasks/syllabus';
import { useT } from '@/i18n';
import { useAppNavigation } from '@/parts/routes';
import { commitOrTell } from '@/store/commit';
import { useData } from '@/store/use-data';
import { Button } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { onDemand } from '@/ui/on-demand';
import { themedStyles } from '@/ui/theme';

const RoutinesSheet = onDemand(async () => ({ default: (await import('./sheets')).RoutinesSheet }));
const SyllabusSheet = onDemand(async () => ({ default: (await import('./sheets')).SyllabusSheet }));

/** The other ways to fill a day, each shown only when it has something to offer. */
export function TaskTools({ day, today }: { day: Day; today: Day }): ReactElement {
  const t = useT();
  const styles = useStyles();
  const count = useData((data) => (day === today ? unfinishedBefore(data.tasks, today).length : 0));
  const hasSyllabus = useData((data) => subjectsWithSyllabus(data).length > 0);
  const isNew = useData((data) => data.subjects.size === 0);
  const navigation = useAppNavigation();
  const [sheet, setSheet] = useState<'routines' | 'syllabus' | null>(null);
  const close = (): void => setSheet(null);

  return (
    <Column gap="xs">
      {count > 0 && (
        <Button
          small
          icon={CornerDownRight}
          label={t('today.bringIn', { count })}
          onPress={() => commitOrTell(bringInUnfinished, t('today.broughtIn', { count }))}
        />
      )}
      <Row wrap style={styles.links}>
        {isNew && (
          <Button
            small
            kind="quiet"
            icon={ListTree}
            label={t('today.startSyllabus')}
            onPress={() => navigation.navigate('tabs', { screen: 'progress' })}
          />
        )}
        {hasSyllabus && (
          <Button
            small
            kind="quiet"
            icon={ListTree}
            label={t('today.fromSyllabus')}
            onPress={() => setSheet('syllabus')}
          />
        )}
        <Button
          small
          kind="quiet"
          icon={Repeat}
          label={t('today.routines.title')}
          onPress={() => setSheet('routines')}
        />
      </Row>

      {sheet === 'routines' && <RoutinesSheet onClose={close} />}
      {sheet === 'syllabus' && <SyllabusSheet day={day} onClose={close} />}
    </Column>
  );
}

const useStyles = themedStyles(() => ({ links: { justifyContent: 'center' } }));
