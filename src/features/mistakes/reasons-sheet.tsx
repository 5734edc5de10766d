import { type ReactElement, useMemo, useState } from 'react';

import { compareText } from '@/domain/data/order';
import { allRows } from '@/domain/data/table';
import { ALL_TIME } from '@/domain/mistakes/period';
import { addReason } from '@/domain/mistakes/reasons';
import type { MistakeReason } from '@/domain/mistakes/schema';
import { summarise } from '@/domain/mistakes/tally';
import { useT } from '@/i18n';
import { newId } from '@/platform/ids';
import { commit } from '@/store/commit';
import { useData } from '@/store/use-data';
import { RuledList } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { QuickAdd } from '@/ui/quick-add';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';

import { ReasonSheet } from './reason-sheet';
import { SubjectFilter } from './subject-filter';

export function ReasonsSheet({ onClose }: { onClose: () => void }): ReactElement {
  const t = useT();
  const reasons = useData((data) => allRows(data.mistakeReasons));
  const mistakes = useData((data) => data.mistakes);
  const uses = useMemo(() => summarise(mistakes, ALL_TIME, null).reasons, [mistakes]);
  // It opens on a list that has something in it.
  const [subjectId, setSubjectId] = useState(() =>
    reasons.some((reason) => reason.subjectId === null) ? null : (reasons[0]?.subjectId ?? null),
  );
  const [editing, setEditing] = useState<MistakeReason | null>(null);
  const listed = reasons
    .filter((reason) => reason.subjectId === subjectId)
    .sort((a, b) => compareText(a.label, b.label));

  return (
    <Sheet
      title={t('mistakes.reasons.title')}
      onClose={onClose}
      footer={
        <QuickAdd
          label={t('mistakes.newReason')}
          onAdd={(label) => commit(addReason(newId(), subjectId, label))}
        />
      }
    >
      <SubjectFilter
        label={t('mistakes.reasons.scope')}
        allLabel={t('mistakes.reasons.shared')}
        value={subjectId}
        onChange={setSubjectId}
      />
      {listed.length === 0 ? (
        <Text tone="muted">{t('mistakes.reasons.none')}</Text>
      ) : (
        <RuledList>
          {listed.map((reason) => (
            <ListRow
              key={reason.id}
              title={reason.label}
              detail={t('mistakes.count', { count: uses.countOf(reason.id) })}
              onPress={() => setEditing(reason)}
            />
          ))}
        </RuledList>
      )}
      {editing && <ReasonSheet reason={editing} onClose={() => setEditing(null)} />}
    </Sheet>
  );
}
