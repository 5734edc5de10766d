import { memo, type ReactElement, use } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { shallow } from 'zustand/shallow';

import { editNode } from '@/domain/progress/arrange';
import type { Tally } from '@/domain/progress/roll-up';
import { setNodeDone } from '@/domain/progress/ticks';
import type { NodeRow as Props } from '@/domain/progress/visible-rows';
import { useT } from '@/i18n';
import { commitOrTell } from '@/store/commit';
import { Checkbox } from '@/ui/checkbox';
import { Row } from '@/ui/layout';
import { Badge } from '@/ui/marks';
import { Text } from '@/ui/text';
import { space, themedStyles } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

import { OpenSheetContext } from '../open-sheet';
import { FoldButton, TallyBar } from './figures';

const INDENT = 16;
/** Levels that are told apart by indentation. Deeper rows keep their width, and say where they are. */
const INDENTED_LEVELS = { phone: 4, roomy: 8 };
const ROOMY_WINDOW = 600;

function stateOf({ done, total }: Tally): boolean | 'mixed' {
  return done > 0 && (done === total || 'mixed');
}

/** A tick recounts its whole subject, but most parents come out as they were. */
function isSameRow({ tally, ...row }: Props, { tally: nextTally, ...nextRow }: Props): boolean {
  return shallow(row, nextRow) && shallow(tally, nextTally);
}

export const NodeRow = memo(function NodeRow({
  subject,
  node,
  parentTitle,
  level,
  tally,
  excluded,
}: Props): ReactElement {
  const t = useT();
  const styles = useStyles();
  const openSheet = use(OpenSheetContext);
  const indented = INDENTED_LEVELS[useWindowDimensions().width < ROOMY_WINDOW ? 'phone' : 'roomy'];
  const { id, title: name } = node;
  const counts = !excluded && tally?.total !== 0;

  const tick = (done: boolean): void => {
    // One tap on a parent overwrites many ticks, so it can be undone.
    const notice = tally ? t(done ? 'progress.tickedAll' : 'progress.untickedAll', { name }) : undefined;
    commitOrTell(setNodeDone(id, done), notice);
  };

  return (
    <View
      style={[
        styles.row,
        level === 1 && styles.topic,
        { paddingLeft: space.xs + (Math.min(level, indented) - 1) * INDENT },
      ]}
    >
      <Checkbox
        label={name}
        checked={tally ? stateOf(tally) : node.done}
        disabled={!counts}
        onChange={tick}
      />
      <Touchable
        aria-label={t('common.editItem', { name })}
        onPress={() => openSheet({ kind: 'node', id })}
        style={[styles.title, !tally && styles.leaf]}
      >
        {level > indented && (
          <Text variant="caption" tone="muted" numberOfLines={1}>
            {t('progress.level', { level, parent: parentTitle })}
          </Text>
        )}
        <Row wrap gap="none" style={styles.name}>
          <Text variant={tally ? 'strong' : 'body'} tone={!counts || (!tally && node.done) ? 'muted' : 'ink'}>
            {name}
          </Text>
          {node.pass > 1 && <Badge label={t('progress.pass', { pass: node.pass })} />}
          {(node.outOfScope || tally?.total === 0) && <Badge label={t('progress.outOfScope')} />}
        </Row>
        {tally && counts && <TallyBar tally={tally} colour={subject.colour} />}
      </Touchable>
      {tally && (
        <FoldButton
          name={name}
          tally={tally}
          collapsed={node.collapsed}
          onChange={(collapsed) => commitOrTell(editNode(id, { collapsed }))}
        />
      )}
    </View>
  );
}, isSameRow);

const useStyles = themedStyles((colours) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colours.line,
    backgroundColor: colours.surface,
  },
  topic: { borderTopWidth: 1 },
  title: { flex: 1, paddingVertical: space.sm },
  leaf: { paddingRight: space.lg },
  name: { columnGap: space.sm },
}));
