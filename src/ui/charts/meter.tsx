import type { ReactElement } from 'react';

import { View } from '@/platform/view';

import { themedStyles, useColours } from '../theme';
import { useLegible } from '../theme/legible';

/** A thin bar for a share from 0 to 1. Its figure stands beside it as text. */
export function Meter({
  share,
  colour,
  height = 6,
}: {
  share: number;
  colour?: string;
  height?: number;
}): ReactElement {
  const styles = useStyles();
  const { ink } = useColours();
  const legible = useLegible();
  const backgroundColor = colour === undefined ? ink : legible(colour);
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.fill, { height, width: `${Math.min(1, share) * 100}%`, backgroundColor }]} />
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  track: { borderRadius: 3, backgroundColor: colours.sunken },
  fill: { borderRadius: 3 },
}));
