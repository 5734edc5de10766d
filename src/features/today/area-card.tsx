import { memo, type ReactElement, useRef, useState } from 'react';
import type { HostInstance } from 'react-native';
import { shallow } from 'zustand/shallow';

import type { Day } from '@/domain/day';
import { deleteTask, reorderArea } from '@/domain/tasks/changes';
import type { Area } from '@/domain/tasks/day-plan';
import type { Task } from '@/domain/tasks/schema';
import { useT } from '@/i18n';
import { View } from '@/platform/view';
import { commitOrTell } from '@/store/commit';
import { SortableList } from '@/ui/gestures/sortable-list';
import { Row } from '@/ui/layout';
import { Heading, Text } from '@/ui/text';
import { radius, space, themedStyles } from '@/ui/theme';
import { usePaged } from '@/ui/use-paged';

import { TaskRow } from './task-row';
import type { Reveal } from './use-reveal';

/** Rows that can be dragged cannot be virtualised, so a longer area folds. */
const UNFOLDED_TASKS = 40;

interface Props {
  day: Day;
  area: Area;
  /** How many of its tasks to draw yet. */
  rows: number;
  onEdit: (task: Task) => void;
  reveal: Reveal;
}

function sameTasks(before: Props, after: Props): boolean {
  return (
    before.rows === after.rows &&
    before.area.tasks.length === after.area.tasks.length &&
    before.area.tasks.every((task, index) => shallow(task, after.area.tasks[index]))
  );
}

export const AreaCard = memo(function AreaCard({ day, area, rows, onEdit, reveal }: Props): ReactElement {
  const t = useT();
  const styles = useStyles();
  const card = useRef<HostInstance>(null);
  const done = area.tasks.filter((task) => task.done).length;
  const [thereAtFirst] = useState(() => new Set(area.tasks.map(({ id }) => id)));
  // A task that was just added stays in view.
  const [shown, more] = usePaged(area.tasks, UNFOLDED_TASKS, ({ id }) => Number(thereAtFirst.has(id)));

  return (
    <View
      ref={card}
      style={styles.card}
      onLayout={() => card.current && reveal.onAreaLayout(area.key, card.current)}
    >
      <Row spread style={styles.header}>
        <Heading variant="label">{area.name || t('today.defaultArea')}</Heading>
        <Text variant="caption" tone="muted" style={styles.count}>
          {t('today.doneOf', { done, total: area.tasks.length })}
        </Text>
      </Row>
      <SortableList
        scrollRef={reveal.scrollRef}
        items={shown.slice(0, rows)}
        nameOf={(task) => task.title}
        renderItem={(task) => <TaskRow task={task} onEdit={onEdit} />}
        onReorder={(tasks) => commitOrTell(reorderArea(day, tasks), t('today.reordered'))}
        onDelete={(task) => commitOrTell(deleteTask(task), t('today.taskDeleted'))}
      />
      {more}
    </View>
  );
}, sameTasks);

const useStyles = themedStyles((colours) => ({
  card: {
    paddingTop: space.md,
    paddingBottom: 6,
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colours.line,
    backgroundColor: colours.surface,
  },
  header: { paddingHorizontal: space.lg, paddingBottom: 2 },
  count: { flexShrink: 0 },
}));
