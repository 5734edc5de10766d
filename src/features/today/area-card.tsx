import { memo, type ReactElement, useRef } from 'react';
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

import { TaskRow } from './task-row';
import type { Reveal } from './use-reveal';

interface Props {
  day: Day;
  area: Area;
  onEdit: (task: Task) => void;
  reveal: Reveal;
}

function sameTasks({ area: before }: Props, { area: after }: Props): boolean {
  return (
    before.tasks.length === after.tasks.length &&
    before.tasks.every((task, index) => shallow(task, after.tasks[index]))
  );
}

export const AreaCard = memo(function AreaCard({ day, area, onEdit, reveal }: Props): ReactElement {
  const t = useT();
  const styles = useStyles();
  const card = useRef<HostInstance>(null);
  const done = area.tasks.filter((task) => task.done).length;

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
        items={area.tasks}
        nameOf={(task) => task.title}
        renderItem={(task) => <TaskRow task={task} onEdit={onEdit} />}
        onReorder={(tasks) => commitOrTell(reorderArea(day, tasks), t('today.reordered'))}
        onDelete={(task) => commitOrTell(deleteTask(task), t('today.taskDeleted'))}
      />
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
