import type { ReactElement } from 'react';

import type { Fit } from '@/domain/fit/fit';
import { isComputed, type Reading } from '@/domain/fit/reading';
import { zText } from '@/domain/fit/z-score';
import { joined } from '@/domain/joined';
import { useT } from '@/i18n';
import { FitBadge } from '@/parts/fit-badge';
import { ReferenceList } from '@/parts/reference-list';
import { useSchoolIdentity } from '@/store/use-school-identity';
import { Callout } from '@/ui/callout';
import { Card, Column, Row, Section } from '@/ui/layout';
import { Highlight } from '@/ui/marks';
import { Sheet } from '@/ui/sheet';
import { Heading, Text } from '@/ui/text';

import { BandKey, BandPlot } from './band-plot';
import { Evidence } from './evidence';
import { useFitWords } from './fit-words';
import { Needs } from './needs';

function ReadingCard({ fit, reading }: { fit: Fit; reading: Reading }): ReactElement {
  const t = useT();
  const words = useFitWords();
  const Figure = reading === fit.headline ? Highlight : Text;
  return (
    <Card>
      <Row spread wrap>
        <Heading level={3}>{t(`exams.fit.readings.${reading.kind}`)}</Heading>
        <FitBadge label={reading.label} />
      </Row>
      {isComputed(reading) ? (
        <>
          <Row spread wrap>
            <Figure variant="title">{zText(reading.value, reading.scale)}</Figure>
            <Text variant="label">{words.next(reading)}</Text>
          </Row>
          <Column gap="xs">
            <BandPlot reading={reading} />
            <BandKey scale={reading.scale} />
          </Column>
          <Column gap="none">
            <Text variant="caption">{words.basis(reading)}</Text>
            {reading.caveats.length > 0 && (
              <Text variant="caption" tone="caution">
                {words.caveats(reading).join('\n')}
              </Text>
            )}
          </Column>
          <Evidence reading={reading} />
        </>
      ) : (
        <Needs fit={fit} needs={reading.needs} figuresAskedAbove={reading.kind === 'papers'} />
      )}
    </Card>
  );
}

/** One school's three readings, each with its evidence or with what it lacks. */
export function FitSheet({ fit, onClose }: { fit: Fit; onClose: () => void }): ReactElement {
  const t = useT();
  const disagreement = useFitWords().disagreement(fit);
  const { name } = useSchoolIdentity()(fit.target ?? fit.schoolKey);
  const readings = [...fit.readings].sort((a, b) => Number(isComputed(b)) - Number(isComputed(a)));
  return (
    <Sheet title={joined([name, fit.target?.department])} onClose={onClose}>
      {disagreement !== '' && <Callout status="caution" text={disagreement} />}
      {readings.map((reading) => (
        <ReadingCard key={reading.kind} fit={fit} reading={reading} />
      ))}
      <Section title={t('exams.references.title')}>
        <ReferenceList fit={fit} />
      </Section>
      <Text variant="caption" tone="muted">
        {t('exams.fit.disclaimer')}
      </Text>
    </Sheet>
  );
}
