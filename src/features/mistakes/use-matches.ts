import { useMemo, useState } from 'react';

import { type Filter, filterTest, searchTest } from '@/domain/mistakes/filter';
import { newestFirst } from '@/domain/mistakes/newest-first';
import type { Mistake } from '@/domain/mistakes/schema';
import { useData } from '@/store/use-data';
import { useSpan } from '@/store/use-span';

const FIRST_PAGE = 100;

interface Matches {
  readonly rows: readonly Mistake[];
  readonly complete: boolean;
  readonly loadMore: () => void;
}

/** The list gets only as many rows as have been scrolled to, since it lays out every row that it is given. */
export function useMatches(filter: Filter, query: string): Matches {
  const mistakes = useData((data) => data.mistakes);
  const mistakeReasons = useData((data) => data.mistakeReasons);
  const progressNodes = useData((data) => data.progressNodes);
  const span = useSpan(filter.period);
  const [page, setPage] = useState({ filter, query, limit: FIRST_PAGE });
  const limit = page.filter === filter && page.query === query ? page.limit : FIRST_PAGE;

  const { rows, complete } = useMemo(() => {
    const passes = filterTest(progressNodes, filter);
    const matches = searchTest({ mistakeReasons, progressNodes }, query);
    const found = newestFirst(mistakes, {
      span,
      limit: limit + 1,
      test: (row) => passes(row) && matches(row),
    });
    return { rows: found.slice(0, limit), complete: found.length <= limit };
  }, [mistakes, mistakeReasons, progressNodes, filter, query, span, limit]);

  return { rows, complete, loadMore: () => !complete && setPage({ filter, query, limit: limit * 2 }) };
}
