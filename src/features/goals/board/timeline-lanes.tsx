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
  xOf: (day: Day) => number;
  now: number;
}

/** Each name has its own line, so the lanes keep the full width on the narrowest phone. */
export const TimelineLanes = memo(function TimelineLanes({ lanes, xOf, now }: Props): ReactElement {
  const styles = useStyles();
  const nameOf = useTargetName();
  return (
    <>
      {lanes.map(({ target, events }) => (
        <View key={target.id}>
          <Text variant="caption" numberOfLines={1}>
            {nameOf(target)}
          </Text>
          <View style={styles.lane}>
            <View style={styles.rule} />
            {events.map((event) => (
              <DateMark
                key={event.key}
                kind={event.kind}
                colour={isPast(event, now) ? null : target.themeColor}
                width={xOf(lastDay(event)) - xOf(event.date) + MARK_SIZE}
                style={{
                  position: 'absolute',
                  left: xOf(event.date) - MARK_SIZE / 2,
                  zIndex: Number(isSitting(event)),
                }}
              />
            ))}
          </View>
        </View>
      ))}
    </>
  );
});

const useStyles = themedStyles((colours) => ({
  lane: { height: 16, justifyContent: 'center', marginBottom: 2 },
  rule: { height: 1, backgroundColor: colours.line },
}));
