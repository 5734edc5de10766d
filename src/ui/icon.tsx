import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';

import type { Tone } from './text';
import { useColours } from './theme';

export type Glyph = LucideIcon;

interface Props {
  glyph: Glyph;
  size?: number;
  tone?: Tone;
}

// Positioned, as every View is, so that on the web it is drawn over an earlier sibling.
const STYLE = { flexShrink: 0, position: 'relative' } as const;

/** Decoration only: the control around it carries the name. */
export const Icon = memo(function Icon({ glyph: Shape, size = 20, tone = 'ink' }: Props) {
  return <Shape aria-hidden size={size} color={useColours()[tone]} style={STYLE} />;
});
