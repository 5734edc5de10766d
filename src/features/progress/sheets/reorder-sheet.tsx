import type { ReactElement } from 'react';

import type { Change } from '@/domain/data/change';
import type { Identified } from '@/domain/data/table';
import { useT } from '@/i18n';
import { commitOrTell } from '@/store/commit';
import { Button } from '@/ui/button';
import { SortableList } from '@/ui/gestures/sortable-list';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';

interface Props<Item> {
  items: readonly Item[];
  nameOf: (item: Item) => string;
  reorder: (items: readonly Item[]) => Change;
  onClose: () => void;
}

export function ReorderSheet<Item extends Identified>({
  items,
  nameOf,
  reorder,
  onClose,
}: Props<Item>): ReactElement {
  const t = useT();
  return (
    <Sheet
      title={t('progress.reorder')}
      onClose={onClose}
      footer={<Button kind="primary" label={t('progress.done')} onPress={onClose} />}
    >
      <SortableList
        inSheet
        items={items}
        nameOf={nameOf}
        renderItem={(item) => <Text>{nameOf(item)}</Text>}
        onReorder={(ordered) => commitOrTell(reorder(ordered), t('progress.reordered'))}
      />
    </Sheet>
  );
}
