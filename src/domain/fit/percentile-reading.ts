import { sum } from 'd3-array';

import { perObject } from '../data/table';
import type { Day } from '../day';
import { exact } from '../numbers';
import { isOldYear, scoreCaveats } from './caveats';
import type { MockEvidence } from './evidence';

import { nearestPercentile, percentileOver, zOfPercentile } from './normal';
import type { MissingReading, Need, PercentileReading } from './reading';
import type { Yardstick } from './yardsticks';
import { LINE_SCALE } from './z-score';

const meanZ = perObject(
  ({ withPercentile: exams }: MockEvidence): number =>
    sum(exams, ({ percentile }) => (percentile === null ? null : zOfPercentile(percentile))) / exams.length,
);

/** The last three percentiles as one, averaged on the z scale. */
export const recentPercentile = perObject((evidence: MockEvidence): number | null =>
  evidence.withPercentile.length > 0 ? nearestPercentile(meanZ(evidence)) : null,
);

export function percentileReading(
  evidence: MockEvidence,
  { line, needsProfile }: Yardstick,
  today: Day,
): PercentileReading | MissingReading {
  const percentile = recentPercentile(evidence);
  if (percentile === null || line === null) {
    const needs: Need[] = percentile === null ? [{ what: 'percentile' }] : [];
    return {
      kind: 'percentile',
      label: null,
      needs: line ? needs : [...needs, { what: needsProfile ? 'profile' : 'line' }],
    };
  }

  const exams = evidence.withPercentile;
  const lineZ = zOfPercentile(line.percentile);
  const value = exact(meanZ(evidence) - lineZ);
  const label = LINE_SCALE.labelOf(value);
  const { threshold } = LINE_SCALE;
  const caveats = scoreCaveats([exams], today);
  if (line.origin === 'catalogue' && isOldYear(line.source.lastYear, today)) {
    caveats.push({ what: 'oldLine', year: line.source.lastYear });
  }
  return {
    kind: 'percentile',
    value,
    label,
    scale: LINE_SCALE,
    count: exams.length,
    exams,
    line,
    percentile,
    percentileForNext:
      label === 'above' ? null : percentileOver(lineZ + (label === 'near' ? threshold : -threshold)),
    caveats,
  };
}
