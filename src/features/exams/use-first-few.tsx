import { sort } from 'd3-array';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactElement, useState } from 'react';

import { useT } from '@/i18n';
import { Button } from '@/ui/button';

/**
 * A few of a list of schools, and the button that shows the rest. A single further school is just shown.
 * The few are those that `priority` ranks lowest, and they keep the list's order.
 */
export function useFirstFew<Item>(
  items: readonly Item[],
  few: number,
  priority: (item: Item) => number = () => 0,
): [shown: readonly Item[], toggle: ReactElement | null] {
  const t = useT();
  const [all, setAll] = useState(false);
  if (items.length <= few + 1) return [items, null];
  const first = sort(items, priority).slice(0, few);
  return [
    all ? items : items.filter((item) => first.includes(item)),
    <Button
      key="toggle"
      small
      kind="quiet"
      icon={all ? ChevronUp : ChevronDown}
      label={all ? t('exams.showFewer') : t('exams.showAllSchools', { total: items.length })}
      onPress={() => setAll(!all)}
    />,
  ];
}
