import type { ReactElement } from 'react';

import type { Change } from '@/domain/data/change';
import { moved } from '@/domain/data/order';
import type { Identified } from '@/domain/data/table';
import { useT } from '@/i18n';
import { commitOrTell } from '@/store/commit';
import { Button } from '@/ui/button';
import { SortableList } from '@/ui/gestures/sortable-list';
import { Row } from '@/ui/layout';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';

const WHOLE_UP_TO = 20;
/** Of a longer list, which no finger could drag across, this many rows follow the chosen one. */
const PART_LENGTH = 9;

function partAround(index: number, total: number): [from: number, to: number] {
  if (total <= WHOLE_UP_TO) return [0, total];
  const from = Math.max(0, Math.min(index - Math.floor(PART_LENGTH / 2), total - PART_LENGTH));
  return [from, from + PART_LENGTH];
}

interface Props<Item> {
  items: readonly Item[];
  /** The item whose menu led here. */
  chosenId: string;
  nameOf: (item: Item) => string;
  reorder: (items: readonly Item[]) => Change;
  onClose: () => void;
}

export function ReorderSheet<Item extends Identified>({
  items,
  chosenId,
  nameOf,
  reorder,
  onClose,
}: Props<Item>): ReactElement {
  const t = useT();
  const total = items.length;
  const index = items.findIndex(({ id }) => id === chosenId);
  const chosen = items[index];
  const [from, to] = partAround(index, total);
  const save = (ordered: readonly Item[]): boolean => commitOrTell(reorder(ordered), t('progress.reordered'));

  const footer = (
    <>
      {chosen && to - from < total && (
        <>
          <Text variant="caption" tone="muted">
            {t('progress.reorderRange', { name: nameOf(chosen), first: from + 1, last: to, total })}
          </Text>
          <Row wrap>
            <Button grow small label={t('progress.toTop')} onPress={() => save(moved(items, index, 0))} />
            <Button
              grow
              small
              label={t('progress.toBottom')}
              onPress={() => save(moved(items, index, total - 1))}
            />
          </Row>
        </>
      )}
      <Button kind="primary" label={t('progress.done')} onPress={onClose} />
    </>
  );

  return (
    <Sheet title={t('progress.reorder')} onClose={onClose} footer={footer}>
      <SortableList
        inSheet
        items={items.slice(from, to)}
        nameOf={nameOf}
        renderItem={(item) => <Text variant={item === chosen ? 'strong' : 'body'}>{nameOf(item)}</Text>}
        onReorder={(part) => save([...items.slice(0, from), ...part, ...items.slice(to)])}
      />
    </Sheet>
  );
}
