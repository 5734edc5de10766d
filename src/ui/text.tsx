import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

import { type Colours, themedStyles, typography, useColours } from './theme';

export type Tone = keyof Pick<Colours, 'ink' | 'muted' | 'onInk' | 'onAccent' | 'good' | 'caution' | 'bad'>;

interface Props extends TextProps {
  variant?: keyof typeof typography;
  tone?: Tone;
  centred?: boolean;
}

export function Text({ variant = 'body', tone = 'ink', centred, style, ...props }: Props): ReactElement {
  const styles = useStyles();
  const color = useColours()[tone];
  return (
    <NativeText
      lineBreakStrategyIOS="hangul-word"
      style={[styles.base, styles[variant], centred && styles.centred, { color }, style]}
      {...props}
    />
  );
}

export function Heading({ level = 2, ...props }: Props & { level?: 1 | 2 | 3 }): ReactElement {
  const variant = (['title', 'heading', 'strong'] as const)[level - 1];
  return <Text role="heading" aria-level={level} variant={variant} {...props} />;
}

const useStyles = themedStyles(() => ({
  ...typography,
  base: { fontVariant: ['tabular-nums'], flexShrink: 1 },
  centred: { textAlign: 'center' },
}));
