import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactElement, use } from 'react';
import { View } from 'react-native';

import type { Tally } from '@/domain/progress/roll-up';
import type { Subject } from '@/domain/subjects/schema';
import { editSubject } from '@/domain/subjects/subjects';
import { useT } from '@/i18n';
import { commitOrTell } from '@/store/commit';
import { Icon } from '@/ui/icon';
import { Row } from '@/ui/layout';
import { Swatch } from '@/ui/marks';
import { Text } from '@/ui/text';
import { radius, space, themedStyles } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

import { OpenSheetContext } from '../open-sheet';
import { FoldButton, TallyBar } from './figures';

/** The top of a subject's card, or all of it while the subject is collapsed. */
export const SubjectRow = memo(function SubjectRow({
  subject: { id, name, colour, collapsed },
  tally,
}: {
  subject: Subject;
  tally: Tally;
}): ReactElement {
  const t = useT();
  const styles = useStyles();
  const openSheet = use(OpenSheetContext);
  return (
    <View style={[styles.card, styles.top, collapsed && styles.bottom]}>
      <Touchable
        aria-label={t('common.editItem', { name })}
        onPress={() => openSheet({ kind: 'subject', id })}
        style={styles.title}
      >
        <Row>
          <Swatch colour={colour} size={14} />
          <Text variant="heading">{name}</Text>
        </Row>
        <TallyBar tally={tally} colour={colour} />
      </Touchable>
      <FoldButton
        name={name}
        tally={tally}
        collapsed={collapsed}
        onChange={(folded) => commitOrTell(editSubject(id, { collapsed: folded }))}
      />
    </View>
  );
});

export const SubjectEnd = memo(function SubjectEnd({ subject }: { subject: Subject }): ReactElement {
  const t = useT();
  const styles = useStyles();
  const openSheet = use(OpenSheetContext);
  return (
    <View style={[styles.card, styles.bottom]}>
      <Touchable
        aria-label={t('progress.addItemsTo', { name: subject.name })}
        onPress={() => openSheet({ kind: 'add', place: { subjectId: subject.id, parentId: null } })}
        style={styles.add}
      >
        <Row gap="md">
          <Icon glyph={Plus} tone="muted" />
          <Text tone="muted">{t('progress.addItems')}</Text>
        </Row>
      </Touchable>
    </View>
  );
});

const useStyles = themedStyles((colours) => ({
  card: {
    flexDirection: 'row',
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colours.line,
    backgroundColor: colours.surface,
  },
  top: { marginTop: space.lg, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  bottom: { borderBottomWidth: 1, borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  title: { flex: 1, gap: space.xs, paddingLeft: space.lg, paddingVertical: space.md },
  add: { flex: 1, minHeight: 48, paddingHorizontal: space.lg },
}));
