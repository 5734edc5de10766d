import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactElement, use } from 'react';
import { FlatList, useWindowDimensions } from 'react-native';
import { useShallow } from 'zustand/shallow';

import { readRowKey, type RowKey, visibleRows } from '@/domain/progress/visible-rows';
import { activeSubjects } from '@/domain/subjects/subjects';
import { useT } from '@/i18n';
import { TemplateOffer } from '@/parts/template-offer';
import { Pane } from '@/platform/pane';
import { useData } from '@/store/use-data';
import { Button } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { space, themedStyles, useIsWide } from '@/ui/theme';

import { ArchivedSubjects } from '../archived-subjects';
import { OpenSheetContext } from '../open-sheet';
import { Overview } from '../overview';
import { NodeRow } from './node-row';
import { SubjectEnd, SubjectRow } from './subject-rows';

const ROWS = { subject: SubjectRow, node: NodeRow, end: SubjectEnd };
/** The overview above the rows, and the header and tab bar around the list. */
const HEIGHT_BESIDE_ROWS = { narrow: 300, wide: 180 };
const LIKELY_ROW_HEIGHT = 52;

const keyOf = (key: RowKey): string => key;

function renderRow({ item }: { item: RowKey }): ReactElement {
  const { kind, id } = readRowKey(item);
  const TreeRow = ROWS[kind];
  return <TreeRow id={id} />;
}

const ListEnd = memo(function ListEnd(): ReactElement {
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
});

export function TreeList(): ReactElement {
  const styles = useStyles();
  const room = useWindowDimensions().height - HEIGHT_BESIDE_ROWS[useIsWide() ? 'wide' : 'narrow'];
  const rows = useData(useShallow((data) => visibleRows(data.progressNodes, activeSubjects(data))));
  return (
    <Pane>
      <FlatList
        data={rows}
        keyExtractor={keyOf}
        renderItem={renderRow}
        initialNumToRender={Math.max(4, Math.ceil(room / LIKELY_ROW_HEIGHT))}
        windowSize={3}
        ListHeaderComponent={Overview}
        ListFooterComponent={ListEnd}
        contentContainerStyle={styles.content}
      />
    </Pane>
  );
}

const useStyles = themedStyles(() => ({
  // The last row can be scrolled clear of a notice.
  content: { paddingHorizontal: space.lg, paddingTop: space.sm, paddingBottom: 64 },
  end: { paddingTop: space.lg },
}));
