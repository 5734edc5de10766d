import type { ReactElement } from 'react';

import { View } from '@/platform/view';

import { Text } from './text';
import { radius, space, themedStyles } from './theme';
import { useLegible } from './theme/legible';

/** A subject's or school's colour, as one cell of the planner. It always stands beside a name. */
export function Swatch({ colour, size = 12 }: { colour: string; size?: number }): ReactElement {
  const backgroundColor = useLegible()(colour);
  return <View style={{ width: size, height: size, borderRadius: size / 4, backgroundColor }} />;
}

export type Status = 'muted' | 'good' | 'caution' | 'bad';

export function Badge({ label, status = 'muted' }: { label: string; status?: Status }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.badge, styles[status]]}>
      <Text variant="caption" tone={status} style={styles.badgeText}>
        {label}
      </Text>
    </View>
  );
}

/** The answer at the top of a screen, with a stroke of highlighter. */
export function Highlight({
  children,
  variant = 'figure',
}: {
  children: string;
  variant?: 'figure' | 'title' | 'heading';
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.highlight}>
      <View style={styles.stroke} />
      <Text variant={variant}>{children}</Text>
    </View>
  );
}

const useStyles = themedStyles((colours, scheme) => ({
  badge: { paddingHorizontal: space.sm, paddingVertical: 2, borderRadius: 6 },
  badgeText: { fontWeight: '600' },
  muted: { backgroundColor: colours.sunken },
  good: { backgroundColor: colours.goodSoft },
  caution: { backgroundColor: colours.cautionSoft },
  bad: { backgroundColor: colours.badSoft },
  highlight: { alignSelf: 'flex-start', maxWidth: '100%' },
  stroke: {
    position: 'absolute',
    left: -3,
    right: -5,
    // Light text cannot stand on yellow, so in the dark the stroke runs under it.
    ...(scheme === 'dark' ? { bottom: '4%', height: 3 } : { bottom: '8%', height: '36%' }),
    borderRadius: radius.cell,
    backgroundColor: colours.highlighter,
    transform: [{ skewX: '-12deg' }],
  },
}));
