import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import type { ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { rowById } from '@/domain/data/table';
import { factsOf, type TargetFacts } from '@/domain/targets/list';
import { useT } from '@/i18n';
import { useAppNavigation, useParams } from '@/parts/routes';
import { Screen } from '@/parts/screen';
import { useData } from '@/store/use-data';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';

/**
 * Draws a page for the route's target. An old link, or an Undo, can leave the route without one.
 * The page gets only its facts, so that saving a date redraws just the parts that read dates.
 */
export function WithTarget({
  page: Page,
}: {
  page: (props: { target: TargetFacts }) => ReactElement;
}): ReactElement {
  const t = useT();
  const navigation = useAppNavigation();
  const { targetId } = useParams<'school' | 'examEve'>();
  const target = useData(
    useShallow((data) => {
      const row = rowById(data.targetSchools, targetId);
      return row && factsOf(row);
    }),
  );
  if (target) return <Page key={target.id} target={target} />;
  return (
    <Screen title={t('goals.catalogue.title')}>
      <EmptyState icon={GraduationCap} title={t('goals.school.gone')}>
        <Button
          label={t('goals.school.toGoals')}
          onPress={() => navigation.popTo('tabs', { screen: 'goals' })}
        />
      </EmptyState>
    </Screen>
  );
}
