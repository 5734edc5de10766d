import { type ReactElement, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import {
  addMistake,
  type Choices,
  deleteMistake,
  editMistake,
  underSubject,
} from '@/domain/mistakes/changes';
import type { Mistake } from '@/domain/mistakes/schema';
import { lastUsed, readQuestion, withoutQuestion } from '@/domain/mistakes/source';
import type { Problem } from '@/domain/problem';
import { useT } from '@/i18n';
import { NodePicker } from '@/parts/node-picker';
import { ReasonPicker } from '@/parts/reason-picker';
import { SubjectPicker } from '@/parts/subject-picker';
import { useTextScale } from '@/platform/text-scale';
import { commit, commitOrTell } from '@/store/commit';
import { plannerStore } from '@/store/planner';
import { useData } from '@/store/use-data';
import { FormCheck, FormControl, FormText } from '@/ui/form/fields';
import { FormSheet } from '@/ui/form/form-sheet';
import { Column, Row } from '@/ui/layout';

const QUESTION_WIDTH = 84;

type Values = Choices & Pick<Mistake, 'source' | 'note' | 'resolved'> & { question: string };

function startingValues(mistake: Mistake | undefined, filteredTo: string | null): Values {
  if (!mistake) {
    const last = lastUsed(plannerStore.getState().data, filteredTo);
    return { ...last, reason: null, question: '', note: '', resolved: false };
  }
  const { subjectId, nodeId, reasonId, source, note, resolved } = mistake;
  return { subjectId, nodeId, reason: { id: reasonId }, source, question: '', note, resolved };
}

interface Props {
  /** The mistake to edit. Without one, the sheet adds. */
  mistake?: Mistake;
  /** The subject that a new mistake starts in. */
  filteredTo?: string | null;
  onClose: () => void;
}

export function MistakeSheet({ mistake, filteredTo = null, onClose }: Props): ReactElement {
  const t = useT();
  const textScale = useTextScale();
  const reasons = useData((data) => data.mistakeReasons);
  const [defaultValues] = useState(() => startingValues(mistake, filteredTo));
  const form = useForm<Values>({ defaultValues });
  const { control } = form;
  const subjectId = useWatch({ control, name: 'subjectId' });
  const hasNodes = useData((data) => subjectId !== null && data.progressNodes.has(subjectId));

  const followSubject = (id: string): void => {
    const { nodeId, reason } = underSubject(reasons, id, form.getValues());
    form.setValue('nodeId', nodeId);
    form.setValue('reason', reason);
  };

  const save = ({ question: typed, ...fields }: Values): Problem | null => {
    if (mistake) return commit(editMistake(mistake.id, fields), t('common.saved'));
    const question = readQuestion(typed);
    const source = question
      ? t('mistakes.sourceWithQuestion', { source: withoutQuestion(fields.source.trim()), question })
      : fields.source;
    return commit(addMistake({ ...fields, source }), t('mistakes.added'));
  };

  return (
    <FormSheet
      title={t(mistake ? 'mistakes.edit' : 'mistakes.add')}
      form={form}
      onSave={save}
      onClose={onClose}
      onDelete={mistake && (() => commitOrTell(deleteMistake(mistake.id), t('common.deleted')) && onClose())}
    >
      <FormControl control={control} name="subjectId" label={t('common.subject')}>
        {(value, onChange) => (
          <SubjectPicker
            value={value}
            onChange={(id) => {
              followSubject(id);
              onChange(id);
            }}
          />
        )}
      </FormControl>
      <Row wrap>
        <FormText
          grow
          control={control}
          name="source"
          label={t('mistakes.source')}
          placeholder={t('mistakes.sourceExample')}
        />
        {!mistake && (
          <Column style={{ width: QUESTION_WIDTH * textScale, alignSelf: 'flex-start' }}>
            <FormText control={control} name="question" label={t('mistakes.question')} inputMode="numeric" />
          </Column>
        )}
      </Row>
      <FormControl control={control} name="reason" label={t('mistakes.reason')}>
        {(value, onChange) => <ReasonPicker subjectId={subjectId} value={value} onChange={onChange} />}
      </FormControl>
      {hasNodes && (
        <FormControl control={control} name="nodeId" label={t('mistakes.type')}>
          {(value, onChange) => <NodePicker subjectId={subjectId} value={value} onChange={onChange} />}
        </FormControl>
      )}
      <FormText multiline control={control} name="note" label={t('mistakes.note')} />
      <FormCheck control={control} name="resolved" label={t('mistakes.resolved')} />
    </FormSheet>
  );
}
