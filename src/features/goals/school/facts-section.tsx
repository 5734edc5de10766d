import type { ReactElement } from 'react';

import { TRACKS } from '@/domain/fit/schema';
import type { DatedNote } from '@/domain/schools/school';
import type { TargetFacts } from '@/domain/targets/list';
import { useLanguage, useT } from '@/i18n';
import { useSetting } from '@/store/use-data';
import { useTargetIdentity } from '@/store/use-school-identity';
import { Card, Column, Section } from '@/ui/layout';
import { Text } from '@/ui/text';

function Fact({ label, text, small }: { label: string; text: string; small?: boolean }): ReactElement {
  return (
    <Column gap="xs">
      <Text variant="label" tone="muted">
        {label}
      </Text>
      <Text selectable variant={small ? 'caption' : 'body'}>
        {text}
      </Text>
    </Column>
  );
}

/** The student's own note, else the catalogue's under its 학년도. */
function SchoolFact({ own, note }: { own: string; note: DatedNote | null | undefined }): ReactElement | null {
  const t = useT();
  const language = useLanguage();
  if (own) return <Fact label={t('goals.school.ownNote')} text={own} />;
  return note ? <Fact label={t('common.admissionYear', { year: note.year })} text={note[language]} /> : null;
}

export function FactsSection({ target }: { target: TargetFacts }): ReactElement {
  const t = useT();
  const { school } = useTargetIdentity(target);
  const ownTrack = useSetting('track');
  return (
    <>
      {Boolean(target.selection || school?.selection) && (
        <Section title={t('goals.school.selection')}>
          <Card>
            <SchoolFact own={target.selection} note={school?.selection} />
          </Card>
        </Section>
      )}
      <Section title={t('goals.school.eligibility')}>
        <Card gap="lg">
          <SchoolFact own={target.eligibility} note={school?.eligibility} />
          {TRACKS.filter((track) => (target.track ?? ownTrack ?? track) === track).map((track) => (
            <Fact
              small
              key={track}
              label={t(`goals.school.${track}Title`)}
              text={t(`goals.school.${track}`)}
            />
          ))}
          <Text variant="caption" tone="muted">
            {t('goals.school.extraConditions')}
          </Text>
        </Card>
      </Section>
    </>
  );
}
