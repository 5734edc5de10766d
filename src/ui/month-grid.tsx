import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { type Day, daysOfMonth, type Month, weekday } from '@/domain/day';
import { useFormats } from '@/i18n/formats';
import { View } from '@/platform/view';

import { Text } from './text';
import { TOUCH_TARGET } from './theme';

/** "Wed" fits a seventh of the smallest phone up to this text size. */
export const WEEKDAY_SCALE = 1.4;

export const weekStyles = StyleSheet.create({
  // On the smallest phones the week reaches into the gutters, so that each day stays a thumb wide.
  week: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignSelf: 'center',
    width: '100%',
    minWidth: 7 * TOUCH_TARGET + 1,
  },
  day: { width: '14.28%' },
});

interface Props {
  month: Month;
  /** A cell, which takes the style `weekStyles.day`. */
  renderDay: (day: Day, index: number) => ReactNode;
}

/** A month in weeks from Monday, under the names of the days. */
export function MonthGrid({ month, renderDay }: Props): ReactElement {
  const formats = useFormats();
  return (
    <View style={weekStyles.week}>
      {Array.from({ length: 7 }, (_, index) => (
        <Text
          key={index}
          aria-hidden
          centred
          variant="caption"
          tone="muted"
          maxFontSizeMultiplier={WEEKDAY_SCALE}
          style={weekStyles.day}
        >
          {formats.weekday(index)}
        </Text>
      ))}
      {Array.from({ length: weekday(`${month}-01`) }, (_, index) => (
        <View key={index} style={weekStyles.day} />
      ))}
      {daysOfMonth(month).map(renderDay)}
    </View>
  );
}
