import { numberFor } from '@/domain/fields';
import type { Line, LineSource } from '@/domain/fit/lines';
import type { Reference } from '@/domain/fit/references';
import { allSubjects } from '@/domain/subjects/subjects';
import type { TargetSchool } from '@/domain/targets/schema';
import { joined } from '@/domain/joined';
import { useLanguage, useT } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { useData } from '@/store/use-data';

interface ReferenceWords {
  figures(reference: Reference): string;
  publisher(source: LineSource): string;
  lineSource(line: Line): string;
  line(line: Line): string;
  weights(target: TargetSchool): string;
}

/** Wherever a reference is shown, it says where it is from. */
export function useReferenceWords(): ReferenceWords {
  const t = useT();
  const { number } = useFormats();
  const language = useLanguage();
  const subjects = useData(allSubjects);
  const publisher = ({ academy, firstYear, lastYear }: LineSource): string =>
    t('exams.references.publisher', { academy: academy[language], firstYear, lastYear });

  const lineSource = (line: Line): string =>
    line.origin === 'own' ? line.source || t('exams.references.origins.own') : publisher(line.source);

  return {
    publisher,
    lineSource,
    figures: ({ meanScore, sdScore, maxScore, sdEstimated, source }) =>
      joined([
        t('exams.references.meanOutOf', { mean: number(meanScore), max: number(maxScore) }),
        sdScore === null
          ? t('exams.references.sdMissing')
          : t(sdEstimated ? 'exams.references.sdEstimated' : 'exams.references.sdIs', {
              sd: number(sdScore),
            }),
        t(`exams.references.origins.${source}`),
      ]),
    line: (line) =>
      t('exams.references.lineFrom', {
        percentile: number(line.percentile),
        source: lineSource(line),
      }),
    weights: ({ weights }) =>
      subjects
        .flatMap(({ id, name }) => {
          const weight = numberFor(weights, id);
          return weight ? `${name} ${number(weight)}` : [];
        })
        .join(' : '),
  };
}
