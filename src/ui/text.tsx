import type { ReactElement } from 'react';
import type { TextProps, TextStyle } from 'react-native';

import { Text as NativeText } from '@/platform/view';

import { themedStyles, typography } from './theme';

const TONES = ['ink', 'muted', 'onInk', 'onAccent', 'good', 'caution', 'bad'] as const;
export type Tone = (typeof TONES)[number];

/** Large type grows less than small, as the systems' own does, and still stays the larger at 200%. */
const MOST_GROWTH: Partial<Record<keyof typeof typography, number>> = {
  figure: 1.3,
  title: 1.4,
  heading: 1.8,
};

interface Props extends TextProps {
  variant?: keyof typeof typography;
  tone?: Tone;
  centred?: boolean;
}

export function Text({ variant = 'body', tone = 'ink', centred, style, ...props }: Props): ReactElement {
  const styles = useStyles();
  return (
    <NativeText
      maxFontSizeMultiplier={MOST_GROWTH[variant]}
      lineBreakStrategyIOS="hangul-word"
      style={[styles.base, styles[variant], centred && styles.centred, styles[tone], style]}
      {...props}
    />
  );
}

export function Heading({ level = 2, ...props }: Props & { level?: 1 | 2 | 3 }): ReactElement {
  const variant = (['title', 'heading', 'strong'] as const)[level - 1];
  return <Text role="heading" aria-level={level} variant={variant} {...props} />;
}

const useStyles = themedStyles((colours) => ({
  ...(Object.fromEntries(TONES.map((tone) => [tone, { color: colours[tone] }])) as Record<Tone, TextStyle>),
  ...typography,
  base: { fontVariant: ['tabular-nums'], flexShrink: 1 },
  centred: { textAlign: 'center' },
}));
