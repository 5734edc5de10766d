import { type ReactElement, useState } from 'react';
import { ScrollView } from 'react-native';
import { useShallow } from 'zustand/shallow';

import type { Day } from '@/domain/day';
import { addTaskFromLeaf, subjectsWithSyllabus } from '@/domain/tasks/syllabus';
import { useT } from '@/i18n';
import { NodePicker } from '@/parts/node-picker';
import { commitOrTell } from '@/store/commit';
import { useData } from '@/store/use-data';
import { Button } from '@/ui/button';
import { ChipGroup } from '@/ui/chips';
import { Field } from '@/ui/field';
import { Sheet } from '@/ui/sheet';
import { space, themedStyles } from '@/ui/theme';

export function SyllabusSheet({ day, onClose }: { day: Day; onClose: () => void }): ReactElement {
  const t = useT();
  const styles = useStyles();
  const subjects = useData(useShallow(subjectsWithSyllabus));
  const [subjectId, setSubjectId] = useState(subjects[0]?.id ?? null);
  const [leafId, setLeafId] = useState<string | null>(null);

  // The last leaf stays chosen, which keeps its neighbours on offer.
  const add = (id: string | null): void => {
    setLeafId(id);
    if (id !== null) commitOrTell(addTaskFromLeaf(id, day), t('today.addedAsTask'));
  };

  return (
    <Sheet
      // At a height that follows its content, a notice would move the chips from under the finger.
      fill
      title={t('today.fromSyllabus')}
      onClose={onClose}
      footer={<Button kind="primary" label={t('today.finishAdding')} onPress={onClose} />}
    >
      <ScrollView contentContainerStyle={styles.body}>
        {subjects.length > 1 && (
          <Field label={t('common.subject')}>
            <ChipGroup
              label={t('common.subject')}
              options={subjects.map(({ id, name, colour }) => ({ value: id, label: name, colour }))}
              value={subjectId}
              onChange={(id) => {
                setSubjectId(id);
                setLeafId(null);
              }}
            />
          </Field>
        )}
        <Field label={t('today.syllabusItem')} hint={t('today.syllabusHint')}>
          <NodePicker leavesOnly subjectId={subjectId} value={leafId} onChange={add} />
        </Field>
      </ScrollView>
    </Sheet>
  );
}

const useStyles = themedStyles(() => ({ body: { gap: space.lg, paddingVertical: space.sm } }));
