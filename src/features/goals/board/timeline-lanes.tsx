import { memo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';

import type { Day } from '@/domain/day';
import type { Timeline } from '@/domain/season/timeline';
import { isPast, lastDay } from '@/domain/season/when';
import { View } from '@/platform/view';
import { Text } from '@/ui/text';
import { useColours } from '@/ui/theme';

import { DateMarks, type Mark } from '../date-mark';
import { useTargetName } from '../use-target-name';

interface Props {
  lanes: Timeline['lanes'];
  /** Of one lane at the student's text size. Names and marks are separate columns that share it. */
  height: number;
}

export const LaneNames = memo(function LaneNames({ lanes, height }: Props): ReactElement {
  const nameOf = useTargetName();
  return (
    <View style={{ height: lanes.length * height, justifyContent: 'space-around' }}>
      {lanes.map(({ target }) => (
        <Text key={target.id} variant="caption" numberOfLines={1}>
          {nameOf(target)}
        </Text>
      ))}
    </View>
  );
});

interface MarksProps extends Props {
  width: number;
  xOf: (day: Day) => number;
  now: number;
}

export const LaneMarks = memo(function LaneMarks({
  lanes,
  height,
  width,
  xOf,
  now,
}: MarksProps): ReactElement {
  const yOf = (lane: number): number => (lane + 0.5) * height;
  const marks = lanes.flatMap(({ target, events }, lane) =>
    events.map((event): Mark => ({
      kind: event.kind,
      colour: isPast(event, now) ? null : target.themeColor,
      x: xOf(event.date),
      toX: xOf(lastDay(event)),
      y: yOf(lane),
    })),
  );
  return (
    <DateMarks marks={marks} width={width} height={lanes.length * height}>
      <Path d={lanes.map((_, lane) => `M0 ${yOf(lane)}H${width}`).join('')} stroke={useColours().line} />
    </DateMarks>
  );
});
