import ListChecks from 'lucide-react-native/icons/list-checks';
import { memo, type ReactElement, useMemo, useState } from 'react';

import { dueDateOf, isOverdue } from '@/domain/season/events';
import {
  addItems,
  addTemplate,
  CHECKLIST_TEMPLATE,
  checklistOf,
  removeItem,
  reorderItems,
  setItemDone,
} from '@/domain/targets/checklist';
import type { ChecklistItem } from '@/domain/targets/schema';
import { joined } from '@/domain/joined';
import { useT } from '@/i18n';
import { commit, commitOrTell } from '@/store/commit';
import { useMinute } from '@/store/use-clock';
import { useData } from '@/store/use-data';
import { Button } from '@/ui/button';
import { Checkbox } from '@/ui/checkbox';
import { SortableList } from '@/ui/gestures/sortable-list';
import { Card, Row, Section } from '@/ui/layout';
import { QuickAdd } from '@/ui/quick-add';
import { Text } from '@/ui/text';
import { space, themedStyles } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

import { useDateWords } from '../use-date-words';
import { ItemSheet } from './item-sheet';

/** A list shorter than this has hardly been started, so the template is still on offer. */
const FEW_ITEMS = 6;

interface RowProps {
  item: ChecklistItem;
  overdue: boolean;
  onEdit: (item: ChecklistItem) => void;
}

const ItemRow = memo(function ItemRow({ item, overdue, onEdit }: RowProps): ReactElement {
  const t = useT();
  const words = useDateWords();
  const due = dueDateOf(item);
  const dueText =
    due && t(overdue ? 'goals.checklist.overdue' : 'goals.checklist.due', { when: words.when(due) });
  return (
    <Row gap="none">
      <Checkbox
        label={item.text}
        checked={item.done}
        onChange={(done) => commitOrTell(setItemDone(item.id, done))}
      />
      <Touchable
        aria-label={joined([t('common.editItem', { name: item.text }), dueText], ', ')}
        onPress={() => onEdit(item)}
        style={useStyles().text}
      >
        <Text tone={item.done ? 'muted' : 'ink'}>{item.text}</Text>
        {due && (
          <Text variant="caption" tone={overdue ? 'bad' : 'muted'}>
            {dueText}
          </Text>
        )}
      </Touchable>
    </Row>
  );
});

export function ChecklistSection({ targetId }: { targetId: string }): ReactElement {
  const t = useT();
  const styles = useStyles();
  const table = useData((data) => data.checklistItems);
  const items = useMemo(() => checklistOf(table, targetId), [table, targetId]);
  const [editing, setEditing] = useState<ChecklistItem | null>(null);
  const now = useMinute();
  const done = items.filter((item) => item.done).length;

  const startFromTemplate = (): boolean =>
    commitOrTell(
      addTemplate(targetId, CHECKLIST_TEMPLATE, (key) => t(`goals.checklist.template.${key}`)),
      t('goals.checklist.templateAdded'),
    );

  return (
    <Section
      title={t('goals.checklist.title')}
      action={
        items.length > 0 && (
          <Text variant="label" tone="muted">
            {t('goals.checklist.count', { done, total: items.length })}
          </Text>
        )
      }
    >
      {items.length > 0 && (
        <Card style={styles.list}>
          <SortableList
            items={items}
            nameOf={({ text }) => text}
            renderItem={(item) => <ItemRow item={item} overdue={isOverdue(item, now)} onEdit={setEditing} />}
            onReorder={(reordered) => commitOrTell(reorderItems(reordered), t('common.saved'))}
            onDelete={({ id }) => commitOrTell(removeItem(id), t('common.deleted'))}
          />
        </Card>
      )}
      <QuickAdd
        label={t('goals.checklist.newItem')}
        onAdd={(text) => commit(addItems(targetId, [{ text }]))}
      />
      {items.length < FEW_ITEMS && (
        <Button icon={ListChecks} label={t('goals.checklist.useTemplate')} onPress={startFromTemplate} />
      )}
      {editing && <ItemSheet item={editing} onClose={() => setEditing(null)} />}
    </Section>
  );
}

const useStyles = themedStyles(() => ({
  list: { padding: space.xs },
  text: { flex: 1, paddingVertical: space.xs },
}));
