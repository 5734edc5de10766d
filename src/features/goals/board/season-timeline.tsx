import { memo, type ReactElement, useCallback, useState } from 'react';

import { type Day, daysBetween, monthOf } from '@/domain/day';
import { monthStarts, type Timeline } from '@/domain/season/timeline';
import { isDeadline, isRange, koreaDay, lastDay } from '@/domain/season/when';
import { joined } from '@/domain/joined';
import { useT } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { useTextScale } from '@/platform/text-scale';
import { View } from '@/platform/view';
import { useWidth } from '@/ui/charts/use-width';
import { Card, Column, Row, Section } from '@/ui/layout';
import { Scrubber } from '@/ui/scrubber';
import { Text } from '@/ui/text';
import { radius, space, themedStyles, useColours } from '@/ui/theme';
import { usePaged } from '@/ui/use-paged';

import { DateMark } from '../date-mark';
import { TodayTag } from '../today-tag';
import { useDateWords } from '../use-date-words';
import { useTargetName } from '../use-target-name';
import { LaneMarks, LaneNames } from './timeline-lanes';

const LABEL_WIDTH = 44;
const MONTH_WIDTH = 32;
const LANE_HEIGHT = 26;
const CURSOR = 16;
const EDGE = CURSOR / 2;
const LEGEND = { deadline: 'apply', sitting: 'exam', result: 'first' } as const;

const Legend = memo(function Legend(): ReactElement {
  const t = useT();
  const { muted } = useColours();
  return (
    <Row wrap gap="md" aria-hidden>
      {(Object.keys(LEGEND) as (keyof typeof LEGEND)[]).map((name) => (
        <Row key={name} gap="xs">
          <DateMark kind={LEGEND[name]} colour={muted} />
          <Text variant="caption" tone="muted">
            {t(`goals.season.legend.${name}`)}
          </Text>
        </Row>
      ))}
    </Row>
  );
});

/** All targets on one time axis. Scrubbing it reads out each day that has something on it. */
export function SeasonTimeline({ timeline, now }: { timeline: Timeline; now: number }): ReactElement {
  const t = useT();
  const styles = useStyles();
  const formats = useFormats();
  const words = useDateWords();
  const nameOf = useTargetName();
  const textScale = useTextScale();
  const [width, onLayout] = useWidth();
  const [pickedDay, setPickedDay] = useState<Day | null>(null);

  const { from, to, lanes, stops } = timeline;
  const [shownLanes, moreLanes] = usePaged(lanes);
  const xOf = useCallback(
    (day: Day) => EDGE + ((width - 2 * EDGE) * daysBetween(from, day)) / daysBetween(from, to),
    [width, from, to],
  );
  const today = koreaDay(now);
  const picked = stops.find((day) => day >= (pickedDay ?? today)) ?? stops.at(-1) ?? from;
  const onPickedDay = lanes.flatMap(({ target, events }) =>
    events
      .filter((event) => event.date === picked || lastDay(event) === picked)
      .map((event) => {
        const atEnd = lastDay(event) === picked && (isRange(event) || isDeadline(event));
        return `${nameOf(target)} · ${atEnd ? words.endName(event) : words.name(event)}`;
      }),
  );

  const labelWidth = LABEL_WIDTH * textScale;
  const monthWidth = MONTH_WIDTH * textScale;
  const height = LANE_HEIGHT * textScale;
  const months = monthStarts(from, to, Math.floor(width / monthWidth));
  // The last label may reach into the card's padding. A span in which no month begins shows its first day.
  const labelled = months.filter((day) => xOf(day) + monthWidth <= width + space.lg);
  const showsToday = today >= from && today <= to;

  return (
    <Section
      title={t('goals.season.timeline')}
      caption={`${words.day(stops[0] ?? from)} – ${words.day(stops.at(-1) ?? to)}`}
    >
      <Card>
        <Legend />
        <Row>
          <View aria-hidden style={[styles.names, showsToday && { paddingTop: height }]}>
            <LaneNames lanes={shownLanes} height={height} />
          </View>
          <Column grow onLayout={onLayout}>
            <Scrubber
              label={t('goals.season.slider')}
              stops={stops.map(xOf)}
              index={stops.indexOf(picked)}
              valueText={joined([words.day(picked), ...onPickedDay], ', ')}
              onChange={(index) => setPickedDay(stops[index] ?? null)}
            >
              {showsToday && (
                <View style={{ height }}>
                  <TodayTag
                    left={Math.min(width - labelWidth, xOf(today) - labelWidth / 2)}
                    width={labelWidth}
                  />
                </View>
              )}
              <View>
                <View style={[styles.upright, styles.cursor, { left: xOf(picked) - CURSOR / 2 }]} />
                {months.map((day) => (
                  <View key={day} style={[styles.upright, styles.grid, { left: xOf(day) }]} />
                ))}
                {showsToday && <View style={[styles.upright, styles.today, { left: xOf(today) - 1 }]} />}
                <LaneMarks lanes={shownLanes} height={height} width={width} xOf={xOf} now={now} />
              </View>
              <View style={{ height }}>
                {(labelled.length > 0 ? labelled : [from]).map((day) => (
                  <Text
                    key={day}
                    variant="caption"
                    tone="muted"
                    style={[styles.month, { left: xOf(day), minWidth: monthWidth }]}
                  >
                    {labelled.length > 0 ? formats.shortMonth(monthOf(day)) : formats.shortDay(day)}
                  </Text>
                ))}
              </View>
            </Scrubber>
          </Column>
        </Row>
        {moreLanes}
        <Column gap="none" aria-hidden style={styles.readout}>
          <Text variant="label">{words.day(picked)}</Text>
          <Text variant="caption">{onPickedDay.join('\n')}</Text>
        </Column>
      </Card>
    </Section>
  );
}

const useStyles = themedStyles((colours) => ({
  names: { alignSelf: 'flex-start', maxWidth: '36%' },
  month: {
    position: 'absolute',
    top: 0,
    paddingTop: 2,
    paddingLeft: space.xs,
    borderLeftWidth: 1,
    borderColor: colours.line,
  },
  upright: { position: 'absolute', top: 0, bottom: 0 },
  grid: { width: 1, backgroundColor: colours.line },
  today: { width: 2, backgroundColor: colours.accent },
  // The picked day's band and its readout share one tone.
  cursor: { width: CURSOR, borderRadius: CURSOR / 2, backgroundColor: colours.sunken },
  readout: { padding: space.md, borderRadius: radius.control, backgroundColor: colours.sunken },
}));
