import { sort } from 'd3-array';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactElement, useState } from 'react';

import { useT } from '@/i18n';

import { Button } from './button';

/** More than a student's schools, so that one tap nearly always shows them all. */
const PAGE = 20;

/**
 * A few of a list, and the button that adds a page or folds it again. A single further row is just shown.
 * Those that `priority` ranks lowest are shown first, and they keep the list's order.
 */
export function usePaged<Item>(
  items: readonly Item[],
  atFirst = PAGE,
  priority: (item: Item) => number = () => 0,
): [shown: readonly Item[], more: ReactElement | null] {
  const t = useT();
  const [pages, setPages] = useState(0);
  if (items.length <= atFirst + 1) return [items, null];

  const limit = atFirst + pages * PAGE;
  const left = items.length - limit;
  const all = left <= 1;
  const shown = new Set(all ? items : sort(items, priority).slice(0, limit));
  return [
    items.filter((item) => shown.has(item)),
    <Button
      key="more"
      small
      kind="quiet"
      icon={all ? ChevronUp : ChevronDown}
      label={all ? t('common.showFewer') : t('common.showMore', { total: left <= PAGE + 1 ? left : PAGE })}
      onPress={() => setPages(all ? 0 : pages + 1)}
    />,
  ];
}
