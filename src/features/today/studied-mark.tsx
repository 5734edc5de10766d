import type { ReactElement } from 'react';

import { View } from '@/platform/view';
import { themedStyles } from '@/ui/theme';

/** Takes its room on every day, so that the numbers above it stay in line. */
export function StudiedMark({ studied }: { studied: boolean }): ReactElement {
  const styles = useStyles();
  return <View style={[styles.mark, studied && styles.studied]} />;
}

const useStyles = themedStyles((colours) => ({
  mark: { width: 4, height: 4, borderRadius: 2 },
  studied: { backgroundColor: colours.muted },
}));
