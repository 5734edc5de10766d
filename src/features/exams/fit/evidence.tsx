import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';

import type { ExamRecord } from '@/domain/exams/schema';
import { meanPercent } from '@/domain/fit/mock-reading';
import type { ComputedReading, MockReading, PaperReading, PercentileReading } from '@/domain/fit/reading';
import { zDigits, zText } from '@/domain/fit/z-score';
import { joined } from '@/domain/joined';
import { useT } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { openOrTell } from '@/parts/open-or-tell';
import { useReferenceWords } from '@/parts/reference-words';
import { openPage } from '@/platform/browser';
import { Button } from '@/ui/button';
import { Column, Row, Rule } from '@/ui/layout';
import { Text } from '@/ui/text';

import { useFitWords } from './fit-words';

function ExamLine({ exam, figure }: { exam: ExamRecord; figure: string }): ReactElement {
  const date = useFormats().fullDay(exam.date);
  return (
    <Row spread>
      <Column grow>
        <Text variant="caption">{joined([date, exam.name])}</Text>
      </Column>
      <Text variant="label">{figure}</Text>
    </Row>
  );
}

function Note({ children }: { children: string }): ReactElement {
  return (
    <Text variant="caption" tone="muted">
      {children}
    </Text>
  );
}

function MockEvidence({
  reading: { parts, reference, score, value },
}: {
  reading: MockReading;
}): ReactElement {
  const t = useT();
  const { number } = useFormats();
  const words = useFitWords();
  const figures = useReferenceWords().figures(reference);
  return (
    <>
      {parts.map((part) => (
        <Column key={part.subjectId} gap="xs">
          {part.subjectId !== null && (
            <Text variant="label">
              {t('exams.fit.part', {
                name: words.subject(part.subjectId),
                mean: number(meanPercent(part), 1),
                share: number(part.share * 100, 1),
              })}
            </Text>
          )}
          {part.results.map((result) => (
            <ExamLine
              key={result.exam.id}
              exam={result.exam}
              figure={`${number(result.score)} / ${number(result.max)}`}
            />
          ))}
        </Column>
      ))}
      <Note>{`${t('common.admissionYear', { year: reference.year })}: ${figures}`}</Note>
      <Note>{`(${number(score)} − ${number(reference.meanScore)}) ÷ ${number(reference.sdScore)} = ${zDigits(value)}`}</Note>
    </>
  );
}

function PaperEvidence({ reading }: { reading: PaperReading }): ReactElement {
  const t = useT();
  const { number } = useFormats();
  const words = useReferenceWords();
  return (
    <>
      {reading.attempts.map(({ exam, reference, z }) => (
        <Column key={exam.id} gap="none">
          <Text variant="label">
            {joined([t('exams.fit.paperOf', { year: exam.year }), reading.count > 1 && zText(z)])}
          </Text>
          <ExamLine exam={exam} figure={`${number(exam.score)} / ${number(exam.maxScore)}`} />
          <Note>{`${t('common.admissionYear', { year: reference.year })}: ${words.figures(reference)}`}</Note>
        </Column>
      ))}
    </>
  );
}

function PercentileEvidence({ reading: { exams, line } }: { reading: PercentileReading }): ReactElement {
  const t = useT();
  return (
    <>
      <Column gap="xs">
        {exams.map((exam) => (
          <ExamLine key={exam.id} exam={exam} figure={String(exam.percentile)} />
        ))}
      </Column>
      {line.origin === 'catalogue' && (
        <Note>
          {t('exams.fit.publishedLine', {
            track: t(`common.tracks.${line.track}`),
            stream: t(`common.streams.${line.stream}`),
          })}
        </Note>
      )}
      <Note>{t('exams.fit.otherScale')}</Note>
      {line.origin === 'catalogue' && (
        <Row>
          <Button
            small
            icon={ExternalLink}
            label={t('exams.fit.source')}
            onPress={() => openOrTell(openPage(line.source.url))}
          />
        </Row>
      )}
    </>
  );
}

/** The exams, the year and the source behind a figure. */
export function Evidence({ reading }: { reading: ComputedReading }): ReactElement {
  return (
    <>
      <Rule />
      {reading.kind === 'mocks' && <MockEvidence reading={reading} />}
      {reading.kind === 'papers' && <PaperEvidence reading={reading} />}
      {reading.kind === 'percentile' && <PercentileEvidence reading={reading} />}
    </>
  );
}
