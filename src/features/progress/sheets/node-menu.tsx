import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import Repeat from 'lucide-react-native/icons/repeat';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';

import type { Change } from '@/domain/data/change';
import { LIMITS } from '@/domain/limits';
import { deleteNode, editNode, hasRecords, reorderNodes } from '@/domain/progress/arrange';
import { nodeTally } from '@/domain/progress/roll-up';
import { MAX_PASS, type ProgressNode } from '@/domain/progress/schema';
import { startNextPass } from '@/domain/progress/ticks';
import { descendantsOf, inside, isLeaf, nodesAt } from '@/domain/progress/tree';
import { addTaskFromLeaf } from '@/domain/tasks/syllabus';
import { useT } from '@/i18n';
import { commitOrTell } from '@/store/commit';
import { useToday } from '@/store/use-clock';
import { useData } from '@/store/use-data';
import { Confirm } from '@/ui/confirm';
import { Column } from '@/ui/layout';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';

import { useIsPlanned } from '../use-is-planned';
import { AddItemsSheet } from './add-items-sheet';
import { MenuRow } from './menu-row';
import { MoveSheet } from './move-sheet';
import { RenameSheet } from './rename-sheet';
import { ReorderSheet } from './reorder-sheet';
import { usePlaceNames } from './use-place-names';

interface Props {
  node: ProgressNode;
  onClose: () => void;
}

function DeleteBranch({ node, onConfirm, onClose }: Props & { onConfirm: () => void }): ReactElement {
  const t = useT();
  const count = useData((data) => descendantsOf(data.progressNodes, node).length);
  const keepsRecords = useData((data) => hasRecords(data, node));
  return (
    <Confirm
      title={t('progress.deleteTitle', { name: node.title })}
      message={t('progress.node.deleteCount', { count })}
      confirmLabel={t('common.delete')}
      onConfirm={onConfirm}
      onCancel={onClose}
    >
      {keepsRecords && <Text tone="muted">{t('progress.node.recordsStay')}</Text>}
    </Confirm>
  );
}

export function NodeMenu({ node, onClose }: Props): ReactElement {
  const t = useT();
  const nodes = useData((data) => data.progressNodes);
  const names = usePlaceNames(node);
  const today = useToday();
  const planned = useIsPlanned(today, ({ nodeId }) => nodeId === node.id);
  const [step, setStep] = useState<'add' | 'rename' | 'reorder' | 'move' | 'delete' | null>(null);

  const leaf = isLeaf(nodes, node);
  const siblings = nodesAt(nodes, node);
  const pass = node.pass + 1;
  const act = (change: Change, notice: string): void => {
    if (commitOrTell(change, notice)) onClose();
  };
  const remove = (): void => act(deleteNode(node.id), t('common.deleted'));

  return (
    <Sheet title={node.title} onClose={onClose}>
      {step === null && (
        <Column gap="none">
          <Text variant="caption" tone="muted">
            {names.join(' › ')}
          </Text>
          {leaf && (
            <MenuRow
              icon={CalendarPlus}
              label={t(planned ? 'progress.node.alreadyTask' : 'progress.node.makeTask')}
              disabled={planned}
              onPress={() => act(addTaskFromLeaf(node.id, today), t('progress.node.taskMade'))}
            />
          )}
          {names.length < LIMITS.treeDepth && (
            <MenuRow icon={ListPlus} label={t('progress.node.addInside')} onPress={() => setStep('add')} />
          )}
          <MenuRow icon={Pencil} label={t('progress.node.rename')} onPress={() => setStep('rename')} />
          {siblings.length > 1 && (
            <MenuRow icon={ArrowUpDown} label={t('progress.reorder')} onPress={() => setStep('reorder')} />
          )}
          <MenuRow icon={CornerDownRight} label={t('progress.node.move')} onPress={() => setStep('move')} />
          {nodeTally(nodes, node).done > 0 && pass <= MAX_PASS && (
            <MenuRow
              icon={Repeat}
              label={t('progress.node.nextPass', { pass })}
              hint={t('progress.node.nextPassHint')}
              onPress={() => act(startNextPass(node.id), t('progress.node.passStarted', { pass }))}
            />
          )}
          <MenuRow
            icon={node.outOfScope ? Eye : EyeOff}
            label={t(node.outOfScope ? 'progress.node.markInScope' : 'progress.node.markOutOfScope')}
            hint={node.outOfScope ? undefined : t('progress.node.outOfScopeHint')}
            onPress={() => act(editNode(node.id, { outOfScope: !node.outOfScope }), t('common.saved'))}
          />
          <MenuRow
            danger
            icon={Trash}
            label={t('common.delete')}
            onPress={leaf ? remove : () => setStep('delete')}
          />
        </Column>
      )}

      {step === 'add' && <AddItemsSheet place={inside(node)} onClose={onClose} />}
      {step === 'rename' && <RenameSheet node={node} onClose={onClose} />}
      {step === 'move' && <MoveSheet node={node} onClose={onClose} />}
      {step === 'reorder' && (
        <ReorderSheet
          items={siblings}
          chosenId={node.id}
          nameOf={({ title }) => title}
          reorder={reorderNodes}
          onClose={onClose}
        />
      )}
      {step === 'delete' && <DeleteBranch node={node} onConfirm={remove} onClose={onClose} />}
    </Sheet>
  );
}
