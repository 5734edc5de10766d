import { memo, type ReactElement, use } from 'react';
import { useWindowDimensions } from 'react-native';

import { editNode } from '@/domain/progress/arrange';
import { percentOf, type Tally } from '@/domain/progress/roll-up';
import { setNodeDone } from '@/domain/progress/ticks';
import { useT } from '@/i18n';
import { View } from '@/platform/view';
import { commitOrTell } from '@/store/commit';
import { Meter } from '@/ui/charts/meter';
import { Checkbox } from '@/ui/checkbox';
import { Badge } from '@/ui/marks';
import { Text } from '@/ui/text';
import { space, themedStyles } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

import { OpenSheetContext } from '../open-sheet';
import { Figures, FoldButton } from './figures';
import { useNodeRow } from './use-node-row';

const INDENT = 16;
/** Levels that are told apart by indentation. Deeper rows keep their width, and say where they are. */
const INDENTED_LEVELS = { phone: 4, roomy: 8 };
const ROOMY_WINDOW = 600;

function stateOf({ done, total }: Tally): boolean | 'mixed' {
  return done > 0 && (done === total || 'mixed');
}

export const NodeRow = memo(function NodeRow({ id }: { id: string }): ReactElement | null {
  const t = useT();
  const styles = useStyles();
  const openSheet = use(OpenSheetContext);
  const indented = INDENTED_LEVELS[useWindowDimensions().width < ROOMY_WINDOW ? 'phone' : 'roomy'];
  const row = useNodeRow(id);
  if (!row) return null;
  const { node, leaf, level, counts } = row;
  const name = node.title;
  const checked = stateOf(row);

  const tick = (done: boolean): void => {
    // One tap on a parent overwrites many ticks, so it can be undone.
    const notice = leaf ? undefined : t(done ? 'progress.tickedAll' : 'progress.untickedAll', { name });
    commitOrTell(setNodeDone(id, done), notice);
  };

  return (
    <View style={[styles.row, { paddingLeft: space.xs + (Math.min(level, indented) - 1) * INDENT }]}>
      <Checkbox label={name} checked={checked} disabled={!counts} onChange={tick} />
      <Touchable
        aria-label={t('common.editItem', { name })}
        onPress={() => openSheet({ kind: 'node', id })}
        style={[styles.title, leaf ? styles.leaf : styles.parent]}
      >
        {level > indented && (
          <Text variant="caption" tone="muted" numberOfLines={1} style={styles.place}>
            {t('progress.level', { level, parent: row.parentTitle })}
          </Text>
        )}
        <Text variant={leaf ? 'body' : 'strong'} tone={counts && checked !== true ? 'ink' : 'muted'}>
          {name}
        </Text>
        {node.pass > 1 && <Badge label={t('progress.pass', { pass: node.pass })} />}
        {(node.outOfScope || row.total === 0) && <Badge label={t('progress.outOfScope')} />}
        {!leaf && counts && (
          <View style={styles.figures}>
            <Figures tally={row} />
            <View style={styles.meter}>
              <Meter share={percentOf(row) / 100} colour={row.colour} height={3} />
            </View>
          </View>
        )}
      </Touchable>
      {!leaf && (
        <FoldButton
          name={name}
          tally={row}
          collapsed={node.collapsed}
          onChange={(collapsed) => commitOrTell(editNode(id, { collapsed }))}
        />
      )}
    </View>
  );
});

const useStyles = themedStyles((colours) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colours.line,
    backgroundColor: colours.surface,
  },
  title: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-start',
    columnGap: space.sm,
    paddingVertical: space.sm,
  },
  leaf: { paddingRight: space.lg },
  parent: { minHeight: 52 },
  place: { width: '100%' },
  figures: { maxWidth: '100%', marginLeft: 'auto', alignItems: 'flex-end', gap: 2 },
  meter: { width: 72 },
}));
