import type { ReactElement } from 'react';

import { View } from '@/platform/view';

import type { ChoiceProps } from './chips';
import { Text } from './text';
import { radius, space, themedStyles } from './theme';
import { Touchable } from './touchable';

export function Segmented<Value>({ label, options, value, onChange }: ChoiceProps<Value>): ReactElement {
  const styles = useStyles();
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
            style={styles.segment}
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
  track: { flexDirection: 'row', borderRadius: radius.control + 2, backgroundColor: colours.sunken },
  segment: { flex: 1, padding: space.xs },
  face: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.control - 2,
  },
  selected: { backgroundColor: colours.ink },
}));
