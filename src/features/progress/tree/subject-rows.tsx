import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactElement, use } from 'react';
import { useShallow } from 'zustand/shallow';

import { rowById } from '@/domain/data/table';
import { percentOf, subjectTally } from '@/domain/progress/roll-up';
import { editSubject } from '@/domain/subjects/subjects';
import { useT } from '@/i18n';
import { View } from '@/platform/view';
import { commitOrTell } from '@/store/commit';
import { useData } from '@/store/use-data';
import { Button } from '@/ui/button';
import { Meter } from '@/ui/charts/meter';
import { Icon } from '@/ui/icon';
import { Row } from '@/ui/layout';
import { Swatch } from '@/ui/marks';
import { Text } from '@/ui/text';
import { radius, space, themedStyles } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

import { OpenSheetContext } from '../open-sheet';
import { Figures, FoldButton } from './figures';

/** The top of a subject's card, or all of it while the subject is collapsed. */
export const SubjectRow = memo(function SubjectRow({ id }: { id: string }): ReactElement | null {
  const t = useT();
  const styles = useStyles();
  const openSheet = use(OpenSheetContext);
  const subject = useData((data) => rowById(data.subjects, id));
  const tally = useData(useShallow((data) => subjectTally(data.progressNodes, id)));
  if (!subject) return null;
  const { name, colour, collapsed } = subject;
  return (
    <View style={[styles.card, styles.top, collapsed && styles.bottom]}>
      <Touchable
        aria-label={t('common.editItem', { name })}
        onPress={() => openSheet({ kind: 'subject', id })}
        style={styles.title}
      >
        <View style={styles.line}>
          <Swatch colour={colour} />
          <Text variant="heading" style={styles.name}>
            {name}
          </Text>
          <Figures strong tally={tally} />
        </View>
        <Meter share={percentOf(tally) / 100} colour={colour} />
      </Touchable>
      <FoldButton
        name={name}
        tally={tally}
        collapsed={collapsed}
        onChange={(folded) => commitOrTell(editSubject(id, { collapsed: folded }))}
        style={styles.fold}
      />
    </View>
  );
});

export const SubjectEnd = memo(function SubjectEnd({ id }: { id: string }): ReactElement {
  const t = useT();
  const styles = useStyles();
  const openSheet = use(OpenSheetContext);
  const name = useData((data) => rowById(data.subjects, id)?.name);
  const lowersMean = useData(({ progressNodes }) => !progressNodes.has(id) && progressNodes.size > 0);
  return (
    <View style={[styles.card, styles.bottom, styles.end]}>
      {lowersMean && (
        <Row wrap style={styles.hint}>
          <Text variant="caption" tone="muted" style={styles.hintText}>
            {t('progress.countsAsZero')}
          </Text>
          <Button
            small
            label={t('progress.subject.archive')}
            onPress={() =>
              commitOrTell(editSubject(id, { archived: true }), t('progress.subject.archived', { name }))
            }
          />
        </Row>
      )}
      <Touchable
        aria-label={t('progress.addItemsTo', { name })}
        onPress={() => openSheet({ kind: 'add', place: { subjectId: id, parentId: null } })}
        style={styles.add}
      >
        <Icon glyph={Plus} tone="muted" />
        <Text tone="muted">{t('progress.addItems')}</Text>
      </Touchable>
    </View>
  );
});

const useStyles = themedStyles((colours) => ({
  card: {
    flexDirection: 'row',
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colours.line,
    backgroundColor: colours.surface,
  },
  top: {
    marginTop: space.lg,
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  bottom: { borderBottomWidth: 1, borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  title: { flex: 1, gap: space.sm, paddingLeft: space.lg, paddingVertical: space.lg },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  // A long name wraps beside its swatch, and sends the figures to the next line.
  name: { flexGrow: 1, maxWidth: '85%' },
  // Level with the name, above the bar.
  fold: { paddingBottom: 14 },
  end: { flexDirection: 'column' },
  hint: { paddingHorizontal: space.lg },
  hintText: { flexGrow: 1, flexBasis: 150 },
  add: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: space.md,
    paddingHorizontal: space.lg,
  },
}));
