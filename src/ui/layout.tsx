import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import type { ViewProps } from 'react-native';

import { useTextScale } from '@/platform/text-scale';
import { View } from '@/platform/view';

import { Heading, Text } from './text';
import { radius, space, themedStyles } from './theme';

interface BoxProps extends ViewProps {
  gap?: keyof typeof space | 'none';
  /** Takes the room that its neighbours leave. */
  grow?: boolean;
}

export function Column({ gap = 'md', grow, style, ...props }: BoxProps): ReactElement {
  const styles = useStyles();
  return <View style={[gap !== 'none' && styles[gap], grow && styles.grow, style]} {...props} />;
}

export function Row({
  gap = 'sm',
  wrap,
  spread,
  style,
  ...props
}: BoxProps & { wrap?: boolean; spread?: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <Column gap={gap} style={[styles.row, wrap && styles.wrap, spread && styles.spread, style]} {...props} />
  );
}

export function Card({ style, ...props }: BoxProps): ReactElement {
  return <Column style={[useStyles().card, style]} {...props} />;
}

export function Rule(): ReactElement {
  return <View style={useStyles().rule} />;
}

/** A card of rows with a rule between each two. */
export function RuledList({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card gap="none" style={useStyles().ruled}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Rule />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

/** With less room than this beside it, a section's action takes a line of its own. */
const TITLE_WIDTH = 110;

interface SectionProps {
  title: string;
  caption?: string;
  /** A small control at the end of the title's line. */
  action?: ReactNode;
  children: ReactNode;
}

export function Section({ title, caption, action, children }: SectionProps): ReactElement {
  return (
    <Column gap="sm">
      <Row spread wrap>
        <Column gap="none" grow style={{ minWidth: TITLE_WIDTH * useTextScale() }}>
          <Heading>{title}</Heading>
          {caption !== undefined && (
            <Text variant="caption" tone="muted">
              {caption}
            </Text>
          )}
        </Column>
        {action}
      </Row>
      {children}
    </Column>
  );
}

const useStyles = themedStyles((colours) => ({
  xs: { gap: space.xs },
  sm: { gap: space.sm },
  md: { gap: space.md },
  lg: { gap: space.lg },
  xl: { gap: space.xl },
  xxl: { gap: space.xxl },
  grow: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  card: {
    padding: space.lg,
    borderRadius: radius.card,
    backgroundColor: colours.surface,
    borderWidth: 1,
    borderColor: colours.line,
  },
  ruled: { paddingVertical: space.xs },
  rule: { height: 1, backgroundColor: colours.line },
}));
