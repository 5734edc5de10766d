import { type ReactElement, useDeferredValue, useMemo } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { joined } from '@/domain/joined';
import { readNumber } from '@/domain/numbers';
import { isProblem, Problem } from '@/domain/problem';
import { pasteScores, planPaste } from '@/domain/sheets/paste-scores';
import { useT } from '@/i18n';
import { problemText } from '@/i18n/problem-text';
import { now } from '@/platform/clock';
import { newId } from '@/platform/ids';
import { useSchools } from '@/store/catalogue';
import { commit } from '@/store/commit';
import { useToday } from '@/store/use-clock';
import { useData } from '@/store/use-data';
import { Callout } from '@/ui/callout';
import { FormNumber, FormText } from '@/ui/form/fields';
import { FormSheet } from '@/ui/form/form-sheet';

import { PastePreview } from './paste-preview';

const USUAL_MAXIMUM = '100';

interface Values {
  text: string;
  maximum: string;
}

export default function PasteSheet({ onClose }: { onClose: () => void }): ReactElement {
  const t = useT();
  const data = useData((all) => all);
  const catalogue = useSchools();
  const today = useToday();
  const form = useForm<Values>({ defaultValues: { text: '', maximum: USUAL_MAXIMUM } });
  const { control } = form;
  const text = useDeferredValue(useWatch({ control, name: 'text' }));
  const typedMaximum = useWatch({ control, name: 'maximum' });
  const maximum = useDeferredValue(readNumber(typedMaximum) || null);

  const outcome = useMemo(
    () =>
      text.trim() === '' ? null : planPaste(data, { text, maximum, catalogue }, { now: now(), today, newId }),
    [data, text, maximum, catalogue, today],
  );
  const plan = isProblem(outcome) ? null : outcome;
  const rows = plan?.rows ?? [];
  const count = rows.filter(({ status }) => status === 'new').length;
  const unread = rows.filter(({ status }) => status === 'unreadable').length;

  const save = (values: Values): Problem | null => {
    const given = readNumber(values.maximum);
    if (Number.isNaN(given) && plan?.needsMaximum) return new Problem('notANumber', 'maximum');
    return commit(
      pasteScores({ text: values.text, maximum: given || null, catalogue }),
      joined(
        [t('sheets.paste.added', { count }), unread > 0 && t('sheets.paste.leftOut', { count: unread })],
        '. ',
      ),
    );
  };

  return (
    <FormSheet
      title={t('sheets.paste.button')}
      form={form}
      saveLabel={count > 0 ? t('sheets.paste.add', { count }) : t('common.add')}
      onSave={save}
      onClose={onClose}
    >
      <FormText
        multiline
        autoCorrect={false}
        control={control}
        name="text"
        label={t('sheets.paste.label')}
        placeholder={t('sheets.paste.example')}
        hint={rows.length === 0 ? t('sheets.paste.hint') : undefined}
        style={{ maxHeight: 160 }}
      />
      {plan?.needsMaximum && (
        <FormNumber
          control={control}
          name="maximum"
          label={t('sheets.paste.maximum')}
          hint={plan.needsMaximum === 'subjects' ? t('sheets.paste.maximumHint') : undefined}
        />
      )}
      {outcome &&
        (isProblem(outcome) ? (
          <Callout status="bad" text={problemText(outcome)} />
        ) : (
          <PastePreview plan={outcome} />
        ))}
    </FormSheet>
  );
}
