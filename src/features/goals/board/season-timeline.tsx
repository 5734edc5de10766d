import { type ReactElement, useCallback, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { type Day, daysBetween } from '@/domain/day';
import { monthStarts, type Timeline } from '@/domain/season/timeline';
import { isDeadline, isRange, koreaDay, lastDay } from '@/domain/season/when';
import { useT } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { useWidth } from '@/ui/charts/use-width';
import { Card, Column, Row, Rule, Section } from '@/ui/layout';
import { Scrubber } from '@/ui/scrubber';
import { Text } from '@/ui/text';
import { radius, space, themedStyles, useColours } from '@/ui/theme';

import { DateMark } from '../date-mark';
import { joined, useDateWords } from '../use-date-words';
import { useTargetName } from '../use-target-name';
import { TimelineLanes } from './timeline-lanes';

const LABEL_WIDTH = 44;
const LABEL_HEIGHT = 22;
const CURSOR = 16;
const EDGE = CURSOR / 2;
/** Past this many, the months are named above the lanes as well as below. */
const LANES_AT_A_GLANCE = 5;
const LEGEND = { deadline: 'apply', sitting: 'exam', result: 'first' } as const;

function Legend(): ReactElement {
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
}

/** All targets on one time axis. Scrubbing it reads out each day that has something on it. */
export function SeasonTimeline({ timeline, now }: { timeline: Timeline; now: number }): ReactElement {
  const t = useT();
  const styles = useStyles();
  const formats = useFormats();
  const words = useDateWords();
  const nameOf = useTargetName();
  const { fontScale } = useWindowDimensions();
  const [width, onLayout] = useWidth();
  const [pickedDay, setPickedDay] = useState<Day | null>(null);

  const { from, to, lanes, stops } = timeline;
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
        return `${nameOf(target)} · ${words.edge(event, atEnd).name}`;
      }),
  );

  const labelWidth = LABEL_WIDTH * fontScale;
  const labelRow = { height: LABEL_HEIGHT * fontScale };
  const months = monthStarts(from, to, Math.floor(width / labelWidth / 1.5));
  const showsToday = today >= from && today <= to;
  const todayLeft = Math.max(0, Math.min(width - labelWidth, xOf(today) - labelWidth / 2));
  const monthLabels = (
    <View style={labelRow}>
      {months.map(
        (day) =>
          xOf(day) + labelWidth * 0.8 <= width && (
            <Text key={day} variant="caption" tone="muted" style={[styles.month, { left: xOf(day) }]}>
              {formats.shortMonth(day.slice(0, 7))}
            </Text>
          ),
      )}
    </View>
  );

  return (
    <Section
      title={t('goals.season.timeline')}
      caption={`${formats.shortDay(stops[0] ?? from)} – ${formats.shortDay(stops.at(-1) ?? to)}`}
    >
      <Card>
        <Legend />
        <View onLayout={onLayout}>
          <Scrubber
            label={t('goals.season.slider')}
            stops={stops.map(xOf)}
            index={stops.indexOf(picked)}
            valueText={joined([words.day(picked), ...onPickedDay], ', ')}
            onChange={(index) => setPickedDay(stops[index] ?? null)}
          >
            {lanes.length > LANES_AT_A_GLANCE && monthLabels}
            {showsToday && (
              <View style={labelRow}>
                <Text
                  centred
                  variant="caption"
                  tone="onAccent"
                  style={[styles.today, { left: todayLeft, width: labelWidth }]}
                >
                  {t('common.today')}
                </Text>
              </View>
            )}
            <View>
              {months.map((day) => (
                <View key={day} style={[styles.upright, styles.grid, { left: xOf(day) }]} />
              ))}
              <View style={[styles.upright, styles.cursor, { left: xOf(picked) - CURSOR / 2 }]} />
              {showsToday && <View style={[styles.upright, styles.todayLine, { left: xOf(today) - 2 }]} />}
              <TimelineLanes lanes={lanes} xOf={xOf} now={now} />
            </View>
            {monthLabels}
          </Scrubber>
        </View>
        <Rule />
        <Column gap="none" aria-hidden>
          <Text variant="label">{words.day(picked)}</Text>
          <Text variant="caption">{onPickedDay.join('\n')}</Text>
        </Column>
      </Card>
    </Section>
  );
}

const useStyles = themedStyles((colours) => ({
  month: {
    position: 'absolute',
    top: 0,
    paddingTop: 2,
    paddingLeft: space.xs,
    borderLeftWidth: 1,
    borderColor: colours.line,
  },
  today: {
    position: 'absolute',
    bottom: 0,
    borderRadius: radius.cell,
    backgroundColor: colours.accent,
    fontWeight: '600',
  },
  upright: { position: 'absolute', top: 0, bottom: 0 },
  grid: { width: 1, backgroundColor: colours.line },
  // Soft bands, so that the names stay readable over them.
  todayLine: { width: 4, backgroundColor: colours.accentSoft },
  cursor: { width: CURSOR, borderRadius: CURSOR / 2, backgroundColor: colours.sunken },
}));
