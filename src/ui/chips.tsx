import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { View } from '@/platform/view';

import { type Glyph, Icon } from './icon';
import { Swatch } from './marks';
import { Text } from './text';
import { radius, space, themedStyles } from './theme';
import { Touchable } from './touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  role?: 'button' | 'radio' | 'checkbox';
  selected?: boolean;
  colour?: string;
  icon?: Glyph;
}

export function Chip({
  label,
  onPress,
  role = 'button',
  selected = false,
  colour,
  icon,
}: ChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {colour !== undefined && <Swatch colour={colour} size={10} />}
        {icon && <Icon glyph={icon} size={16} />}
        <Text variant="label">{label}</Text>
      </View>
    </Touchable>
  );
}

export interface Option<Value> {
  readonly value: Value;
  readonly label: string;
  readonly colour?: string;
}

export interface ChoiceProps<Value> {
  /** The name of the group for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

interface ChipGroupProps<Value> extends ChoiceProps<Value> {
  /** One line that scrolls sideways, in place of wrapping. */
  oneLine?: boolean;
  /** Further chips, such as one that adds an option. */
  children?: ReactNode;
}

export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
  oneLine,
  children,
}: ChipGroupProps<Value>): ReactElement {
  const styles = useStyles();
  const group = (
    <View role="radiogroup" aria-label={label} style={[styles.group, !oneLine && styles.wrapping]}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          colour={option.colour}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
      {children}
    </View>
  );
  if (!oneLine) return group;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={styles.line}
    >
      {group}
    </ScrollView>
  );
}

const useStyles = themedStyles((colours) => ({
  target: { maxWidth: '100%', paddingVertical: space.xs },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.md - 1,
    borderRadius: radius.control,
    borderWidth: 1.5,
    borderColor: colours.sunken,
    backgroundColor: colours.sunken,
  },
  selected: { borderColor: colours.ink, backgroundColor: colours.accentSoft },
  group: { flexDirection: 'row', columnGap: 6 },
  wrapping: { flexWrap: 'wrap' },
  line: { flexGrow: 0, flexShrink: 0 },
}));
