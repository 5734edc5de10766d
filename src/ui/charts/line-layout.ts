import { scaleLinear } from 'd3-scale';
import { line } from 'd3-shape';

import { LABEL_HEIGHT, labelsThatFit, labelWidth, type PlacedLabel, spreadApart } from './axis';

/** One of a row of evenly spaced periods. */
interface LinePoint {
  /** Its full name, which no other point has. */
  readonly label: string;
  /** Its short name, for the axis. */
  readonly tick: string;
  /** Null leaves a gap in the line. */
  readonly value: number | null;
  readonly detail?: string;
}

/** A named level to compare the line with. */
export interface Guide {
  readonly label: string;
  readonly value: number;
  readonly colour: string;
}

export interface LineData {
  points: readonly LinePoint[];
  guides?: readonly Guide[];
  format: (value: number) => string;
  /** The values that are possible. The axis shows the part of them that is in use. */
  limits?: readonly [number, number];
  height?: number;
}

interface LineLayout {
  readonly height: number;
  readonly plot: {
    readonly left: number;
    readonly right: number;
    readonly top: number;
    readonly bottom: number;
  };
  readonly path: string;
  readonly dotRadius: number;
  readonly dots: readonly {
    readonly point: LinePoint;
    readonly value: number;
    readonly x: number;
    readonly y: number;
  }[];
  readonly valueTicks: readonly { readonly text: string; readonly y: number }[];
  readonly periodTicks: readonly PlacedLabel[];
  readonly levels: readonly (Guide & { readonly y: number; readonly labelY: number })[];
}

export const LEADER_WIDTH = 10;
const TOP = 8;
const AXIS_HEIGHT = 24;
const INSET = 8;
const ROOM_PER_GUIDE = LABEL_HEIGHT + 6;

export function layOutLine(
  { points, guides = [], format, limits: [min, max] = [0, 100], height: wanted = 190 }: LineData,
  width: number,
): LineLayout {
  const height = Math.max(wanted, TOP + guides.length * ROOM_PER_GUIDE + AXIS_HEIGHT);
  const bottom = height - AXIS_HEIGHT;
  const values = [...points, ...guides].flatMap(({ value }) => value ?? []);
  const margin = (max - min) / 25;
  const y = scaleLinear()
    .domain(
      values.length > 0
        ? [Math.max(min, Math.min(...values) - margin), Math.min(max, Math.max(...values) + margin)]
        : [min, max],
    )
    .nice(4)
    .range([bottom, TOP]);
  const valueTicks = y.ticks(4).map((value) => ({ text: format(value), y: y(value) }));

  const left = Math.max(...valueTicks.map(({ text }) => labelWidth(text))) + 4;
  const gutter = Math.max(0, ...guides.map(({ label }) => LEADER_WIDTH + labelWidth(label)));
  const right = width - Math.min(gutter, width * 0.28);
  const x = scaleLinear([0, points.length - 1], [left + INSET, right - INSET]);

  const descending = [...guides].sort((a, b) => b.value - a.value);
  const labelYs = spreadApart(
    descending.map(({ value }) => y(value)),
    [TOP, bottom],
  );
  return {
    height,
    plot: { left, right, top: TOP, bottom },
    path:
      line<LinePoint>(
        (_, index) => x(index),
        ({ value }) => y(value ?? min),
      ).defined(({ value }) => value !== null)(points) ?? '',
    dotRadius: Math.max(2, Math.min(3.5, (right - left) / points.length / 2.5)),
    dots: points.flatMap((point, index) =>
      point.value === null ? [] : [{ point, value: point.value, x: x(index), y: y(point.value) }],
    ),
    valueTicks,
    periodTicks: labelsThatFit(
      points.map(({ tick }) => tick),
      x,
      [0, width],
    ),
    levels: descending.map((guide, index) => ({
      ...guide,
      y: y(guide.value),
      labelY: labelYs[index] ?? bottom,
    })),
  };
}
