import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Tone } from './text';
import { useColours } from './theme';

export type Glyph = LucideIcon;

/** Decoration only: the control around it carries the name. */
export function Icon({
  glyph: Shape,
  size = 20,
  tone = 'ink',
}: {
  glyph: Glyph;
  size?: number;
  tone?: Tone;
}): ReactElement {
  return (
    <View aria-hidden>
      <Shape size={size} color={useColours()[tone]} />
    </View>
  );
}
