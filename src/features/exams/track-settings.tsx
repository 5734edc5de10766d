import type { ReactElement } from 'react';

import { type Profile } from '@/domain/fit/lines';
import { STREAMS, TRACKS } from '@/domain/fit/schema';
import { changeSettings } from '@/domain/settings/settings';
import { useT } from '@/i18n';
import { commitOrTell } from '@/store/commit';
import { useStudentProfile } from '@/store/use-fits';
import { ChipGroup } from '@/ui/chips';
import { Field } from '@/ui/field';
import { Card, Row, Section } from '@/ui/layout';

export function ProfileChips({
  value,
  onChange,
}: {
  value: Profile;
  onChange: (value: Profile) => void;
}): ReactElement {
  const t = useT();
  return (
    <Row wrap gap="lg">
      <Field label={t('exams.profile.track')}>
        <ChipGroup
          label={t('exams.profile.track')}
          options={TRACKS.map((track) => ({ value: track, label: t(`common.tracks.${track}`) }))}
          value={value.track}
          onChange={(track) => onChange({ ...value, track })}
        />
      </Field>
      <Field label={t('exams.profile.stream')}>
        <ChipGroup
          label={t('exams.profile.stream')}
          options={STREAMS.map((stream) => ({ value: stream, label: t(`common.streams.${stream}`) }))}
          value={value.stream}
          onChange={(stream) => onChange({ ...value, stream })}
        />
      </Field>
    </Row>
  );
}

/** The student's track and stream, saved as they are tapped. */
export function StudentProfile(): ReactElement {
  const t = useT();
  return (
    <ProfileChips
      value={useStudentProfile()}
      onChange={(profile) => commitOrTell(changeSettings(profile), t('common.saved'))}
    />
  );
}

export function TrackSettings(): ReactElement {
  const t = useT();
  return (
    <Section title={t('exams.profile.title')} caption={t('exams.profile.why')}>
      <Card>
        <StudentProfile />
      </Card>
    </Section>
  );
}
