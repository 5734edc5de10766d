import { CELLS_PER_HOUR, type Cell, endOf, type Span } from './cells';

/** The part of a span that lies in one row of the grid. */
export interface Stroke {
  readonly row: number;
  readonly column: number;
  readonly cells: number;
}

export const GRID_ROWS = 24;

/** Lays a span over the grid that begins at the given cell, and leaves out what falls beyond it. */
export function strokesOf(span: Span, gridStart: Cell): Stroke[] {
  const from = Math.max(0, span.first - gridStart);
  const to = Math.min(GRID_ROWS * CELLS_PER_HOUR, endOf(span) - gridStart);
  const strokes: Stroke[] = [];
  for (let index = from; index < to;) {
    const column = index % CELLS_PER_HOUR;
    const cells = Math.min(CELLS_PER_HOUR - column, to - index);
    strokes.push({ row: Math.floor(index / CELLS_PER_HOUR), column, cells });
    index += cells;
  }
  return strokes;
}
