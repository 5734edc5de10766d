import { type ComponentType, Fragment, memo, type ReactElement, type ReactNode, use } from 'react';

import { useT } from '@/i18n';
import { View } from '@/platform/view';

import { onKeys } from '../keys';
import { themedStyles, TOUCH_TARGET } from '../theme';
import { type ListActions, RowsContext } from './list-context';

interface RowProps {
  id: string;
  actions: ListActions;
}

const Grip = memo(function Grip({ id, name, actions }: RowProps & { name: string }): ReactElement {
  const t = useT();
  const styles = useStyles();
  const { remove } = actions;
  const commands = {
    moveUp: () => actions.move(id, -1),
    moveDown: () => actions.move(id, 1),
    ...(remove && { delete: () => remove(id) }),
  };
  const names = Object.keys(commands) as (keyof typeof commands)[];
  return (
    <View
      accessible
      role="button"
      tabIndex={0}
      aria-label={t('common.reorderItem', { name })}
      accessibilityActions={names.map((command) => ({ name: command, label: t(`common.${command}`) }))}
      onAccessibilityAction={({ nativeEvent }) =>
        commands[nativeEvent.actionName as keyof typeof commands]?.()
      }
      {...onKeys({
        ArrowUp: commands.moveUp,
        ArrowDown: commands.moveDown,
        Delete: commands.delete,
        Backspace: commands.delete,
      })}
      style={styles.grip}
    >
      <View style={styles.ridges} />
    </View>
  );
});

function NamedGrip(props: RowProps): ReactElement {
  return <Grip name={use(RowsContext).get(props.id)?.name ?? ''} {...props} />;
}

function Content({ id }: { id: string }): ReactNode {
  return use(RowsContext).get(id)?.content;
}

/** One row, the same to the pixel with gestures and without. */
export const RowFrame = memo(function RowFrame({
  Handle = Fragment,
  ...props
}: RowProps & { Handle?: ComponentType<{ children: ReactNode }> }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={styles.content}>
        <Content id={props.id} />
      </View>
      <Handle>
        <NamedGrip {...props} />
      </Handle>
    </View>
  );
});

const useStyles = themedStyles((colours) => ({
  row: { flexDirection: 'row', alignItems: 'center', backgroundColor: colours.surface },
  content: { flex: 1 },
  grip: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    userSelect: 'none',
    // For the web, where the page would scroll under a quick drag.
    touchAction: 'none',
  },
  ridges: { width: 14, height: 8, borderTopWidth: 2, borderBottomWidth: 2, borderColor: colours.outline },
}));
