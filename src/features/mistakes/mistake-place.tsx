import type { ReactElement } from 'react';

import { rowById } from '@/domain/data/table';
import { joined } from '@/domain/joined';
import type { Mistake } from '@/domain/mistakes/schema';
import { useData } from '@/store/use-data';
import { Row } from '@/ui/layout';
import { Swatch } from '@/ui/marks';
import { Text } from '@/ui/text';

/** A mistake's subject and type on one line, with whatever else the caller adds. */
export function MistakePlace({ mistake, more }: { mistake: Mistake; more?: string }): ReactElement {
  const subject = useData((data) => rowById(data.subjects, mistake.subjectId));
  const node = useData((data) => rowById(data.progressNodes, mistake.nodeId));
  return (
    <Row>
      {subject && <Swatch colour={subject.colour} size={10} />}
      <Text variant="caption" tone="muted">
        {joined([subject?.name, node?.title, more])}
      </Text>
    </Row>
  );
}
