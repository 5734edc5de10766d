import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactElement, useState } from 'react';

import { useT } from '@/i18n';
import { Button } from '@/ui/button';

/** The head of a list of schools, and the button that shows the rest. A single further school is just shown. */
export function useFirstFew<Item>(
  items: readonly Item[],
  few: number,
): [shown: readonly Item[], toggle: ReactElement | null] {
  const t = useT();
  const [all, setAll] = useState(false);
  if (items.length <= few + 1) return [items, null];
  return [
    all ? items : items.slice(0, few),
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
