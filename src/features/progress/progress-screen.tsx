import ListTree from 'lucide-react-native/icons/list-tree';
import { lazy, type ReactElement, Suspense, useState } from 'react';
import { ScrollView } from 'react-native';

import { activeSubjects } from '@/domain/subjects/subjects';
import { useT } from '@/i18n';
import { Screen } from '@/parts/screen';
import { TemplateOffer } from '@/parts/template-offer';
import { useData } from '@/store/use-data';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Column, Row } from '@/ui/layout';
import { space, themedStyles, useIsWide } from '@/ui/theme';

import { ArchivedSubjects } from './archived-subjects';
import { OpenSheetContext, type SheetRequest } from './open-sheet';
import { Overview } from './overview';
import { TreeList } from './tree/tree-list';

const ProgressSheet = lazy(() => import('./sheets/progress-sheet'));
const Insights = lazy(() => import('./insights/insights'));

function Syllabus(): ReactElement {
  const styles = useStyles();
  const wide = useIsWide();
  const hasInsights = useData((data) => data.progressNodes.size > 0 || data.mistakes.size > 0);
  return (
    <Row grow gap="none" style={styles.columns}>
      <Column grow>
        <TreeList header={<Overview withInsightsLink={hasInsights && !wide} />} />
      </Column>
      {wide && (
        <ScrollView tabIndex={0} style={styles.aside} contentContainerStyle={styles.asideContent}>
          <Suspense>
            <Insights />
          </Suspense>
        </ScrollView>
      )}
    </Row>
  );
}

export default function ProgressScreen(): ReactElement {
  const t = useT();
  const hasSubjects = useData((data) => activeSubjects(data).length > 0);
  const [sheet, setSheet] = useState<SheetRequest | null>(null);

  return (
    <OpenSheetContext value={setSheet}>
      <Screen title={t('progress.title')} fill={hasSubjects}>
        {hasSubjects ? (
          <Syllabus />
        ) : (
          <>
            <EmptyState icon={ListTree} title={t('progress.emptyTitle')} hint={t('progress.emptyHint')}>
              <Button
                kind="primary"
                label={t('progress.addSubject')}
                onPress={() => setSheet({ kind: 'newSubject' })}
              />
              <TemplateOffer />
            </EmptyState>
            <ArchivedSubjects />
          </>
        )}
      </Screen>
      {sheet && (
        <Suspense>
          <ProgressSheet request={sheet} onClose={() => setSheet(null)} />
        </Suspense>
      )}
    </OpenSheetContext>
  );
}

const useStyles = themedStyles(() => ({
  columns: { alignItems: 'stretch' },
  aside: { flex: 1 },
  asideContent: { padding: space.sm, paddingRight: space.lg, paddingBottom: space.xl },
}));
