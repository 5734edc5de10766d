import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useShallow } from 'zustand/shallow';

import type { Day } from '@/domain/day';
import { optionalTitle, parse } from '@/domain/fields';
import { isProblem, type Problem } from '@/domain/problem';
import { areasNear, distinctAreas } from '@/domain/tasks/areas';
import { labelKey } from '@/domain/text';
import { useT } from '@/i18n';
import { useData } from '@/store/use-data';
import { Chip, ChipGroup } from '@/ui/chips';
import { Column } from '@/ui/layout';
import { QuickAdd } from '@/ui/quick-add';

interface Props {
  day: Day;
  value: string;
  onChange: (subArea: string) => void;
  oneLine?: boolean;
}

/** Chips for the sub-areas in use, and a way to name another. An area exists as long as a task has it. */
export function AreaPicker({ day, value, onChange, oneLine }: Props): ReactElement {
  const t = useT();
  const areas = distinctAreas([...useData(useShallow((data) => areasNear(data, day))), value]);
  const [naming, setNaming] = useState(false);
  const spelled = (name: string): string => areas.find((area) => labelKey(area) === labelKey(name)) ?? name;

  const choose = (area: string): void => {
    setNaming(false);
    onChange(area);
  };
  const name = (typed: string): Problem | null => {
    const area = parse(optionalTitle, typed);
    if (isProblem(area)) return area;
    choose(labelKey(area) === labelKey(t('today.defaultArea')) ? '' : spelled(area));
    return null;
  };

  return (
    <Column gap="xs">
      <ChipGroup
        label={t('today.area')}
        options={areas.map((area) => ({ value: area, label: area || t('today.defaultArea') }))}
        value={spelled(value)}
        onChange={choose}
        oneLine={oneLine}
      >
        <Chip icon={Plus} label={t('today.newArea')} onPress={() => setNaming(!naming)} />
      </ChipGroup>
      {naming && <QuickAdd autoFocus label={t('today.areaName')} onAdd={name} />}
    </Column>
  );
}
