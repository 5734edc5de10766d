import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text, type Tone } from '../text';
import { type Colours, themedStyles, useColours } from '../theme';
import { LABEL_HEIGHT, LABEL_SIZE, type PlacedLabel } from './axis';

interface LabelProps extends PlacedLabel {
  /** The height of the middle of the text. */
  middle: number;
  align?: 'left' | 'center' | 'right';
  tone?: Tone;
  /** Hides the rules that would run through the text. */
  ground?: keyof Colours;
}

/** It keeps its size, so that labels stay apart. The value above the chart follows the reader's text size. */
export function ChartLabel({
  text,
  left,
  width,
  middle,
  align = 'center',
  tone = 'muted',
  ground,
}: LabelProps): ReactElement {
  const colours = useColours();
  const backgroundColor = ground && colours[ground];
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={1}
      tone={tone}
      style={[
        useStyles().label,
        { left, width, top: middle - LABEL_HEIGHT / 2, textAlign: align, backgroundColor },
      ]}
    >
      {text}
    </Text>
  );
}

interface ValueAxisProps {
  ticks: readonly { readonly text: string; readonly y: number }[];
  left: number;
  right: number;
}

/** Rules across the plot, each with its value on the left. */
export function ValueAxis({ ticks, left, right }: ValueAxisProps): ReactElement {
  const styles = useStyles();
  return (
    <>
      {ticks.map(({ text, y }) => (
        <View key={text} style={[styles.tick, { top: y }]}>
          <ChartLabel text={text} left={0} width={left - 4} middle={0} align="right" />
          <View style={[styles.rule, { marginLeft: left, width: right - left }]} />
        </View>
      ))}
    </>
  );
}

const useStyles = themedStyles((colours) => ({
  label: { position: 'absolute', fontSize: LABEL_SIZE, lineHeight: LABEL_HEIGHT },
  tick: { position: 'absolute', left: 0 },
  rule: { height: 1, backgroundColor: colours.line },
}));
