import ListTree from 'lucide-react-native/icons/list-tree';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, type ReactNode, use, useState } from 'react';
import { ScrollView } from 'react-native';

import { activeSubjects } from '@/domain/subjects/subjects';
import { useT } from '@/i18n';
import { Screen } from '@/parts/screen';
import { TemplateOffer } from '@/parts/template-offer';
import { useData } from '@/store/use-data';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Column, Row } from '@/ui/layout';
import { onDemand } from '@/ui/on-demand';
import { space, themedStyles, useIsWide } from '@/ui/theme';

import { ArchivedSubjects } from './archived-subjects';
import { Insights } from './insights';
import { OpenSheetContext, type SheetRequest } from './open-sheet';
import { TreeList } from './tree/tree-list';

const ProgressSheet = onDemand(() => import('./sheets/progress-sheet'));

function Syllabus(): ReactElement {
  const styles = useStyles();
  const wide = useIsWide();
  return (
    <Row grow gap="none" style={styles.columns}>
      <Column grow>
        <TreeList />
      </Column>
      {wide && (
        <ScrollView tabIndex={0} style={styles.aside} contentContainerStyle={styles.asideContent}>
          <Insights />
        </ScrollView>
      )}
    </Row>
  );
}

function AddSubjectButton(): ReactElement {
  const t = useT();
  const openSheet = use(OpenSheetContext);
  return (
    <Button
      kind="primary"
      icon={Plus}
      label={t('progress.addSubject')}
      onPress={() => openSheet({ kind: 'newSubject' })}
    />
  );
}

function NoSubjects(): ReactElement {
  const t = useT();
  return (
    <>
      <EmptyState icon={ListTree} title={t('progress.emptyTitle')} hint={t('progress.emptyHint')}>
        <TemplateOffer />
      </EmptyState>
      <ArchivedSubjects />
    </>
  );
}

/** Apart from the screen, so that opening a sheet does not redraw it. */
function WithSheets({ children }: { children: ReactNode }): ReactElement {
  const [sheet, setSheet] = useState<SheetRequest | null>(null);
  return (
    <OpenSheetContext value={setSheet}>
      {children}
      {sheet && <ProgressSheet request={sheet} onClose={() => setSheet(null)} />}
    </OpenSheetContext>
  );
}

export default function ProgressScreen(): ReactElement {
  const t = useT();
  const hasSubjects = useData((data) => activeSubjects(data).length > 0);
  return (
    <WithSheets>
      <Screen title={t('progress.title')} fill={hasSubjects} footer={!hasSubjects && <AddSubjectButton />}>
        {hasSubjects ? <Syllabus /> : <NoSubjects />}
      </Screen>
    </WithSheets>
  );
}

const useStyles = themedStyles(() => ({
  columns: { alignItems: 'stretch' },
  aside: { flex: 1 },
  asideContent: { padding: space.sm, paddingRight: space.lg, paddingBottom: space.xl },
}));
