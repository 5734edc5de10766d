import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';

import { type Dated, isDeadline, isSitting } from '@/domain/season/when';
import { useColours } from '@/ui/theme';
import { useLegible } from '@/ui/theme/legible';

export const MARK_SIZE = 10;

interface Props {
  kind: Dated['kind'];
  /** Null greys it out. */
  colour: string | null;
  /** Stretches it over a range of days. */
  width?: number;
  style?: ViewStyle;
}

/** The shape tells the kind: a block for a deadline, a diamond for a sitting, a ring for a result. */
export function DateMark({ kind, colour, width = MARK_SIZE, style }: Props): ReactElement {
  const { outline, surface } = useColours();
  const legible = useLegible();
  const ink = colour === null ? outline : legible(colour);
  const filled = isDeadline({ kind }) || isSitting({ kind });
  const shape: ViewStyle = filled
    ? { backgroundColor: ink, borderRadius: 2 }
    : { backgroundColor: surface, borderRadius: MARK_SIZE, borderWidth: 2, borderColor: ink };
  const turned = isSitting({ kind }) && width === MARK_SIZE && { transform: [{ rotate: '45deg' }] };
  return <View style={[{ width, height: MARK_SIZE, opacity: colour ? 1 : 0.6 }, shape, turned, style]} />;
}
