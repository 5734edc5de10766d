import type { ReactElement } from 'react';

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

/** A box named by its label. Alone, it suits rows whose text opens an editor. */
export function Checkbox({
  label,
  checked,
  onChange,
  children,
  ...props
}: Props & Omit<TouchableProps, 'onPress'>): ReactElement {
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
        {checked === true && <View style={styles.tick} />}
        {checked === 'mixed' && <View style={styles.dash} />}
      </View>
      {children}
    </Touchable>
  );
}

/** A box and its text as one target, for options in forms and settings. */
export function CheckOption({ label, hint, checked, onChange }: Props & { hint?: string }): ReactElement {
  return (
    <Checkbox label={label} checked={checked} onChange={onChange} style={useStyles().option}>
      <Column gap="none" grow>
        <Text>{label}</Text>
        {hint !== undefined && (
          <Text variant="caption" tone="muted">
            {hint}
          </Text>
        )}
      </Column>
    </Checkbox>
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
  },
  checked: { backgroundColor: colours.accent, borderColor: colours.onAccent },
  // Borders, since an SVG would be a third of the work of ticking.
  tick: {
    width: 11,
    height: 6,
    marginTop: -3,
    borderLeftWidth: 2,
    borderBottomWidth: 2,
    borderColor: colours.onAccent,
    transform: [{ rotate: '-45deg' }],
  },
  dash: { width: 9, height: 2, borderRadius: 1, backgroundColor: colours.muted },
}));
