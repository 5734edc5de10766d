import { startTransition, useEffect, useMemo, useState } from 'react';

import { countRows } from '@/domain/data/table';
import { type Filter, filterTest, isNarrowed, searchTest } from '@/domain/mistakes/filter';
import { scanNewestFirst } from '@/domain/mistakes/newest-first';
import type { Mistake } from '@/domain/mistakes/schema';
import { useData } from '@/store/use-data';
import { useSpan } from '@/store/use-span';

const FIRST_PAGE = 100;
const SLICE_MS = 8;

interface Found {
  readonly rows: readonly Mistake[];
  /** Null when there are more than the rows, and counting them would mean reading the whole notebook. */
  readonly count: number | null;
}

export interface Matches extends Found {
  readonly loadMore: () => void;
}

/**
 * The list gets only as many rows as have been scrolled to, since it lays out every row that it is given.
 * They are found in short slices, so that a search that reads the whole notebook never holds up the next key.
 */
export function useMatches(filter: Filter, query: string): Matches {
  const mistakes = useData((data) => data.mistakes);
  const mistakeReasons = useData((data) => data.mistakeReasons);
  const progressNodes = useData((data) => data.progressNodes);
  const span = useSpan(filter.period);
  const [page, setPage] = useState({ filter, query, limit: FIRST_PAGE });
  const limit = page.filter === filter && page.query === query ? page.limit : FIRST_PAGE;
  const [found, setFound] = useState<Found & { nextPage?: typeof page }>(() => ({
    rows: [],
    count: countRows(mistakes),
  }));

  useEffect(() => {
    const passes = filterTest(progressNodes, filter);
    const matches = searchTest({ mistakeReasons, progressNodes }, query);
    const scan = scanNewestFirst(mistakes, {
      span,
      limit: limit + 1,
      test: (row) => passes(row) && matches(row),
    });
    let timeout: ReturnType<typeof setTimeout> | undefined;

    const show = (rows: Mistake[]): void => {
      if (rows.length <= limit) return setFound({ rows, count: rows.length });
      setFound({
        rows: rows.slice(0, limit),
        count: query.trim() === '' && !isNarrowed(filter) ? countRows(mistakes) : null,
        nextPage: { filter, query, limit: limit * 2 },
      });
    };
    const readSlice = (): void => {
      const until = performance.now() + SLICE_MS;
      let step = scan.next();
      while (!step.done && performance.now() < until) step = scan.next();
      const rows = step.done && step.value;
      if (rows) startTransition(() => show(rows));
      else timeout = setTimeout(readSlice, 0);
    };
    readSlice();
    return () => clearTimeout(timeout);
  }, [mistakes, mistakeReasons, progressNodes, filter, query, span, limit]);

  return useMemo(() => ({ ...found, loadMore: () => found.nextPage && setPage(found.nextPage) }), [found]);
}
