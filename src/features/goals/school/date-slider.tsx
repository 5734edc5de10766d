import { type ReactElement, useState } from 'react';

import type { Day } from '@/domain/day';
import { isSettled } from '@/domain/season/standing';
import { isPast, koreaDay, lastDay } from '@/domain/season/when';
import type { TargetDate, TargetSchool } from '@/domain/targets/schema';
import { joined } from '@/domain/joined';
import { useT } from '@/i18n';
import { useTextScale } from '@/platform/text-scale';
import { View } from '@/platform/view';
import { useWidth } from '@/ui/charts/use-width';
import { Column } from '@/ui/layout';
import { Highlight } from '@/ui/marks';
import { Scrubber } from '@/ui/scrubber';
import { Text } from '@/ui/text';
import { radius, space, themedStyles } from '@/ui/theme';

import { DateMarks } from '../date-mark';
import { TodayTag } from '../today-tag';
import { useDateWords } from '../use-date-words';

const LABEL_WIDTH = 42;
const LABEL_HEIGHT = 20;
const THUMB = 26;
const TRACK_HEIGHT = 32;

const monthAndDay = (day: Day): string => `${Number(day.slice(5, 7))}/${Number(day.slice(8))}`;

interface Props {
  target: TargetSchool;
  /** In date order. */
  dates: readonly TargetDate[];
  now: number;
}

/** Stops are evenly spaced, not to scale, so that February's run of dates is as readable as December's. */
export function DateSlider({ target, dates, now }: Props): ReactElement {
  const t = useT();
  const styles = useStyles();
  const words = useDateWords();
  const [width, onLayout] = useWidth();
  const textScale = useTextScale();
  const [pickedId, setPickedId] = useState<string | null>(null);

  const isOver = (date: TargetDate): boolean => isPast(date, now) || isSettled(date, target);
  const today = koreaDay(now);
  const begun = dates.filter((date) => date.date <= today);
  // Today stands on a date that is under way, and otherwise has a place of its own between two.
  const onADate = begun.slice(-1).some((date) => lastDay(date) >= today);
  const todayAt = begun.length - Number(onADate);
  const picked =
    dates.find(({ id }) => id === pickedId) ?? dates.find((date) => !isOver(date)) ?? dates.at(-1);
  const index = dates.findIndex((date) => date === picked);

  const labelWidth = LABEL_WIDTH * textScale;
  const labelHeight = LABEL_HEIGHT * textScale;
  const gaps = dates.length - Number(onADate);
  const step = (width - labelWidth) / Math.max(1, gaps);
  const xOf = (slot: number): number => (gaps === 0 ? width / 2 : labelWidth / 2 + slot * step);
  const stops = dates.map((_, at) => xOf(onADate || at < todayAt ? at : at + 1));
  // Labels that would touch take turns on two rows. Past that they are thinned, counting from the picked stop.
  const rows = step < labelWidth ? 2 : 1;
  const every = Math.ceil(labelWidth / step / rows);
  const centred = (x: number, size: number): { left: number; width: number } => ({
    left: x - size / 2,
    width: size,
  });

  const standing =
    picked &&
    (isSettled(picked, target) && !isPast(picked, now)
      ? t('goals.dates.settled')
      : words.countdown(picked, now));
  // One line each holds the slider still under the finger, but would cut large text short.
  const summaryLines = textScale > 1 ? undefined : 1;
  const summary = picked
    ? [isOver(picked) ? words.name(picked) : words.dueName(picked, now), words.when(picked)]
    : [];

  return (
    <Column gap="sm" onLayout={onLayout} style={styles.slider}>
      <Column gap="none" aria-hidden>
        <Highlight variant="title">{standing ?? ''}</Highlight>
        <Text variant="strong" numberOfLines={summaryLines}>
          {summary[0]}
        </Text>
        <Text variant="caption" tone="muted" numberOfLines={summaryLines}>
          {summary[1]}
        </Text>
      </Column>
      <Scrubber
        label={t('goals.dates.slider')}
        stops={stops}
        index={index}
        valueText={joined([...summary, standing], ', ')}
        onChange={(at) => setPickedId(dates[at]?.id ?? null)}
      >
        <View style={{ height: labelHeight }}>
          <TodayTag {...centred(xOf(todayAt), labelWidth)} />
        </View>
        <View style={styles.track}>
          <View style={styles.line} />
          <View style={[styles.needle, centred(xOf(todayAt), 2)]} />
          <View style={[styles.thumb, centred(stops[index] ?? 0, THUMB)]} />
          <DateMarks
            width={width}
            height={TRACK_HEIGHT}
            marks={dates.map((date, at) => ({
              kind: date.kind,
              colour: isOver(date) ? null : target.themeColor,
              x: stops[at] ?? 0,
              y: TRACK_HEIGHT / 2,
            }))}
          />
        </View>
        <View style={{ height: labelHeight * rows }}>
          {dates.map(
            (date, at) =>
              (at - index) % every === 0 && (
                <Text
                  key={date.id}
                  centred
                  variant="caption"
                  tone={isOver(date) ? 'muted' : 'ink'}
                  style={[
                    styles.label,
                    { top: (Math.floor(at / every) % rows) * labelHeight },
                    at === index && styles.picked,
                    centred(stops[at] ?? 0, labelWidth),
                  ]}
                >
                  {monthAndDay(date.date)}
                </Text>
              ),
          )}
        </View>
      </Scrubber>
    </Column>
  );
}

const useStyles = themedStyles((colours) => ({
  slider: { paddingVertical: space.md },
  track: { height: TRACK_HEIGHT, justifyContent: 'center' },
  line: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 4,
    borderRadius: 2,
    backgroundColor: colours.sunken,
  },
  needle: { position: 'absolute', top: -1, bottom: 6, backgroundColor: colours.accent },
  thumb: {
    position: 'absolute',
    height: THUMB,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colours.ink,
    backgroundColor: colours.surface,
  },
  label: { position: 'absolute' },
  picked: { fontWeight: '700' },
}));
