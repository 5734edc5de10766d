import { Fragment, type ReactElement, useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { useT } from '@/i18n';

import { Column, Row } from '../layout';
import { Text } from '../text';
import { useColours } from '../theme';
import { useLegible } from '../theme/legible';
import { ChartLabel, ValueAxis } from './axis-marks';
import { Scrubber } from './axis-scrubber';
import { layOutLine, LEADER_WIDTH, type LineData } from './line-layout';
import { useWidth } from './use-width';

interface Props extends LineData {
  /** What the values are. It opens the text alternative. */
  label: string;
  colour?: string;
}

/** A line over even periods, with real gaps. The picked point, at first the last, is spelled out above it. */
export function LineChart({ label, colour, ...data }: Props): ReactElement {
  const t = useT();
  const colours = useColours();
  const legible = useLegible();
  const [width, onLayout] = useWidth();
  const [pickedLabel, setPickedLabel] = useState<string>();

  const { format, points, guides = [] } = data;
  const { height, plot, path, dots, dotRadius: r, valueTicks, periodTicks, levels } = layOutLine(data, width);
  const picked = dots.find(({ point }) => point.label === pickedLabel) ?? dots.at(-1);
  const stroke = colour === undefined ? colours.ink : legible(colour);
  const spelledOut = [...points, ...guides].map(
    (item) => `${item.label}: ${item.value === null ? t('exams.chart.noData') : format(item.value)}`,
  );

  return (
    <Column gap="sm">
      {picked && (
        <Row wrap>
          <Text variant="heading">{format(picked.value)}</Text>
          <Text variant="caption" tone="muted">
            {[picked.point.label, picked.point.detail].filter(Boolean).join(' · ')}
          </Text>
        </Row>
      )}
      <View onLayout={onLayout}>
        <View accessible role="img" aria-label={`${label}. ${spelledOut.join('; ')}`} style={{ height }}>
          <ValueAxis ticks={valueTicks} left={plot.left} right={plot.right} />
          <Svg width={width} height={height} style={{ position: 'absolute' }}>
            {levels.map(({ y, labelY, colour: own }, index) => (
              <Fragment key={index}>
                <Path
                  d={`M${plot.left},${y}H${plot.right}`}
                  stroke={legible(own)}
                  strokeWidth={1.25}
                  strokeDasharray="4 3"
                />
                <Path
                  d={`M${plot.right},${y}L${plot.right + LEADER_WIDTH - 2},${labelY}`}
                  stroke={legible(own)}
                  strokeWidth={1.25}
                />
              </Fragment>
            ))}
            <Path d={path} fill="none" stroke={stroke} strokeWidth={2} strokeLinejoin="round" />
            {/* A zero-length stroke with a round cap is a dot, so one path draws them all. */}
            <Path
              d={dots.map(({ x, y }) => `M${x},${y}h0.01`).join('')}
              stroke={stroke}
              strokeWidth={2 * r}
              strokeLinecap="round"
            />
            {picked && (
              <Circle
                cx={picked.x}
                cy={picked.y}
                r={5.5}
                fill={colours.accent}
                stroke={stroke}
                strokeWidth={2}
              />
            )}
          </Svg>
          {periodTicks.map((tick) => (
            <ChartLabel key={tick.left} {...tick} middle={plot.bottom + 16} />
          ))}
          {levels.map(({ label: text, labelY }, index) => (
            <ChartLabel
              key={index}
              text={text}
              left={plot.right + LEADER_WIDTH}
              width={width - plot.right - LEADER_WIDTH}
              middle={labelY}
              align="left"
              tone="ink"
            />
          ))}
        </View>
        {picked && (
          <Scrubber
            label={label}
            stops={dots.map(({ x }) => x)}
            selected={dots.indexOf(picked)}
            valueText={`${picked.point.label}: ${format(picked.value)}`}
            onSelect={(stop) => setPickedLabel(dots[stop]?.point.label)}
          />
        )}
      </View>
    </Column>
  );
}
