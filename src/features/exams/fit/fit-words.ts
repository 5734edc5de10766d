import { rowById } from '@/domain/data/table';
import type { Fit } from '@/domain/fit/fit';
import { bandOf, type Caveat, type ComputedReading, type Need } from '@/domain/fit/reading';
import { zText } from '@/domain/fit/z-score';
import { joined } from '@/domain/joined';
import { useT } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { useReferenceWords } from '@/parts/reference-words';
import { useData } from '@/store/use-data';

interface FitWords {
  /** What the figure is made of. */
  basis: (reading: ComputedReading) => string;
  /** What it takes to reach the next label. */
  next(reading: ComputedReading): string | null;
  /** The line under a school's headline. */
  gist(reading: ComputedReading): string | null;
  agreeing: (reading: ComputedReading) => string;
  dissenting: (reading: ComputedReading) => string;
  caveats(reading: ComputedReading, except?: Caveat['what']): string[];
  disagreement(fit: Fit): string;
  need(need: Need): string;
  subject(id: string): string;
}

export function useFitWords(): FitWords {
  const t = useT();
  const { number } = useFormats();
  const references = useReferenceWords();
  const subjects = useData((data) => data.subjects);
  const subject = (id: string): string => rowById(subjects, id)?.name ?? id;
  const labelOf = ({ label }: ComputedReading): string => t(`exams.fit.labels.${label}`);
  const verdict = (reading: ComputedReading): string =>
    `${zText(reading.value, reading.scale)}, ${labelOf(reading)}`;
  const next = (reading: ComputedReading): string | null => {
    const band = reading.scale.labels[bandOf(reading) + 1];
    if (!band) return null;
    const label = t(`exams.fit.labels.${band}`);
    if (reading.kind === 'percentile') {
      const percentile = reading.percentileForNext;
      return percentile === null
        ? null
        : t(`exams.fit.percentileTo.${band === 'above' ? band : 'near'}`, { percentile });
    }
    return reading.pointsToNext === null
      ? null
      : t('exams.fit.pointsTo', { count: reading.pointsToNext, label });
  };

  return {
    subject,
    next,
    gist: (reading) => (reading.kind === 'percentile' ? references.lineSource(reading.line) : next(reading)),
    agreeing: (reading) => `${t(`exams.fit.readings.${reading.kind}`)}: ${verdict(reading)}`,
    dissenting: (reading) => `${t(`exams.fit.dissenting.${reading.kind}`)}: ${verdict(reading)}`,

    caveats: ({ caveats, kind, count }, except) =>
      caveats
        .filter(({ what }) => what !== except)
        .map(({ what, ...figures }) =>
          what === 'thin' || what === 'staleScores'
            ? t(`exams.fit.${what}.${kind === 'papers' ? kind : 'mocks'}`, { count, ...figures })
            : t(`exams.fit.caveats.${what}`, { replace: figures }),
        ),

    basis: (reading) => {
      const { count } = reading;
      if (reading.kind === 'papers') return t('exams.fit.basis.papers', { count });
      if (reading.kind === 'percentile') {
        return joined([
          t('exams.fit.basis.percentile', { count, percentile: reading.percentile }),
          references.line(reading.line),
        ]);
      }
      const { maxScore, year } = reading.reference;
      return joined([
        t('exams.fit.basis.mocks', { count, score: number(reading.score, 1), max: number(maxScore) }),
        t('exams.fit.basis.figures', { year }),
      ]);
    },

    disagreement: ({ headline, dissent }) =>
      headline && dissent.length > 0
        ? t('exams.fit.disagree', {
            views: [headline, ...dissent]
              .map((reading) => t(`exams.fit.says.${reading.kind}`, { label: labelOf(reading) }))
              .join(', '),
          })
        : '',

    need: (need) => {
      if (need.what === 'subject') return t('exams.fit.needs.subject', { name: subject(need.subjectId) });
      if (need.what !== 'sd') return t(`exams.fit.needs.${need.what}`);
      const { gap, reference } = need;
      const lack = t('exams.fit.needs.sd');
      if (gap === null) return lack;
      const side = gap === 0 ? 'level' : gap > 0 ? 'over' : 'under';
      return `${t(`exams.fit.gap.${side}`, { count: Number(Math.abs(gap).toFixed(2)), year: reference.year })} ${lack}`;
    },
  };
}
