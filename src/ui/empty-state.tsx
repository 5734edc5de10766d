import type { ReactElement, ReactNode } from 'react';

import { View } from '@/platform/view';

import { type Glyph, Icon } from './icon';
import { Column } from './layout';
import { Text } from './text';
import { radius, space, themedStyles } from './theme';

interface Props {
  icon: Glyph;
  title: string;
  /** What to do next. */
  hint?: string;
  children?: ReactNode;
}

export function EmptyState({ icon, title, hint, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Column gap="lg" style={styles.box}>
      <View style={styles.emblem}>
        <View style={styles.stroke} />
        <Icon glyph={icon} size={36} />
      </View>
      <Column gap="xs">
        <Text variant="heading" centred>
          {title}
        </Text>
        {hint !== undefined && (
          <Text tone="muted" centred>
            {hint}
          </Text>
        )}
      </Column>
      {children}
    </Column>
  );
}

const useStyles = themedStyles((colours, scheme) => ({
  box: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 380,
    paddingVertical: space.xl,
    paddingHorizontal: space.lg,
  },
  emblem: { alignSelf: 'center', width: 76, height: 52, alignItems: 'center', justifyContent: 'center' },
  stroke: {
    position: 'absolute',
    left: 0,
    right: 0,
    ...(scheme === 'dark' ? { bottom: -2, height: 4 } : { bottom: 4, height: 24 }),
    borderRadius: radius.cell,
    backgroundColor: colours.highlighter,
    transform: [{ rotate: '-6deg' }, { skewX: '-12deg' }],
  },
}));
