import { memo, type ReactElement } from 'react';

import { PERCENTILE_LINES } from '@/catalogue/percentile-lines';
import { mockEvidence } from '@/domain/fit/evidence';
import { appliesTo, awaitsProfile, placeInBand } from '@/domain/fit/lines';
import { recentPercentile } from '@/domain/fit/percentile-reading';
import { useLanguage, useT } from '@/i18n';
import { useReferenceWords } from '@/parts/reference-words';
import { useData } from '@/store/use-data';
import { useStudentProfile } from '@/store/use-fits';
import { Disclosure } from '@/ui/disclosure';
import { Card, Column, Row } from '@/ui/layout';
import { Badge } from '@/ui/marks';
import { Text } from '@/ui/text';

import { StudentProfile } from '../track-settings';

function useRecentPercentile(): number | null {
  return useData((data) => recentPercentile(mockEvidence(data.examRecords)));
}

/** True while the student has a percentile, and only their track or stream keeps it from being compared. */
export function useAwaitsProfile(): boolean {
  const profile = useStudentProfile();
  return (
    useRecentPercentile() !== null && PERCENTILE_LINES.bands.some((band) => awaitsProfile(profile, band))
  );
}

/** The published ranges for groups of schools, once the student has a percentile to hold against them. */
export const PublishedBands = memo(function PublishedBands({
  startOpen,
}: {
  startOpen: boolean;
}): ReactElement | null {
  const t = useT();
  const language = useLanguage();
  const words = useReferenceWords();
  const profile = useStudentProfile();
  const percentile = useRecentPercentile();
  const asks = useAwaitsProfile();
  const { bands, source } = PERCENTILE_LINES;

  if (percentile === null) return null;
  if (asks) {
    return (
      <Card>
        <Text>{t('exams.profile.ask')}</Text>
        <StudentProfile />
      </Card>
    );
  }
  const own = bands.filter((band) => appliesTo(profile, band));
  if (own.length === 0) {
    return (
      <Text variant="caption" tone="muted">
        {t('exams.fit.bands.none')}
      </Text>
    );
  }
  return (
    <Disclosure label={t('exams.fit.bands.title', { percentile })} startOpen={startOpen}>
      <Card gap="sm">
        {own.map((band) => (
          <Row key={band.name.en} spread>
            <Column grow>
              <Text variant="caption">{band.name[language]}</Text>
            </Column>
            <Text variant="label">
              {band.from === band.to
                ? band.from
                : t('exams.fit.bands.range', { from: band.from, to: band.to })}
            </Text>
            <Badge label={t(`exams.fit.bands.${placeInBand(percentile, band)}`)} />
          </Row>
        ))}
        <Text variant="caption" tone="muted">
          {t('exams.fit.bands.source', { publisher: words.publisher(source) })}
        </Text>
      </Card>
    </Disclosure>
  );
});
