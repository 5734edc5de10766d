import { FlashList } from '@shopify/flash-list';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, use, useMemo } from 'react';

import { type TreeRow, visibleRows } from '@/domain/progress/visible-rows';
import { activeSubjects } from '@/domain/subjects/subjects';
import { useT } from '@/i18n';
import { TemplateOffer } from '@/parts/template-offer';
import { useData } from '@/store/use-data';
import { Button } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { space, themedStyles } from '@/ui/theme';

import { ArchivedSubjects } from '../archived-subjects';
import { OpenSheetContext } from '../open-sheet';
import { NodeRow } from './node-row';
import { SubjectEnd, SubjectRow } from './subject-rows';

// The list would otherwise scroll to hold a row still as a branch above it opens or a template is added.
const NO_ANCHOR = { disabled: true };

function keyOf(row: TreeRow): string {
  return `${row.kind}/${row.kind === 'node' ? row.node.id : row.subject.id}`;
}

function typeOf(row: TreeRow): string {
  return row.kind === 'node' && row.tally ? 'parent' : row.kind;
}

function renderRow({ item }: { item: TreeRow }): ReactElement {
  if (item.kind === 'node') return <NodeRow {...item} />;
  return item.kind === 'subject' ? <SubjectRow {...item} /> : <SubjectEnd {...item} />;
}

function ListEnd(): ReactElement {
  const t = useT();
  const styles = useStyles();
  const openSheet = use(OpenSheetContext);
  const hasNodes = useData((data) => data.progressNodes.size > 0);
  return (
    <Column gap="xl" style={styles.end}>
      <Row wrap spread>
        <Button
          small
          icon={Plus}
          label={t('progress.addSubject')}
          onPress={() => openSheet({ kind: 'newSubject' })}
        />
        {hasNodes && (
          <Button
            small
            kind="quiet"
            label={t('progress.template.title')}
            onPress={() => openSheet({ kind: 'templates' })}
          />
        )}
      </Row>
      {!hasNodes && <TemplateOffer />}
      <ArchivedSubjects />
    </Column>
  );
}

export function TreeList({ header }: { header: ReactElement }): ReactElement {
  const styles = useStyles();
  const nodes = useData((data) => data.progressNodes);
  const subjects = useData(activeSubjects);
  const rows = useMemo(() => visibleRows(nodes, subjects), [nodes, subjects]);
  return (
    <FlashList
      data={rows}
      keyExtractor={keyOf}
      getItemType={typeOf}
      renderItem={renderRow}
      maintainVisibleContentPosition={NO_ANCHOR}
      ListHeaderComponent={header}
      ListFooterComponent={ListEnd}
      contentContainerStyle={styles.content}
    />
  );
}

const useStyles = themedStyles(() => ({
  // The last row can be scrolled clear of a notice.
  content: { paddingHorizontal: space.lg, paddingTop: space.sm, paddingBottom: 64 },
  end: { paddingTop: space.lg },
}));
