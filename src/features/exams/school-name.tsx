import { memo, type ReactElement } from 'react';

import { useTextScale } from '@/platform/text-scale';
import { Row } from '@/ui/layout';
import { Swatch } from '@/ui/marks';
import { Text } from '@/ui/text';

export const SchoolName = memo(function SchoolName({
  name,
  colour,
  department,
}: {
  name: string;
  colour: string;
  department?: string;
}): ReactElement {
  return (
    <Row style={{ flexGrow: 1, flexShrink: 1, flexBasis: 130 * useTextScale() }}>
      <Swatch colour={colour} />
      <Text variant="strong">
        {name}
        {Boolean(department) && (
          <Text variant="caption" tone="muted" style={{ fontWeight: '400' }}>{`  ${department}`}</Text>
        )}
      </Text>
    </Row>
  );
});
