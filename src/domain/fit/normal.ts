import quantile from '@stdlib/stats-base-dists-normal-quantile';
import { bisector, range } from 'd3-array';

/** Φ⁻¹ of a percentile, which is held within 0.1-99.9 because the ends are infinite. */
export function zOfPercentile(percentile: number): number {
  return quantile(Math.min(99.9, Math.max(0.1, percentile)) / 100, 0, 1);
}

// Percentiles are reported in tenths, so the way back from z is a search among these.
const PERCENTILES = range(1, 1000).map((tenths) => tenths / 10);
const search = bisector(zOfPercentile);

export function nearestPercentile(z: number): number {
  return (search.center(PERCENTILES, z) + 1) / 10;
}

/** The lowest percentile past this z, if there is one. */
export function percentileOver(z: number): number | null {
  return PERCENTILES[search.right(PERCENTILES, z)] ?? null;
}
