import type { ReactElement } from 'react';

import { View } from '@/platform/view';
import { Meter } from '@/ui/charts/meter';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/text';

/** How far a long import or export has got. */
export function JobProgress({ label, share }: { label: string; share: number }): ReactElement {
  const percent = Math.floor(share * 100);
  return (
    <View role="progressbar" aria-label={label} aria-valuemin={0} aria-valuemax={100} aria-valuenow={percent}>
      <Column gap="xs">
        <Text variant="caption" tone="muted">{`${label} · ${percent}%`}</Text>
        <Meter share={share} />
      </Column>
    </View>
  );
}
