import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Day } from '@/domain/day';
import type { Timeline } from '@/domain/season/timeline';
import { isPast, isSitting, lastDay } from '@/domain/season/when';
import { Text } from '@/ui/text';
import { themedStyles } from '@/ui/theme';

import { DateMark, MARK_SIZE } from '../date-mark';
import { useTargetName } from '../use-target-name';

interface Props {
  lanes: Timeline['lanes'];
  /** Of one lane. Names and marks are separate columns that share it. */
  height: number;
}

export const LaneNames = memo(function LaneNames({ lanes, height }: Props): ReactElement[] {
  const styles = useStyles();
  const nameOf = useTargetName();
  return lanes.map(({ target }) => (
    <View key={target.id} style={[styles.lane, { height }]}>
      <Text variant="caption" numberOfLines={1}>
        {nameOf(target)}
      </Text>
    </View>
  ));
});

export const LaneMarks = memo(function LaneMarks({
  lanes,
  height,
  xOf,
  now,
}: Props & { xOf: (day: Day) => number; now: number }): ReactElement[] {
  const styles = useStyles();
  return lanes.map(({ target, events }) => (
    <View key={target.id} style={[styles.lane, { height }]}>
      <View style={styles.rule} />
      {events.map((event) => (
        <DateMark
          key={event.key}
          kind={event.kind}
          colour={isPast(event, now) ? null : target.themeColor}
          width={Math.max(MARK_SIZE, xOf(lastDay(event)) - xOf(event.date) + MARK_SIZE / 2)}
          style={{
            position: 'absolute',
            left: xOf(event.date) - MARK_SIZE / 2,
            zIndex: Number(isSitting(event)),
          }}
        />
      ))}
    </View>
  ));
});

const useStyles = themedStyles((colours) => ({
  lane: { justifyContent: 'center' },
  rule: { height: 1, backgroundColor: colours.line },
}));
