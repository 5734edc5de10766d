import type { ReactElement } from 'react';

import { allSubjects } from '@/domain/subjects/subjects';
import { useT } from '@/i18n';
import { useData } from '@/store/use-data';
import { ChipGroup } from '@/ui/chips';

interface Props {
  value: string | null;
  onChange: (subjectId: string | null) => void;
  /** The name of the choice that is no one subject. */
  allLabel?: string;
  label?: string;
}

export function SubjectFilter({ value, onChange, allLabel, label }: Props): ReactElement {
  const t = useT();
  const subjects = useData(allSubjects);
  return (
    <ChipGroup
      oneLine
      label={label ?? t('mistakes.bySubject')}
      options={[
        { value: null, label: allLabel ?? t('common.all') },
        ...subjects.map(({ id, name, colour }) => ({ value: id, label: name, colour })),
      ]}
      value={value}
      onChange={onChange}
    />
  );
}
