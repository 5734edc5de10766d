import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useMemo, useState } from 'react';

import { compareText } from '@/domain/data/order';
import { allRows } from '@/domain/data/table';
import type { ReasonChoice } from '@/domain/mistakes/changes';
import { DEFAULT_PERIOD } from '@/domain/mistakes/period';
import { isOfferedFor } from '@/domain/mistakes/reasons';
import { summarise } from '@/domain/mistakes/tally';
import { useT } from '@/i18n';
import { useData } from '@/store/use-data';
import { useSpan } from '@/store/use-span';
import { Chip, ChipGroup } from '@/ui/chips';
import { TextField } from '@/ui/field';
import { Column } from '@/ui/layout';

interface Props {
  subjectId: string | null;
  value: ReasonChoice | null;
  /** `settled` is false while a new reason is still being typed. */
  onChange: (reason: ReasonChoice, settled: boolean) => void;
  /** Labels typed elsewhere in the same form, which are not stored yet. */
  unsaved?: readonly string[];
}

/** A subject's reasons, the lately most used first, and a box for a new one. */
export function ReasonPicker({ subjectId, value, onChange, unsaved = [] }: Props): ReactElement {
  const t = useT();
  const reasons = useData((data) => data.mistakeReasons);
  const mistakes = useData((data) => data.mistakes);
  const lately = useSpan(DEFAULT_PERIOD);
  const [asked, setAsked] = useState(false);

  const offered = useMemo(() => {
    const uses = summarise(mistakes, lately, subjectId).reasons;
    return allRows(reasons)
      .filter((reason) => isOfferedFor(reason, subjectId))
      .sort((a, b) => uses.countOf(b.id) - uses.countOf(a.id) || compareText(a.label, b.label));
  }, [reasons, mistakes, subjectId, lately]);

  const typed = value && 'label' in value ? value.label : null;
  const hasChips = offered.length + unsaved.length > 0;
  const typing = asked || !hasChips || (typed !== null && !unsaved.includes(typed));
  const pick = (reason: ReasonChoice): void => {
    setAsked(false);
    onChange(reason, true);
  };

  return (
    <Column gap="xs">
      {hasChips && (
        <ChipGroup
          label={t('mistakes.reason')}
          options={offered.map(({ id, label }) => ({ value: id, label }))}
          value={value && 'id' in value ? value.id : null}
          onChange={(id) => pick({ id })}
        >
          {unsaved.map((label) => (
            <Chip
              key={label}
              role="radio"
              label={label}
              selected={label === typed}
              onPress={() => pick({ label })}
            />
          ))}
          {!typing && <Chip icon={Plus} label={t('mistakes.newReason')} onPress={() => setAsked(true)} />}
        </ChipGroup>
      )}
      {typing && (
        <TextField
          hideLabel
          autoFocus={asked}
          label={t('mistakes.newReason')}
          placeholder={t('mistakes.newReasonExample')}
          value={typed ?? ''}
          onChangeText={(label) => {
            setAsked(true);
            onChange({ label }, false);
          }}
          onSubmitEditing={() => typed?.trim() && pick({ label: typed })}
          enterKeyHint="done"
        />
      )}
    </Column>
  );
}
