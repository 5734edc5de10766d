import { type ReactElement, type RefObject, useEffect, useRef, useState } from 'react';
import type { TextInputInstance } from 'react-native';

import type { Day } from '@/domain/day';
import type { Problem } from '@/domain/problem';
import { addTask } from '@/domain/tasks/add-task';
import { useT } from '@/i18n';
import { feedbackFirst } from '@/platform/feedback-first';
import { commit } from '@/store/commit';
import { Column } from '@/ui/layout';
import { QuickAdd } from '@/ui/quick-add';

import { AreaPicker } from './area-picker';

/** The focus is nowhere for a moment as it passes between the box and a chip. */
const LINGER_MS = 200;

interface Props {
  day: Day;
  inputRef: RefObject<TextInputInstance | null>;
  onAdded: (subArea: string) => void;
}

/** The box for new tasks. Its sub-area chips show only while it is in use, and the last choice stays. */
export function Composer({ day, inputRef, onAdded }: Props): ReactElement {
  const t = useT();
  const [subArea, setSubArea] = useState('');
  const [inUse, setInUse] = useState(false);
  const lingering = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(lingering.current), []);

  const enter = (): void => {
    clearTimeout(lingering.current);
    setInUse(true);
  };
  const leave = (): void => {
    clearTimeout(lingering.current);
    lingering.current = setTimeout(() => setInUse(false), LINGER_MS);
  };

  const add = (title: string): Problem | null => {
    // The box is ready for the next task first. A draggable row stays hidden until it is measured anyway.
    const problem = feedbackFirst(() => commit(addTask({ date: day, title, subArea })));
    if (!problem) onAdded(subArea);
    return problem;
  };

  return (
    <Column gap="xs" onFocus={enter} onBlur={leave}>
      {inUse && (
        <AreaPicker
          oneLine
          day={day}
          value={subArea}
          onChange={(area) => {
            setSubArea(area);
            inputRef.current?.focus();
          }}
        />
      )}
      <QuickAdd
        ref={inputRef}
        label={t('today.newTask')}
        placeholder={subArea ? t('today.newTaskIn', { area: subArea }) : undefined}
        onAdd={add}
      />
    </Column>
  );
}
