import ListTree from 'lucide-react-native/icons/list-tree';
import Repeat from 'lucide-react-native/icons/repeat';
import { memo, type ReactElement } from 'react';
import { shallow } from 'zustand/shallow';

import type { Task } from '@/domain/tasks/schema';
import { setTaskDone } from '@/domain/tasks/syllabus';
import { useT } from '@/i18n';
import { commitOrTell } from '@/store/commit';
import { Checkbox } from '@/ui/checkbox';
import { Icon } from '@/ui/icon';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { space, themedStyles } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

export const ROW_HEIGHT = 48;

interface Props {
  task: Task;
  onEdit: (task: Task) => void;
}

export const TaskRow = memo(
  function TaskRow({ task, onEdit }: Props): ReactElement {
    const t = useT();
    const styles = useStyles();
    return (
      <Row gap="none" style={styles.row}>
        <Checkbox
          label={task.title}
          checked={task.done}
          onChange={(done) => commitOrTell(setTaskDone(task, done))}
        />
        <Touchable
          aria-label={t('common.editItem', { name: task.title })}
          onPress={() => onEdit(task)}
          style={styles.title}
        >
          <Text tone={task.done ? 'muted' : 'ink'} style={task.done && styles.done}>
            {task.title}
          </Text>
          {task.routineId !== null && <Icon glyph={Repeat} size={14} tone="muted" />}
          {task.nodeId !== null && <Icon glyph={ListTree} size={14} tone="muted" />}
        </Touchable>
      </Row>
    );
  },
  // A routine's task is a new object each time that its day is listed.
  (before, after) => shallow(before.task, after.task) && before.onEdit === after.onEdit,
);

const useStyles = themedStyles(() => ({
  row: { paddingLeft: 5 },
  title: {
    flex: 1,
    minHeight: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: 6,
    paddingVertical: space.sm,
  },
  done: { textDecorationLine: 'line-through' },
}));
