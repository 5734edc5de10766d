import { sort } from 'd3-array';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactElement, useMemo, useState } from 'react';

import { useT } from '@/i18n';
import { Button } from '@/ui/button';

// More than a student applies to, so that one tap nearly always shows them all.
const STEP = 20;

/**
 * A few of a list of schools, and the button that shows more. A single further school is just shown.
 * Those that `priority` ranks lowest are shown first, and they keep the list's order.
 */
export function useFirstFew<Item>(
  items: readonly Item[],
  few: number,
  priority: (item: Item) => number = () => 0,
): [shown: readonly Item[], toggle: ReactElement | null] {
  const t = useT();
  const [steps, setSteps] = useState(0);
  const total = items.length;
  const limit = few + steps * STEP;
  const all = total <= limit + 1;
  const more =
    total <= limit + STEP + 1
      ? t('exams.showAllSchools', { total })
      : t('exams.showMoreSchools', { total: STEP });
  const label = all ? t('exams.showFewer') : more;
  const toggle = useMemo(
    () => (
      <Button
        key="toggle"
        small
        kind="quiet"
        icon={all ? ChevronUp : ChevronDown}
        label={label}
        onPress={() => setSteps((taken) => (all ? 0 : taken + 1))}
      />
    ),
    [all, label],
  );

  if (all) return [items, total > few + 1 ? toggle : null];
  const first = new Set(sort(items, priority).slice(0, limit));
  return [items.filter((item) => first.has(item)), toggle];
}
