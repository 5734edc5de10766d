import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';

import type { Problem } from '@/domain/problem';
import { addSubject, allSubjects } from '@/domain/subjects/subjects';
import { useT } from '@/i18n';
import { newId } from '@/platform/ids';
import { commit } from '@/store/commit';
import { useData } from '@/store/use-data';
import { Chip, ChipGroup } from '@/ui/chips';
import { Column } from '@/ui/layout';
import { QuickAdd } from '@/ui/quick-add';

interface Props {
  value: string | null;
  onChange: (subjectId: string) => void;
  oneLine?: boolean;
}

/** Chips for the subjects in use, and a way to make one in place. */
export function SubjectPicker({ value, onChange, oneLine }: Props): ReactElement {
  const t = useT();
  const subjects = useData(allSubjects).filter(({ id, archived }) => !archived || id === value);
  const [adding, setAdding] = useState(false);

  const add = (name: string): Problem | null => {
    const id = newId();
    const problem = commit(addSubject(id, name));
    if (problem) return problem;
    setAdding(false);
    onChange(id);
    return null;
  };

  return (
    <Column gap="xs">
      <ChipGroup
        label={t('common.subject')}
        options={subjects.map(({ id, name, colour }) => ({ value: id, label: name, colour }))}
        value={value}
        onChange={onChange}
        oneLine={oneLine}
      >
        <Chip icon={Plus} label={t('common.newSubject')} onPress={() => setAdding(!adding)} />
      </ChipGroup>
      {adding && <QuickAdd autoFocus label={t('common.subjectName')} onAdd={add} />}
    </Column>
  );
}
