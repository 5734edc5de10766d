import { type ReactElement, useState } from 'react';

import { moveNode } from '@/domain/progress/arrange';
import type { ProgressNode } from '@/domain/progress/schema';
import type { Place } from '@/domain/progress/tree';
import { useT } from '@/i18n';
import { NodePicker } from '@/parts/node-picker';
import { SubjectPicker } from '@/parts/subject-picker';
import { commitOrTell } from '@/store/commit';
import { Button } from '@/ui/button';
import { Callout } from '@/ui/callout';
import { Field } from '@/ui/field';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';

import { usePlaceNames } from './use-place-names';

export function MoveSheet({ node, onClose }: { node: ProgressNode; onClose: () => void }): ReactElement {
  const t = useT();
  const [place, setPlace] = useState<Place>({ subjectId: node.subjectId, parentId: null });
  const { subjectId, parentId } = place;
  const path = usePlaceNames(place).join(' › ');

  const footer = (
    <>
      <Text variant="label">{t('progress.node.destination', { path })}</Text>
      <Button
        kind="primary"
        label={t('progress.node.moveHere')}
        disabled={subjectId === node.subjectId && parentId === node.parentId}
        onPress={() => commitOrTell(moveNode(node.id, place), t('progress.node.moved')) && onClose()}
      />
    </>
  );

  return (
    <Sheet title={t('progress.node.moveTitle', { name: node.title })} footer={footer} onClose={onClose}>
      <Field label={t('common.subject')}>
        <SubjectPicker value={subjectId} onChange={(id) => setPlace({ subjectId: id, parentId: null })} />
      </Field>
      <Field label={t('progress.node.moveInto')}>
        <NodePicker
          subjectId={subjectId}
          value={parentId}
          except={node.id}
          onChange={(id) => setPlace({ subjectId, parentId: id })}
        />
      </Field>
      {subjectId !== node.subjectId && <Callout text={t('progress.node.recordsFollow')} />}
    </Sheet>
  );
}
