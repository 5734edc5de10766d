import { createContext, type ReactElement, type ReactNode, use, useMemo, useState } from 'react';

import { allRows } from '@/domain/data/table';
import { lastEntered } from '@/domain/exams/records';
import type { ExamKind } from '@/domain/exams/schema';
import { useT } from '@/i18n';
import { useData } from '@/store/use-data';
import type { Option } from '@/ui/chips';

type ShownKind = readonly [kind: ExamKind, show: (kind: ExamKind) => void];

const ShownKindContext = createContext<ShownKind>(['mock', () => undefined]);

/** Mocks or past papers. It is held apart from the screen, so that a switch redraws only the graphs. */
export function ShownKindProvider({ children }: { children: ReactNode }): ReactElement {
  const [chosen, choose] = useState<ExamKind>();
  const onlyPapers = useData(({ examRecords }) => {
    const exams = allRows(examRecords);
    return exams.length > 0 && exams.every(({ kind }) => kind === 'past');
  });
  // A score that was just saved is shown, wherever it was entered.
  const newest = useData(({ examRecords }) => lastEntered(examRecords));
  const [seen, setSeen] = useState(newest);
  if (newest !== seen) {
    setSeen(newest);
    if (newest && (!seen || newest.order >= seen.order)) choose(newest.kind);
  }
  const kind = chosen ?? (onlyPapers ? 'past' : 'mock');
  const value = useMemo(() => [kind, choose] as const, [kind]);
  return <ShownKindContext value={value}>{children}</ShownKindContext>;
}

export function useShownKind(): ShownKind {
  return use(ShownKindContext);
}

export function useKindOptions(): Option<ExamKind>[] {
  const t = useT();
  return (['mock', 'past'] as const).map((value) => ({ value, label: t(`exams.kinds.${value}`) }));
}
