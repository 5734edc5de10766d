import { memo } from 'react';

import { useT } from '@/i18n';
import { SubjectPicker } from '@/parts/subject-picker';
import { Button } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { Segmented } from '@/ui/segmented';

const TOOLS = ['paint', 'erase'] as const;

export interface Brush {
  readonly tool: (typeof TOOLS)[number];
  readonly subjectId: string | null;
}

interface Props extends Brush {
  onChange: (brush: Brush) => void;
  onDone: () => void;
}

export const PaintTools = memo(function PaintTools({ tool, subjectId, onChange, onDone }: Props) {
  const t = useT();
  return (
    <>
      <SubjectPicker
        oneLine
        value={subjectId}
        onChange={(id) => onChange({ tool: 'paint', subjectId: id })}
      />
      <Row>
        <Column grow>
          <Segmented
            label={t('timer.grid.tool')}
            options={TOOLS.map((value) => ({ value, label: t(`timer.grid.${value}`) }))}
            value={tool}
            onChange={(next) => onChange({ tool: next, subjectId })}
          />
        </Column>
        <Button kind="primary" label={t('timer.grid.done')} onPress={onDone} />
      </Row>
    </>
  );
});
