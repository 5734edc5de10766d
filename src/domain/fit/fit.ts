import type { Data } from '../data/data';
import type { Day } from '../day';
import { papersBySchool } from '../exams/papers';
import { mockEvidence } from './evidence';
import { mockReading } from './mock-reading';
import { paperReading } from './paper-reading';
import { percentileReading } from './percentile-reading';
import { bandOf, type ComputedReading, isComputed, type Reading } from './reading';
import { type Yardstick, type YardstickInput, yardsticksOf } from './yardsticks';

export interface FitInput extends YardstickInput, Pick<Data, 'examRecords'> {
  readonly today: Day;
}

export interface Fit extends Yardstick {
  /** Mocks, the school's own papers, percentile. */
  readonly readings: readonly [Reading, Reading, Reading];
  /** The first reading that can be computed. */
  readonly headline: ComputedReading | null;
  /** The other computed readings that fall in another band. */
  readonly dissent: readonly ComputedReading[];
}

function fitOf(yardstick: Yardstick, { examRecords, today }: FitInput): Fit {
  const { schoolKey: key, target, references } = yardstick;
  const evidence = mockEvidence(examRecords);
  const readings = [
    mockReading(evidence, target?.weights ?? {}, references, today),
    paperReading(papersBySchool(examRecords).get(key), references, today),
    percentileReading(evidence, yardstick, today),
  ] as const;
  const [headline = null, ...others] = readings.filter(
    (reading): reading is typeof reading & ComputedReading => isComputed(reading),
  );
  return {
    ...yardstick,
    readings,
    headline,
    dissent: others.filter((other) => headline !== null && bandOf(other) !== bandOf(headline)),
  };
}

/** By band. Within one, z and Δz are on different scales, so each is ranked among its own kind. */
function byStanding({ headline: a }: Fit, { headline: b }: Fit): number {
  if (!a || !b) return Number(!a) - Number(!b);
  return (
    bandOf(b) - bandOf(a) ||
    Number(a.kind === 'percentile') - Number(b.kind === 'percentile') ||
    b.value - a.value
  );
}

/** Every target, and every other school that has a reference. The best standing comes first. */
export function rankedFits(input: FitInput): Fit[] {
  return yardsticksOf(input)
    .map((yardstick) => fitOf(yardstick, input))
    .filter(({ target, headline, line }) => target !== null || headline !== null || line?.origin === 'own')
    .sort(byStanding);
}
