import { type ReactElement, useState } from 'react';
import { type Control, useWatch } from 'react-hook-form';

import { attemptsAt, latestPaperYear } from '@/domain/exams/papers';
import { FIRST_YEAR } from '@/domain/fit/schema';
import { activeSubjects } from '@/domain/subjects/subjects';
import { useT } from '@/i18n';
import { SchoolPicker } from '@/parts/school-picker';
import { SubjectPicker } from '@/parts/subject-picker';
import { useToday } from '@/store/use-clock';
import { useData } from '@/store/use-data';
import { Chip, ChipGroup } from '@/ui/chips';
import { TextField } from '@/ui/field';
import { FormCheck, FormControl, FormText } from '@/ui/form/fields';
import { Card, Column } from '@/ui/layout';
import { Segmented } from '@/ui/segmented';

import { PaperOptions } from './paper-options';
import type { PaperValues } from './paper-values';

const KINDS = ['mock', 'past'] as const;
const COMMON_COUNTS = ['20', '25', '30', '40', '50', '60'];
const RECENT_YEARS = 6;

interface Props {
  control: Control<PaperValues>;
}

function PastPaperFields({ control }: Props): ReactElement {
  const t = useT();
  const latest = latestPaperYear(useToday());
  const [schoolId, year] = useWatch({ control, name: ['schoolId', 'year'] });
  const [allYears, setAllYears] = useState(year !== null && year <= latest - RECENT_YEARS);
  const sat = useData((data) => (schoolId && year ? attemptsAt(data.examRecords, schoolId, year).length : 0));
  const years = Array.from(
    { length: allYears ? latest - FIRST_YEAR + 1 : RECENT_YEARS },
    (_, back) => latest - back,
  );

  return (
    <>
      <FormControl control={control} name="schoolId" label={t('review.school')}>
        {(value, onChange) => <SchoolPicker value={value} onChange={onChange} />}
      </FormControl>
      <FormControl
        control={control}
        name="year"
        label={t('review.year')}
        hint={sat > 0 ? t('review.attempt', { attempt: sat + 1 }) : undefined}
      >
        {(value, onChange) => (
          <ChipGroup
            label={t('review.year')}
            options={years.map((option) => ({ value: option, label: String(option) }))}
            value={value}
            onChange={onChange}
          >
            {!allYears && <Chip label={t('review.earlierYears')} onPress={() => setAllYears(true)} />}
          </ChipGroup>
        )}
      </FormControl>
    </>
  );
}

function CountPicker({
  value,
  onChange,
}: {
  value: string;
  onChange: (typed: string) => void;
}): ReactElement {
  const t = useT();
  const [typing, setTyping] = useState(!COMMON_COUNTS.includes(value));
  return (
    <Column gap="xs">
      <ChipGroup
        label={t('review.questionCount')}
        options={COMMON_COUNTS.map((count) => ({ value: count, label: count }))}
        value={value}
        onChange={onChange}
      >
        {!typing && <Chip label={t('review.otherCount')} onPress={() => setTyping(true)} />}
      </ChipGroup>
      {typing && (
        <TextField
          hideLabel
          autoFocus
          selectTextOnFocus
          label={t('review.typedCount')}
          inputMode="numeric"
          value={value}
          onChangeText={onChange}
        />
      )}
    </Column>
  );
}

/** `refusals` counts refused attempts to go on: each reopens the options, where the cause may be. */
export function PaperStep({ control, refusals }: Props & { refusals: number }): ReactElement {
  const t = useT();
  const kind = useWatch({ control, name: 'kind' });
  const severalSubjects = useData(activeSubjects).length > 1;
  return (
    <Card gap="lg">
      <FormControl hideLabel control={control} name="kind" label={t('review.kind')}>
        {(value, onChange) => (
          <Segmented
            label={t('review.kind')}
            options={KINDS.map((option) => ({ value: option, label: t(`review.${option}`) }))}
            value={value}
            onChange={onChange}
          />
        )}
      </FormControl>
      {kind === 'past' ? (
        <PastPaperFields control={control} />
      ) : (
        <FormText
          control={control}
          name="name"
          label={t('review.name')}
          placeholder={t('review.nameExample')}
        />
      )}
      <Column gap="none">
        <FormControl control={control} name="subjectId" label={t('common.subject')}>
          {(value, onChange) => <SubjectPicker value={value} onChange={onChange} />}
        </FormControl>
        {severalSubjects && (
          <FormCheck control={control} name="mixed" label={t('review.mixed')} hint={t('review.mixedHint')} />
        )}
      </Column>
      <FormControl control={control} name="questionCount" label={t('review.questionCount')}>
        {(value, onChange) => <CountPicker value={value} onChange={onChange} />}
      </FormControl>
      <PaperOptions key={refusals} control={control} />
    </Card>
  );
}
