import { sum } from 'd3-array';

import type { Day } from '../day';
import { isOldYear, scoreCaveats } from './caveats';
import type { MockEvidence } from './evidence';
import type { Line } from './lines';
import { nearestPercentile, percentileOver, zOfPercentile } from './normal';
import type { MissingReading, Need, PercentileReading } from './reading';
import { exact, LINE_SCALE } from './z-score';

function meanZ({ withPercentile: exams }: MockEvidence): number {
  return (
    sum(exams, ({ percentile }) => (percentile === null ? null : zOfPercentile(percentile))) / exams.length
  );
}

/** The last three percentiles as one, averaged on the z scale. */
export function recentPercentile(evidence: MockEvidence): number | null {
  return evidence.withPercentile.length > 0 ? nearestPercentile(meanZ(evidence)) : null;
}

export function percentileReading(
  evidence: MockEvidence,
  line: Line | 'profile' | 'line',
  today: Day,
): PercentileReading | MissingReading {
  const percentile = recentPercentile(evidence);
  if (percentile === null || typeof line === 'string') {
    const needs: Need[] = percentile === null ? [{ what: 'percentile' }] : [];
    return {
      kind: 'percentile',
      label: null,
      needs: typeof line === 'string' ? [...needs, { what: line }] : needs,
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
