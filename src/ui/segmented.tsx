import type { ReactElement } from 'react';

import { View } from '@/platform/view';

import type { ChoiceProps } from './chips';
import { Text } from './text';
import { radius, space, themedStyles, useIsLargeText } from './theme';
import { Touchable } from './touchable';

export function Segmented<Value>({ label, options, value, onChange }: ChoiceProps<Value>): ReactElement {
  const styles = useStyles();
  const width = useIsLargeText() ? styles.asItsLabel : styles.even;
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={selected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, width]}
          >
            <View style={[styles.face, selected && styles.selected]}>
              <Text variant="label" tone={selected ? 'onInk' : 'muted'} centred>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.control + 2,
    backgroundColor: colours.sunken,
  },
  segment: { flexGrow: 1, maxWidth: '100%', padding: space.xs },
  even: { flexBasis: 0 },
  asItsLabel: { flexBasis: 'auto' },
  face: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.control - 2,
  },
  selected: { backgroundColor: colours.ink },
}));
