import { type ReactElement, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { admissionCycle } from '@/domain/day';
import { deleteYearlyStat, saveYearlyStat } from '@/domain/fit/changes';
import { estimateSd } from '@/domain/fit/references';
import type { YearlyStat } from '@/domain/fit/schema';
import { readNumber } from '@/domain/numbers';
import { isProblem, type Problem } from '@/domain/problem';
import type { TargetSchool } from '@/domain/targets/schema';
import { useT } from '@/i18n';
import { commit, commitOrTell } from '@/store/commit';
import { useToday } from '@/store/use-clock';
import { useSchoolIdentity } from '@/store/use-school-identity';
import { Button } from '@/ui/button';
import { Disclosure } from '@/ui/disclosure';
import { FormNumber } from '@/ui/form/fields';
import { FormSheet } from '@/ui/form/form-sheet';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';

/** Null until both figures are there. */
function estimateFrom(typedMean: string, typedCutOff: string): number | Problem | null {
  const [mean, cutOff] = [readNumber(typedMean), readNumber(typedCutOff)];
  if (mean === null || cutOff === null || Number.isNaN(mean)) return null;
  return estimateSd(mean, cutOff);
}

interface Props {
  target: TargetSchool;
  /** The year to edit. A catalogue year is saved as the student's own. */
  stat?: YearlyStat;
  onClose: () => void;
}

/** One year's mean, SD and maximum. */
export function ReferenceForm({ target, stat, onClose }: Props): ReactElement {
  const t = useT();
  const { shortName } = useSchoolIdentity()(target);
  const cycle = admissionCycle(useToday());
  const earliest = Math.min(cycle, ...target.yearlyStats.map(({ year }) => year));
  const form = useForm({
    defaultValues: {
      year: String(stat?.year ?? earliest - 1),
      meanScore: String(stat?.meanScore ?? ''),
      sdScore: String(stat?.sdScore ?? ''),
      cutOff: '',
      maxScore: String(stat?.maxScore ?? target.yearlyStats.at(-1)?.maxScore ?? 100),
    },
  });
  const { control } = form;
  const [mean, sd, cutOff] = useWatch({ control, name: ['meanScore', 'sdScore', 'cutOff'] });
  const offer = estimateFrom(mean, cutOff);
  const [estimate, setEstimate] = useState(stat?.sdEstimated ? stat.sdScore : null);
  const sdEstimated = estimate !== null && estimate === readNumber(sd);
  const own = target.yearlyStats.find(({ year }) => year === stat?.year);

  return (
    <FormSheet
      title={t('exams.references.figuresOf', { name: shortName })}
      form={form}
      onClose={onClose}
      onSave={(values) => {
        // A cut-off typed beside an empty SD is meant to be used, whether or not the offer was tapped.
        const fallback = readNumber(values.sdScore) === null ? offer : null;
        if (isProblem(fallback)) return fallback;
        const draft = {
          year: readNumber(values.year),
          meanScore: readNumber(values.meanScore),
          sdScore: fallback ?? readNumber(values.sdScore),
          maxScore: readNumber(values.maxScore),
          ...((sdEstimated || fallback !== null) && { sdEstimated: true }),
        };
        return commit(saveYearlyStat(target.id, draft, own?.year), t('common.saved'));
      }}
      onDelete={
        own && (() => commitOrTell(deleteYearlyStat(target.id, own.year), t('common.deleted')) && onClose())
      }
    >
      <Text tone="muted">{t('exams.references.admittedOnly')}</Text>
      <Row wrap>
        <FormNumber grow control={control} name="year" inputMode="numeric" label={t('exams.form.year')} />
        <FormNumber grow control={control} name="maxScore" label={t('exams.form.max')} />
      </Row>
      <Row wrap>
        <FormNumber grow control={control} name="meanScore" label={t('exams.references.mean')} />
        <FormNumber
          grow
          control={control}
          savesOnEnter
          name="sdScore"
          label={t('exams.references.sd')}
          hint={t(sdEstimated ? 'exams.references.isEstimate' : 'exams.references.sdOptional')}
        />
      </Row>
      <Disclosure label={t('exams.references.noSd')} startOpen={stat !== undefined && !stat.sdScore}>
        <FormNumber
          control={control}
          name="cutOff"
          label={t('exams.references.cutOff')}
          hint={t('exams.references.cutOffHint')}
        />
        {typeof offer === 'number' && (
          <Button
            label={t('exams.references.useEstimate', { sd: offer })}
            onPress={() => {
              setEstimate(offer);
              form.setValue('sdScore', String(offer), { shouldDirty: true });
            }}
          />
        )}
      </Disclosure>
    </FormSheet>
  );
}
