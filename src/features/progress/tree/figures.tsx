import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';

import { percentOf, type Tally } from '@/domain/progress/roll-up';
import { useT } from '@/i18n';
import { IconButton } from '@/ui/button';
import { Meter } from '@/ui/charts/meter';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { themedStyles } from '@/ui/theme';

export function TallyBar({ tally, colour }: { tally: Tally; colour: string }): ReactElement {
  const t = useT();
  const styles = useStyles();
  const percent = percentOf(tally);
  return (
    <Row wrap gap="none" style={styles.line}>
      <Column style={styles.meter}>
        <Meter share={percent / 100} colour={colour} />
      </Column>
      <Row spread style={styles.figures}>
        <Text variant="caption" tone="muted">
          {t('progress.count', { done: tally.done, total: tally.total })}
        </Text>
        <Text variant="label">{t('progress.percent', { percent })}</Text>
      </Row>
    </Row>
  );
}

interface FoldProps {
  name: string;
  tally: Tally;
  collapsed: boolean;
  onChange: (collapsed: boolean) => void;
}

/** Its name carries the figures, which the row's own name, "Edit …", hides from a screen reader. */
export function FoldButton({ name, tally, collapsed, onChange }: FoldProps): ReactElement {
  const t = useT();
  const styles = useStyles();
  return (
    <IconButton
      label={t('progress.figuresOf', {
        name,
        percent: percentOf(tally),
        done: tally.done,
        total: tally.total,
      })}
      aria-expanded={!collapsed}
      icon={collapsed ? ChevronDown : ChevronUp}
      tone="muted"
      onPress={() => onChange(!collapsed)}
      style={styles.fold}
    />
  );
}

const useStyles = themedStyles(() => ({
  line: { columnGap: 10 },
  meter: { flexGrow: 1, flexBasis: 32 },
  // One width for most rows, so that their bars end in line.
  figures: { minWidth: 92, maxWidth: '100%' },
  fold: { alignSelf: 'stretch' },
}));
