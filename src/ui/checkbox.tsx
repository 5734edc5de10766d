import { type ReactElement, startTransition, useOptimistic } from 'react';

import { feedbackFirst } from '@/platform/feedback-first';
import { View } from '@/platform/view';

import { Column } from './layout';
import { Text } from './text';
import { space, themedStyles } from './theme';
import { Touchable, type TouchableProps } from './touchable';

interface Props {
  label: string;
  checked: boolean | 'mixed';
  onChange: (checked: boolean) => void;
}

type BoxProps = Props & Omit<TouchableProps, 'onPress'>;

function Box({ label, checked, onChange, children, ...props }: BoxProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      onPress={() => onChange(checked !== true)}
      style={styles.alone}
      {...props}
    >
      <View style={[styles.box, checked === true && styles.checked]}>
        {checked === 'mixed' ? (
          <View style={styles.dash} />
        ) : (
          // Always there, so that a tick changes colours and nothing is laid out again.
          <View style={[styles.tick, checked && styles.ticked]} />
        )}
      </View>
      {children}
    </Touchable>
  );
}

/** A box named by its label, for rows whose text opens an editor. It is the first thing to show a change. */
export function Checkbox({ checked, onChange, ...props }: BoxProps): ReactElement {
  const [shown, show] = useOptimistic(checked);
  const change = (next: boolean): void =>
    startTransition(() => {
      show(next);
      feedbackFirst(() => onChange(next));
    });
  return <Box checked={shown} onChange={change} {...props} />;
}

/** A box and its text as one target, for options in forms and settings. */
export function CheckOption({ label, hint, checked, onChange }: Props & { hint?: string }): ReactElement {
  return (
    <Box label={label} checked={checked} onChange={onChange} style={useStyles().option}>
      <Column gap="none" grow>
        <Text>{label}</Text>
        {hint !== undefined && (
          <Text variant="caption" tone="muted">
            {hint}
          </Text>
        )}
      </Column>
    </Box>
  );
}

const useStyles = themedStyles((colours) => ({
  alone: { alignItems: 'center' },
  option: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.xs },
  box: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
    borderWidth: 1.5,
    borderColor: colours.outline,
    backgroundColor: colours.surface,
    // A browser's high-contrast mode would colour the hidden tick.
    forcedColorAdjust: 'none',
  },
  checked: { backgroundColor: colours.accent, borderColor: colours.onAccent },
  // Borders, since an SVG would be a third of the work of ticking.
  tick: {
    width: 11,
    height: 6,
    marginTop: -3,
    borderLeftWidth: 2,
    borderBottomWidth: 2,
    borderColor: colours.surface,
    transform: [{ rotate: '-45deg' }],
  },
  ticked: { borderColor: colours.onAccent },
  dash: { width: 9, height: 2, borderRadius: 1, backgroundColor: colours.muted },
}));
