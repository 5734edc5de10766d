import type { ReactElement } from 'react';

import { Column } from '@/ui/layout';
import { Text } from '@/ui/text';

export function TooLittle({ title, needs }: { title: string; needs: string }): ReactElement {
  return (
    <Column gap="xs">
      <Text variant="strong">{title}</Text>
      <Text variant="caption" tone="muted">
        {needs}
      </Text>
    </Column>
  );
}
