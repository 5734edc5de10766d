import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';
import type { ViewStyle } from 'react-native';

import { percentOf, type Tally } from '@/domain/progress/roll-up';
import { useT } from '@/i18n';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { themedStyles } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

/** "n of m" and the percentage. A subject's percentage stands out, and a topic's does not. */
export function Figures({ tally, strong }: { tally: Tally; strong?: boolean }): ReactElement {
  const t = useT();
  const percent = t('progress.percent', { percent: percentOf(tally) });
  return (
    <Text variant="caption" tone="muted">
      {t('progress.count', { done: tally.done, total: tally.total })}
      {' · '}
      {strong ? <Text variant="strong">{percent}</Text> : percent}
    </Text>
  );
}

interface FoldProps {
  name: string;
  tally: Tally;
  collapsed: boolean;
  onChange: (collapsed: boolean) => void;
  style?: ViewStyle;
}

/** Its name carries the figures, which the row's own name, "Edit …", hides from a screen reader. */
export function FoldButton({ name, tally, collapsed, onChange, style }: FoldProps): ReactElement {
  const t = useT();
  const styles = useStyles();
  const { done, total } = tally;
  return (
    <Touchable
      aria-label={t('progress.figuresOf', { name, percent: percentOf(tally), done, total })}
      aria-expanded={!collapsed}
      onPress={() => onChange(!collapsed)}
      style={[styles.fold, style]}
    >
      <Icon glyph={collapsed ? ChevronDown : ChevronUp} size={18} tone="muted" />
    </Touchable>
  );
}

const useStyles = themedStyles(() => ({ fold: { alignSelf: 'stretch', alignItems: 'center' } }));
