import { type ReactElement, useMemo, useState } from 'react';

import { useT } from '@/i18n';
import { Button } from '@/ui/button';

/** More than a student's schools, so that only an unusual list is ever cut at this length. */
const PAGE = 20;

/** The start of a list, and the button that adds a page or folds it again. A single further row is just shown. */
export function usePaged<Item>(
  items: readonly Item[],
  atFirst = PAGE,
): [shown: readonly Item[], more: ReactElement | null] {
  const t = useT();
  const [wanted, setWanted] = useState(atFirst);
  const shown = useMemo(() => items.slice(0, wanted), [items, wanted]);
  if (items.length <= atFirst + 1) return [items, null];
  const left = items.length - wanted;
  return [
    shown,
    <Button
      key="more"
      small
      kind="quiet"
      label={
        left > 0 ? t('goals.season.showMore', { count: Math.min(PAGE, left) }) : t('goals.season.showFewer')
      }
      onPress={() => setWanted(left > 0 ? wanted + PAGE : atFirst)}
    />,
  ];
}
