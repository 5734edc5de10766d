import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';

import { Icon } from './icon';
import { Column, Row } from './layout';
import { Text, type Tone } from './text';
import { space, themedStyles, useIsLargeText } from './theme';
import { Touchable, type TouchableProps } from './touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  title: string;
  detail?: string;
  tone?: Tone;
  leading?: ReactNode;
  /** Takes the place of the chevron. Nothing in it may be tappable. */
  trailing?: ReactNode;
}

export function ListRow({ title, detail, tone, leading, trailing, style, ...props }: Props): ReactElement {
  const styles = useStyles();
  const below = useIsLargeText() && Boolean(trailing);
  return (
    <Touchable style={[styles.row, style]} {...props}>
      {leading}
      <Column gap="none" grow>
        <Text tone={tone}>{title}</Text>
        {Boolean(detail) && (
          <Text variant="caption" tone="muted">
            {detail}
          </Text>
        )}
        {below && <Row>{trailing}</Row>}
      </Column>
      {!below && (trailing ?? <Icon glyph={ChevronRight} size={18} tone="muted" />)}
    </Touchable>
  );
}

const useStyles = themedStyles(() => ({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
  },
}));
